// Nothing that a model writes is passed on until it has met the rules of the records.
import { canonicalExerciseName } from '@platespeak/rules/exercises';
import { fitText, TEMPLATE_NAME_LIMIT } from '@platespeak/rules/fields';
import { planSchema } from '@platespeak/rules/recordSchemas';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';

/** Words that run long are cut, since the rest of the answer is still good. */
export const wordsUpTo = (max) => z.string().transform((text) => fitText(text, max));

export function checkedAnswer(schema, answer, notUnderstoodMessage) {
  if (answer?.understood === false) {
    throw new ApiError('not_understood', { message: notUnderstoodMessage });
  }
  const { data, error } = schema.safeParse(answer);
  if (error) throw new ApiError('not_understood', { message: notUnderstoodMessage, cause: error });
  return data;
}

const withListedNames = (lines) =>
  lines.map((line) => ({ ...line, name: canonicalExerciseName(line.name) }));

export const namedPlanSchema = z.object({
  name: wordsUpTo(TEMPLATE_NAME_LIMIT).transform((name) => name || 'Workout'),
  exercises: planSchema.transform(withListedNames),
});
