import { exerciseKey } from '@platespeak/rules/exercises';
import { adviceText, readBack, trainerReply } from '@platespeak/rules/trainerReply';
import { usePaidCall } from '#src/features/credits/index.js';
import { useConversation } from '#src/features/speech/index.js';
import { readerContext, useRest } from '#src/features/workouts/index.js';
import { useDeviceValue } from '#src/shared/hooks/index.js';
import { useAccount, useProfile } from '#src/shared/state/index.js';
import { showTrainerReply } from '#src/shared/utils/toasts.js';

/** The paid half of a spoken set: asking the trainer, and passing on the reply. */
export function useTrainer({ isHandsFree = false } = {}) {
  const { api, store } = useAccount();
  const conversation = useConversation();
  const { persona, spokenReplies } = useProfile();
  const rest = useRest();
  const readWorkout = usePaidCall('voiceWorkout', api.readWorkout);
  const [tipped, setTipped] = useDeviceValue('tippedExercises');

  /** A form tip is given once for each exercise in a workout. */
  function takeTip(set, answer) {
    const { workoutId } = store.getState().logbook.get('workoutExercise', set.workoutExerciseId);
    const key = exerciseKey(set.exercise);
    const keys = tipped?.workoutId === workoutId ? tipped.keys : [];
    const isForThisLift = answer.sets.some(({ exercise }) => exerciseKey(exercise) === key);
    if (keys.includes(key) || !isForThisLift) return null;
    setTipped({ workoutId, keys: [...keys, key] });
    return answer.advice.formTip;
  }

  return {
    /** Resolves to `{ answer }` or `{ error }`. `speech` is `{ transcript }` or `{ audio }`. */
    ask: (speech) => readWorkout(speech, { ...readerContext(store.getState().logbook), persona }),

    /** The numbers are read back at once, and the advice follows when the answer comes. */
    async reply(sets, asking) {
      showTrainerReply(readBack(sets));
      if (spokenReplies !== 'off' || isHandsFree) conversation.say(readBack(sets));

      const { answer, error } = await asking;
      if (error) return { error };
      const advice = { ...answer.advice, formTip: takeTip(sets.at(-1), answer) };
      rest.advise(sets.at(-1), advice.restSeconds);
      showTrainerReply(trainerReply(sets, advice));
      if (spokenReplies === 'full') conversation.say(adviceText(advice));
      return { answer };
    },
  };
}
