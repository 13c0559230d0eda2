import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCreditCheck } from '#src/features/credits/index.js';
import { MicButton, useDictation } from '#src/features/speech/index.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { space } from '#src/shared/theme/index.js';
import { hintsFrom } from '../utils/hearing.js';
import { LiveTranscript } from './LiveTranscript.jsx';

/**
 * A mic that listens as soon as it is held. The sheet opens on release, since opening it sooner
 * would end the touch.
 */
export function HoldToLog({ mode, size, disabled }) {
  const navigation = useNavigation();
  const { store } = useAccount();
  const isOnline = useIsOnline();
  const canPayFor = useCreditCheck();
  const { width } = useWindowDimensions();

  const openSheet = (heard) => navigation.navigate('VoiceLog', { mode, heard });
  const dictation = useDictation({
    onHeard: openSheet,
    hintsFor: () => hintsFrom(store.getState().logbook),
  });

  function mayStart() {
    if (!isOnline) openSheet();
    return isOnline && canPayFor('voiceWorkout');
  }

  return (
    <>
      {dictation.isListening && (
        <LiveTranscript
          words={dictation.words}
          style={[styles.transcript, { bottom: size + space.xl, width: width - space.xl }]}
        />
      )}
      <MicButton
        dictation={dictation}
        label="Log by voice"
        size={size}
        disabled={disabled}
        mayStart={mayStart}
        onTap={() => openSheet()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { position: 'absolute' },
});
