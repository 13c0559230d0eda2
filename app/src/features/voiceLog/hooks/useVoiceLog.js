import { problemWith } from '@platespeak/rules/fields';
import { planSchema } from '@platespeak/rules/recordSchemas';
import { soundsLikeASet } from '@platespeak/rules/setPhrase';
import { isSilence } from '@platespeak/rules/silence';
import { useReducer, useRef } from 'react';
import { usePaidCall } from '#src/features/credits/index.js';
import { correctedItemsIn, draftOfEstimate, useSaveMeal } from '#src/features/meals/index.js';
import {
  linesOfSets,
  readerContext,
  setsOfLines,
  useLogSets,
} from '#src/features/workouts/index.js';
import { useMoment } from '#src/shared/hooks/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { firstReadable, wholeReadings } from '../utils/hearing.js';
import { likelyMode } from '../utils/likelyMode.js';
import { useTrainer } from './useTrainer.js';

const NOT_UNDERSTOOD = {
  code: 'not_understood',
  message: "Couldn't understand, try again or type it",
};
const CUT_SHORT = {
  code: 'not_understood',
  message: 'Listening stopped early. Check the words, then send them.',
};

const IDLE = { speech: null, asking: null, isWaiting: false, error: null, lines: null, meal: null };

/** The Voice Log sheet's steps: words, then a card to edit, then the save. */
export function useVoiceLog({ mode: openedFor, day }) {
  const { api, store } = useAccount();
  const { logbook } = store.getState();
  const moment = useMoment();
  const trainer = useTrainer();
  const { logOnceSure } = useLogSets({ isReadBack: true });
  const { saveDraft } = useSaveMeal();
  const estimateMeal = usePaidCall('voiceMeal', api.estimateMeal);

  const [state, change] = useReducer((current, changes) => ({ ...current, ...changes }), {
    ...IDLE,
    words: '',
    isMicDenied: false,
    isModeChosen: Boolean(openedFor),
    mode: openedFor ?? likelyMode(logbook, moment()),
  });
  // An answer to words that have since been replaced is dropped.
  const latest = useRef(null);

  async function waitFor(asking, cardOf) {
    latest.current = asking;
    change({ asking, isWaiting: true, error: null });
    const { answer, error } = await asking;
    if (latest.current === asking) {
      change({ isWaiting: false, ...(error ? { error } : cardOf(answer)) });
    }
  }

  function ask({ mode, speech, lines }) {
    if (mode === 'workout') {
      return waitFor(trainer.ask(speech), ({ transcript, sets }) =>
        lines ? {} : { words: transcript, lines: linesOfSets(sets) },
      );
    }
    const context = {
      localTime: moment().localTime,
      knownItems: correctedItemsIn(logbook, speech.transcript),
    };
    return waitFor(estimateMeal(speech, context), (answer) => {
      const estimate = draftOfEstimate(answer, day, moment());
      return { words: answer.transcript, meal: estimate, estimate };
    });
  }

  function hear({ transcripts, audio = null, ending = 'finished' }) {
    if (ending === 'denied') return change({ isMicDenied: true });
    const isForMeal = state.isModeChosen && state.mode === 'meal';
    const read = isForMeal
      ? null
      : firstReadable(wholeReadings(transcripts), readerContext(logbook));
    const words = read?.transcript ?? transcripts[0] ?? '';
    if (!audio && isSilence(words)) return change({ ...IDLE, error: NOT_UNDERSTOOD });
    if (ending !== 'finished') return change({ ...IDLE, words, error: CUT_SHORT });

    const guess = read || soundsLikeASet(words) ? 'workout' : 'meal';
    const request = {
      mode: state.isModeChosen || audio ? state.mode : guess,
      speech: audio ? { audio } : { transcript: words },
      lines: read && linesOfSets(read.sets),
    };
    change({ ...IDLE, words, ...request });
    return ask(request);
  }

  async function passOnReply(sets) {
    const { error } = await trainer.reply(sets, state.asking);
    // An error that was not on the card yet is shown now, since the sheet has closed.
    if (error && state.isWaiting) showError(error);
  }

  async function saveSets() {
    const problem = problemWith(planSchema, state.lines);
    if (problem) return showError(new Error(problem));
    const saved = await logOnceSure(setsOfLines(state.lines), 'voice');
    if (saved) passOnReply(saved.sets);
    return saved;
  }

  function startOver(changes) {
    latest.current = null;
    change({ ...IDLE, ...changes });
  }

  return {
    ...state,
    hasCard: Boolean(state.lines ?? state.meal),
    change,
    hear,
    startOver,
    // A recording is kept, so that it can be sent again as the other kind.
    chooseMode: (mode) =>
      startOver({ mode, isModeChosen: true, speech: state.speech, error: state.error }),
    retry: () => ask(state),
    save: () => (state.lines ? saveSets() : saveDraft(state.meal, state.estimate)),
  };
}
