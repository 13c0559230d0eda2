import { CREDIT_COSTS } from '@platespeak/rules/credits';
import { runsOfEqualSets, spokenDuration, spokenSets } from '@platespeak/rules/setText';
import { readBack } from '@platespeak/rules/trainerReply';
import { useRef } from 'react';
import { useConversation } from '#src/features/speech/index.js';
import { lastSetOf, useFinishWorkout, useLogSets, useRest } from '#src/features/workouts/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { useTrainer } from './useTrainer.js';

function eventAfter({ answer, error }) {
  if (error?.code === 'out_of_credits' || answer?.balance < CREDIT_COSTS.voiceWorkout) {
    return { kind: 'outOfCredits' };
  }
  return error ? { kind: 'aiFailed' } : null;
}

/** What each of the machine's actions does. `send` gives the machine an event. */
export function useHandsFreeActions() {
  const { store } = useAccount();
  const { say } = useConversation();
  const trainer = useTrainer({ isHandsFree: true });
  const logging = useLogSets({ isReadBack: true });
  const finish = useFinishWorkout();
  const rest = useRest();
  const undoable = useRef([]);
  const { logbook } = store.getState();

  function keep(saved, describe) {
    if (!saved) say('That could not be saved.');
    else undoable.current.push(saved);
    if (saved && describe) say(describe(saved.sets));
    return saved;
  }

  /** "3 sets of 5 at 100", then "no, 105", changes all three. */
  function setsToCorrect() {
    const last = lastSetOf(logbook.activeWorkouts()[0]);
    const together = undoable.current.at(-1)?.sets.flatMap(({ id }) => logbook.set(id) ?? []) ?? [];
    const alike = together.filter((set) => runsOfEqualSets([set, last]).length === 1);
    return alike.includes(last) ? alike : [last];
  }

  return {
    say({ words }) {
      say(words);
    },

    async log({ transcript, sets }, send) {
      // Asked first, so that the server reads the words in the context that they were said in.
      const asking = trainer.ask({ transcript });
      const saved = keep(await logging.log(sets, 'voice'));
      if (!saved) return;
      // Listening goes on while the trainer thinks, so a correction is not missed.
      trainer
        .reply(saved.sets, asking)
        .then(eventAfter)
        .then((event) => event && send(event));
    },

    async tick({ set }) {
      keep(await logging.tick(set), readBack);
    },

    async correct({ change }) {
      const corrected = setsToCorrect().map((set) => ({ ...set, ...change }));
      keep(await logging.correct(corrected), (sets) => `Changed to ${readBack(sets)}`);
    },

    async undo() {
      const last = undoable.current.pop();
      const isUndone = last && (await last.undo());
      if (isUndone) rest.stop();
      say(isUndone ? `Undone: ${spokenSets(last.sets)}` : 'There is nothing to undo.');
    },

    skipRest() {
      rest.stop();
      say('Rest skipped.');
    },

    moreRest({ seconds }) {
      rest.extend(seconds);
      say(`${spokenDuration(seconds)} more.`);
    },

    async finish() {
      if (await finish(logbook.activeWorkouts()[0])) say('Workout finished.');
    },
  };
}
