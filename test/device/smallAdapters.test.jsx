import './nativeLibraries.js';
import NetInfo from '@react-native-community/netinfo';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ExpoLinking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { appState } from '../../app/src/device/appState.js';
import { files } from '../../app/src/device/files.js';
import { haptics } from '../../app/src/device/haptics.js';
import { keepAwake } from '../../app/src/device/keepAwake.js';
import { links } from '../../app/src/device/links.js';
import { network } from '../../app/src/device/network.js';
import { photos } from '../../app/src/device/photos.jsx';
import { sessionStore } from '../../app/src/device/sessionStore.js';

const BIG_PHOTO = { uri: 'file:///cache/big.heic', width: 4032, height: 3024 };
const SMALL_JPEG = { base64: 'c21hbGw=', mimeType: 'image/jpeg' };

test('a picked photo is shrunk to a JPEG', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [BIG_PHOTO] });
  expect(await photos.pick()).toEqual(SMALL_JPEG);
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ width: 1600 });
});

test('a cancelled picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick()).toBeNull();
});

test('the viewfinder hands over its shutter once the camera is ready', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(BIG_PHOTO);
  const onReady = jest.fn();
  render(<photos.Viewfinder onReady={onReady} />);
  screen.UNSAFE_getByType(CameraView).props.onCameraReady();
  expect(await onReady.mock.lastCall[0]()).toEqual(SMALL_JPEG);
});

test('a refused camera is reported as such', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  expect(await photos.requestCamera()).toBe(false);
});

test('a picked file gives its name, size and text', async () => {
  new File('file:///cache/copy').write('Date,Reps');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/copy', name: 'strong.csv' }],
  });
  const { name, size, readText } = await files.pick();
  expect([name, size, await readText()]).toEqual(['strong.csv', 9, 'Date,Reps']);
});

test('a shared file lasts until it is cleared', async () => {
  await files.share({ name: 'sets.csv', mimeType: 'text/csv', text: 'a,b' });
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(await shared.text()).toBe('a,b');
  await files.clearShared();
  expect(shared.exists).toBe(false);
});

test('a session is kept until it is cleared', async () => {
  await sessionStore.write({ token: 'secret' });
  expect(await sessionStore.read()).toEqual({ token: 'secret' });
  await sessionStore.clear();
  expect(await sessionStore.read()).toBeNull();
});

test('a connection that is not known yet counts as online', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  for (const isConnected of [null, false, true]) {
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('only the background counts as not in front', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('links arrive from a cold start and from a warm one', async () => {
  const listener = jest.fn();
  ExpoLinking.getInitialURL.mockResolvedValue('platespeak://cold');
  links.subscribe(listener);
  ExpoLinking.addEventListener.mock.lastCall[1]({ url: 'platespeak://warm' });
  await waitFor(() =>
    expect(listener.mock.calls.flat()).toEqual(['platespeak://warm', 'platespeak://cold']),
  );
});

test('the screen is released under the tag that kept it awake', async () => {
  keepAwake()();
  await waitFor(() =>
    expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall),
  );
});

test('a record feels like success', () => {
  haptics.personalRecord();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
