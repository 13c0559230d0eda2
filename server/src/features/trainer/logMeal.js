import { localTimeOf } from '@platespeak/rules/days';
import { NAME_LIMIT, NOTE_LIMIT, optional } from '@platespeak/rules/fields';
import { namesADay, namesAMealType, statedFigures } from '@platespeak/rules/mealPhrase';
import { estimateMayBeOff, MEAL_TYPES, mealTypeAt } from '@platespeak/rules/meals';
import { mealItemsSchema } from '@platespeak/rules/recordSchemas';
import { z } from 'zod';
import { checkedAnswer, wordsUpTo } from './modelAnswers.js';
import { wordsIn } from './spokenInput.js';

const answerSchema = z.object({
  name: wordsUpTo(NAME_LIMIT),
  mealType: optional(z.enum(MEAL_TYPES)),
  daysAgo: z.int().min(0).max(31),
  assumptions: optional(wordsUpTo(NOTE_LIMIT)),
  items: mealItemsSchema,
});

export async function logMeal({ aiClient, clock }, { body, signal }) {
  const transcript = await wordsIn(body, { aiClient, topic: 'meal', signal });
  const answer = await aiClient.estimateMeal({ transcript, knownItems: body.knownItems }, signal);
  const estimate = checkedAnswer(answerSchema, answer);

  const saidType = namesAMealType(transcript) ? estimate.mealType : null;
  // With several items, only the model can tell which of them a stated figure belongs to.
  const stated = estimate.items.length === 1 ? statedFigures(transcript) : {};
  const items = checkedAnswer(
    mealItemsSchema,
    estimate.items.map((item) => ({ ...item, ...stated })),
  );

  const meal = {
    ...estimate,
    name: estimate.name || items[0].name,
    mealType: saidType ?? mealTypeAt(body.localTime ?? localTimeOf(clock.now(), 'UTC')),
    daysAgo: namesADay(transcript) ? estimate.daysAgo : 0,
    items,
    mayBeOff: estimateMayBeOff(items),
  };
  return { transcript, meal };
}
