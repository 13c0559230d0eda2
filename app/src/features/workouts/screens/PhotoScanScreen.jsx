import { CREDIT_COSTS } from '@platespeak/rules/credits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Image, StyleSheet } from 'react-native';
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
import { colors, radius } from '#src/shared/theme/index.js';
import { useBoardScan } from '../hooks/useBoardScan.js';

export function PhotoScanScreen({ navigation }) {
  const isOnline = useIsOnline();
  const scan = useBoardScan((plan) => navigation.replace('Plan', { plan, isScan: true }));
  const disabled = !isOnline || scan.isReading;

  const footer = (
    <>
      <Button
        variant={scan.isCameraDenied ? 'primary' : 'secondary'}
        icon={Images}
        label="Choose from gallery"
        disabled={disabled}
        onPress={scan.fromGallery}
      />
      {!scan.isCameraDenied && (
        <Button icon={Camera} label="Take a photo" disabled={disabled} onPress={scan.fromCamera} />
      )}
    </>
  );

  return (
    <Screen header={<BackHeader title="Photo Scan" action={<BalanceButton />} />} footer={footer}>
      {!isOnline && <Notice tone="offline" title={NEEDS_CONNECTION} />}
      {scan.isCameraDenied && (
        <Notice message="Camera access is off. You can allow it in your phone's settings." />
      )}
      {scan.error && (
        <Notice
          tone="error"
          message={scan.error.message}
          action={{ label: 'Try again', onPress: scan.retry }}
        />
      )}
      {scan.photo ? (
        <Image
          alt="Your photo"
          resizeMode="contain"
          source={{ uri: `data:${scan.photo.mimeType};base64,${scan.photo.base64}` }}
          style={styles.photo}
        />
      ) : (
        <EmptyState
          icon={Camera}
          title="Photograph the board"
          message={`You get its exercises as a list to edit. A scan costs ${CREDIT_COSTS.photoScan} credits, and we do not keep the photo.`}
        />
      )}
      {scan.isReading && <Loading message="Reading the board…" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { height: 240, borderRadius: radius.card, backgroundColor: colors.card },
});
