import { fields, problemWith } from '@platespeak/rules/fields';
import { defaultTargets } from '@platespeak/rules/goals';
import { DEFAULT_PROFILE } from '@platespeak/rules/profile';
import { weighInOn } from '@platespeak/rules/progress';
import { recordSchema } from '@platespeak/rules/recordSchemas';
import { convertWeight } from '@platespeak/rules/weights';
import { goalChanges, goalsFormOf } from '#src/features/profile/index.js';

/** `goals` is null until the user adjusts the suggested ones. */
export const NO_ANSWERS = { ...DEFAULT_PROFILE, bodyWeight: null, goals: null };

export function goalsFormFor({ goals, bodyWeight, weightUnit, goalTypes }) {
  const isKnown = problemWith(fields.bodyWeight, bodyWeight) === null;
  const bodyWeightKg = isKnown ? convertWeight(bodyWeight, weightUnit, 'kg') : undefined;
  return (
    goals ?? { ...goalsFormOf([], weightUnit), ...defaultTargets({ bodyWeightKg, goalTypes }) }
  );
}

export function recordsOfAnswers(answers, { timestamp, localDay }) {
  const { bodyWeight, goals, ...profile } = answers;
  return [
    { ...profile, onboardedAt: timestamp },
    ...goalChanges(goalsFormFor(answers), [], timestamp),
    ...(bodyWeight === null ? [] : [weighInOn(localDay, bodyWeight, profile.weightUnit)]),
  ];
}

export function problemWithAnswers(answers, moment) {
  const records = recordsOfAnswers(answers, moment).map((record) => ({
    ...record,
    updatedAt: moment.timestamp,
  }));
  return problemWith(recordSchema.array(), records);
}
