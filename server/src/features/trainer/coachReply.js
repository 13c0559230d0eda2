import { randomUUID } from 'node:crypto';
import { localDayOf, toTimestamp } from '@platespeak/rules/days';
import { fitText, goalTargets } from '@platespeak/rules/fields';
import { CALORIE_FLOOR, withCarbs } from '@platespeak/rules/goals';
import { z } from 'zod';
import { checkedAnswer, namedPlanSchema, wordsUpTo } from './modelAnswers.js';
import { wordsIn } from './spokenInput.js';
import { readCoachFacts } from './storedFacts.js';
import { preferencesOf } from './storedProfile.js';

const REMEMBERED = { messages: 20, characters: 500 };

const whole = (rule) => rule.transform(Math.round);

const targetsSchema = z
  .object({
    calories: whole(goalTargets.calories.min(CALORIE_FLOOR)),
    protein: whole(goalTargets.protein),
    fat: whole(goalTargets.fat),
  })
  .transform(withCarbs)
  .refine(({ carbs }) => goalTargets.carbs.safeParse(carbs).success);

const answerSchema = z.object({
  text: wordsUpTo(4000).refine(Boolean),
  proposal: z
    .discriminatedUnion('kind', [
      namedPlanSchema.extend({ kind: z.literal('workout') }),
      z.object({ kind: z.literal('targets'), targets: targetsSchema }),
    ])
    .nullable(),
});

/** Gives the user's message and the reply, which the caller stores along with the charge. */
export async function coachReply({ store, aiClient, clock }, { userId, body, signal }) {
  const today = body.today ?? localDayOf(clock.now(), 'UTC');
  const [message, { persona }, facts, earlier] = await Promise.all([
    wordsIn(body, { aiClient, topic: 'coach', signal }),
    preferencesOf({ store }, userId, body),
    readCoachFacts({ store }, userId, today),
    store.coachMessages.latest(userId, { count: REMEMBERED.messages }),
  ]);

  const conversation = earlier.map(({ role, text }) => ({
    role,
    text: fitText(text, REMEMBERED.characters),
  }));
  const input = { persona, facts, conversation, message };
  const reply = checkedAnswer(answerSchema, await aiClient.replyAsTrainer(input, signal));

  const createdAt = toTimestamp(clock.now());
  return {
    messages: [
      { id: randomUUID(), role: 'user', persona, text: message, proposal: null, createdAt },
      { id: randomUUID(), role: 'trainer', persona, ...reply, createdAt },
    ],
  };
}
