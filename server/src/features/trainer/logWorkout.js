import { canonicalExerciseName } from '@platespeak/rules/exercises';
import {
  couldHoldASet,
  MOST_SETS_IN_PHRASE,
  readSetPhrase,
  spokenSetSchema,
} from '@platespeak/rules/setPhrase';
import { trainerReply } from '@platespeak/rules/trainerReply';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';
import { checkedAnswer, wordsUpTo } from './modelAnswers.js';
import { wordsIn } from './spokenInput.js';
import { preferencesOf } from './storedProfile.js';

const REST_SECONDS = { least: 30, most: 600, step: 15 };

function sensibleRest(seconds) {
  const { least, most, step } = REST_SECONDS;
  return Math.min(most, Math.max(least, Math.round(seconds / step) * step));
}

const withListedName = (set) => ({ ...set, exercise: canonicalExerciseName(set.exercise) });

// Sets, reps and weights are read back only from the saved sets, so a sentence with its own is dropped.
const STATES_A_SET = /\d ?(sets?|reps?|kg|kilos?|lbs?|pounds?)\b/i;
const sentence = wordsUpTo(200).transform((words) => (STATES_A_SET.test(words) ? '' : words));

const answerSchema = z.object({
  sets: z.array(spokenSetSchema.transform(withListedName)).min(1).max(MOST_SETS_IN_PHRASE),
  advice: z.object({
    formTip: sentence,
    restSeconds: z.number().transform(sensibleRest),
    motivation: sentence,
  }),
});

export async function logWorkout(services, { userId, body, signal }) {
  const { aiClient } = services;
  const { lastSet, ownExercises } = body;
  const { unit, persona } = await preferencesOf(services, userId, body);
  const transcript = await wordsIn(body, {
    aiClient,
    topic: 'workout',
    hints: ownExercises,
    signal,
  });

  // When the reader is sure, its numbers stand and the model writes only the trainer's words.
  const sureSets = readSetPhrase(transcript, { unit, lastSet, ownExercises });
  // A weak model makes up a set from words that hold none.
  if (!sureSets && !couldHoldASet(transcript)) throw new ApiError('not_understood');
  const input = { transcript, sets: sureSets, unit, persona, lastSet, ownExercises };
  const answer = await aiClient.readWorkout(input, signal);

  const { sets, advice } = checkedAnswer(answerSchema, {
    ...answer,
    sets: sureSets ?? answer?.sets,
  });
  return { transcript, sets, advice, reply: trainerReply(sets, advice) };
}
