import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useRef } from 'react';

// Enough to read handwriting, at a few hundred kilobytes.
const LONGEST_SIDE = 1600;

async function shrink({ uri, width, height }) {
  const size =
    width > height
      ? { width: Math.min(width, LONGEST_SIDE) }
      : { height: Math.min(height || LONGEST_SIDE, LONGEST_SIDE) };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
  // Both are copies in the app's cache.
  for (const copy of [uri, saved.uri]) new File(copy).delete();
  return { base64: saved.base64, mimeType: 'image/jpeg' };
}

/** Calls `onReady` with the function that takes the photo. */
function Viewfinder({ style, onReady, onError }) {
  const camera = useRef(null);
  const take = async () => shrink(await camera.current.takePictureAsync());
  return (
    <CameraView
      ref={camera}
      style={style}
      onCameraReady={() => onReady(take)}
      onMountError={onError}
    />
  );
}

export const photos = {
  Viewfinder,
  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  /** The system's picker needs no permission. Null if the user cancels. */
  async pick() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return canceled ? null : shrink(assets[0]);
  },
};
