import { CREDIT_COSTS } from '@platespeak/rules/credits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Image, StyleSheet, View } from 'react-native';
import { BalanceButton } from '#src/features/credits/index.js';
import {
  BackHeader,
  Button,
  EmptyState,
  Loading,
  Notice,
  Screen,
} from '#src/shared/components/index.js';
import { NEEDS_CONNECTION } from '#src/shared/copy/labels.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { useServices } from '#src/shared/state/index.js';
import { colors, layout, radius } from '#src/shared/theme/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { useBoardScan } from '../hooks/useBoardScan.js';

function Picture({ scan }) {
  const { Viewfinder } = useServices().photos;
  const { camera, photo } = scan;
  if (camera.state === 'open') {
    return <Viewfinder style={styles.picture} onReady={scan.setShutter} onError={showError} />;
  }
  if (photo) {
    const uri = `data:${photo.mimeType};base64,${photo.base64}`;
    return <Image alt="Your photo" resizeMode="contain" source={{ uri }} style={styles.picture} />;
  }
  return (
    <EmptyState
      icon={Camera}
      title="Photograph the board"
      message={`You get its exercises as a list to edit. A scan costs ${CREDIT_COSTS.photoScan} credits, and we do not keep the photo.`}
    />
  );
}

export function PhotoScanScreen({ navigation }) {
  const isOnline = useIsOnline();
  const scan = useBoardScan((plan) => {
    // The scan is paid for, so it opens even if the user has gone elsewhere meanwhile.
    const open = navigation.isFocused() ? navigation.replace : navigation.navigate;
    open('Plan', { plan, isScan: true });
  });
  const { state, take } = scan.camera;
  const disabled = !isOnline || scan.isReading;

  const footer = (
    <>
      <Button
        variant={state === 'denied' ? 'primary' : 'secondary'}
        icon={Images}
        label="Choose from gallery"
        disabled={disabled}
        onPress={scan.fromGallery}
      />
      {state === 'closed' && (
        <Button
          icon={Camera}
          label="Use the camera"
          disabled={disabled}
          onPress={scan.openCamera}
        />
      )}
      {state === 'open' && (
        <Button
          icon={Camera}
          label="Scan this"
          disabled={disabled || !take}
          onPress={scan.fromCamera}
        />
      )}
    </>
  );

  return (
    <Screen header={<BackHeader title="Photo Scan" />} footer={footer}>
      <View style={layout.row}>
        <BalanceButton />
      </View>
      {!isOnline && <Notice tone="offline" title={NEEDS_CONNECTION} />}
      {state === 'denied' && (
        <Notice message="Camera access is off. You can allow it in your phone's settings." />
      )}
      {scan.error && (
        <Notice
          tone="error"
          message={scan.error.message}
          action={{ label: 'Try again', onPress: scan.retry }}
        />
      )}
      <Picture scan={scan} />
      {scan.isReading && <Loading message="Reading the board…" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    minHeight: 240,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
