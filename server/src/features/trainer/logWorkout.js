import { canonicalExerciseName } from '@platespeak/rules/exercises';
import { MOST_SETS_IN_PHRASE, readSetPhrase, spokenSetSchema } from '@platespeak/rules/setPhrase';
import { trainerReply } from '@platespeak/rules/trainerReply';
import { z } from 'zod';
import { checkedAnswer, wordsUpTo } from './modelAnswers.js';
import { wordsIn } from './spokenInput.js';
import { preferencesOf } from './storedProfile.js';

const REST_SECONDS = { least: 30, most: 600, step: 15 };

function sensibleRest(seconds) {
  const { least, most, step } = REST_SECONDS;
  return Math.min(most, Math.max(least, Math.round(seconds / step) * step));
}

const withListedName = (set) => ({ ...set, exercise: canonicalExerciseName(set.exercise) });

const answerSchema = z.object({
  sets: z.array(spokenSetSchema.transform(withListedName)).min(1).max(MOST_SETS_IN_PHRASE),
  advice: z.object({
    formTip: wordsUpTo(200),
    restSeconds: z.number().transform(sensibleRest),
    motivation: wordsUpTo(200),
  }),
});

export async function logWorkout(services, { userId, body, signal }) {
  const { aiClient } = services;
  const { lastSet, ownExercises } = body;
  const { unit, persona } = await preferencesOf(services, userId, body);
  const transcript = await wordsIn(body, { aiClient, topic: 'workout', signal });

  // When the reader is sure, its numbers stand and the model writes only the trainer's words.
  const sureSets = readSetPhrase(transcript, { unit, lastSet, ownExercises });
  const input = { transcript, sets: sureSets, unit, persona, lastSet, ownExercises };
  const answer = await aiClient.readWorkout(input, signal);

  const { sets, advice } = checkedAnswer(answerSchema, {
    ...answer,
    sets: sureSets ?? answer?.sets,
  });
  return { transcript, sets, advice, reply: trainerReply(sets, advice) };
}
