import { checkedAnswer, namedPlanSchema } from './modelAnswers.js';
import { preferencesOf } from './storedProfile.js';

const NO_WORKOUT = 'No workout was found in that photo, so you were not charged.';

export async function scanBoard(services, { userId, body, signal }) {
  const { unit } = await preferencesOf(services, userId, body);
  const answer = await services.aiClient.readBoard({ photo: body.photo, unit }, signal);
  return checkedAnswer(namedPlanSchema, answer, NO_WORKOUT);
}
