import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useCreditCheck } from '#src/features/credits/index.js';
import { FrequentMeals, MealFields } from '#src/features/meals/index.js';
import { MicButton, useDictation } from '#src/features/speech/index.js';
import { PlanEditor } from '#src/features/workouts/index.js';
import { Button, Loading, Notice, Segments, Sheet } from '#src/shared/components/index.js';
import { NEEDS_CONNECTION } from '#src/shared/copy/labels.js';
import { useIsOnline, useLeaveGuard } from '#src/shared/hooks/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { layout, space, text } from '#src/shared/theme/index.js';
import { WordsInput } from '../components/WordsInput.jsx';
import { useVoiceLog } from '../hooks/useVoiceLog.js';
import { hintsFrom } from '../utils/hearing.js';

const MODES = { workout: 'Workout', meal: 'Meal' };

/** `heard` is what a mic outside the sheet has already caught. Without it, nothing starts by itself. */
export function VoiceLogSheet({ navigation, route }) {
  const { heard, ...opening } = route.params ?? {};
  const isOnline = useIsOnline();
  const canPayFor = useCreditCheck();
  const { store } = useAccount();
  const log = useVoiceLog(opening);
  const dictation = useDictation({
    onHeard: log.hear,
    hintsFor: () => hintsFrom(store.getState().logbook),
  });
  const hasWords = log.words.trim() !== '';
  const leaveAfter = useLeaveGuard(log.hasCard || log.isWaiting || hasWords);

  const hearOnOpening = useEffectEvent(log.hear);
  useEffect(() => {
    if (heard) hearOnOpening(heard);
  }, [heard]);

  const send = () => log.hear({ transcripts: [log.words] });
  const canRetry =
    log.speech && (log.speech.audio || log.hasCard || log.error?.code !== 'not_understood');

  const talkOrSend = (
    <View style={styles.controls}>
      {!log.isMicDenied && (
        <MicButton
          dictation={dictation}
          label="Hold to talk"
          size={hasWords ? 56 : 96}
          disabled={!isOnline || log.isWaiting}
          mayStart={() => canPayFor('voiceWorkout')}
        />
      )}
      {(hasWords || log.isMicDenied) && (
        <Button
          label="Send"
          detail="1 credit"
          style={layout.fill}
          busy={log.isWaiting}
          disabled={!isOnline || !hasWords}
          onPress={send}
        />
      )}
    </View>
  );

  return (
    <Sheet
      title="Voice Log"
      footer={
        log.hasCard ? <Button label="Save" onPress={() => leaveAfter(log.save())} /> : talkOrSend
      }
    >
      {!log.hasCard && (
        <Segments label="What to log" options={MODES} value={log.mode} onChange={log.chooseMode} />
      )}
      {!isOnline && !log.hasCard && (
        <Notice tone="offline" title={NEEDS_CONNECTION} message="Logging by hand still works." />
      )}
      {log.isMicDenied && !log.hasCard && (
        <Notice message="Microphone access is off, so type it instead. You can allow it in your phone's settings." />
      )}
      {log.error && (
        <Notice
          tone="error"
          message={log.error.message}
          action={canRetry ? { label: 'Try again', onPress: log.retry } : null}
        />
      )}
      {log.hasCard ? (
        <View style={layout.row}>
          <Text style={[text.detail, layout.fill]}>“{log.words}”</Text>
          <Button
            compact
            variant="quiet"
            icon={RotateCcw}
            label="Start over"
            onPress={() => log.startOver()}
          />
        </View>
      ) : (
        <WordsInput log={log} dictation={dictation} onSend={send} />
      )}
      {log.isWaiting && !log.hasCard && <Loading message="Working it out…" />}
      {log.lines && (
        <PlanEditor
          hasNotes={false}
          lines={log.lines}
          onChange={(lines) => log.change({ lines })}
        />
      )}
      {log.meal && <MealFields draft={log.meal} onChange={(meal) => log.change({ meal })} />}
      {log.mode === 'meal' && !log.hasCard && !hasWords && (
        <FrequentMeals day={opening.day} onLogged={navigation.goBack} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
