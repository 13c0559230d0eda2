import { createHash } from 'node:crypto';
import { addDays, timestampAt } from '@platespeak/rules/days';
import { defaultTargets, singleGoal } from '@platespeak/rules/goals';
import { roundTo } from '@platespeak/rules/numbers';
import { DEFAULT_PROFILE } from '@platespeak/rules/profile';
import { daysUpTo, weighInOn } from '@platespeak/rules/progress';
import { recordSchema } from '@platespeak/rules/recordSchemas';
import { mealRecords } from './eating.js';
import { ROUTINES, SETS_PER_LIFT, workoutRecords } from './training.js';

/** The same seed gives the same numbers and ids. */
function seededRandom(seed) {
  let count = 0;
  const hex = () =>
    createHash('sha1')
      .update(`${seed}/${(count += 1)}`)
      .digest('hex');
  return { id: () => hex().slice(0, 36), share: () => parseInt(hex().slice(0, 8), 16) / 2 ** 32 };
}

function setUp(onboardedAt, random) {
  const targets = defaultTargets({ bodyWeightKg: 86, goalTypes: ['loseWeight'] });
  const templates = Object.values(ROUTINES).map(({ name, lifts }) => ({
    type: 'template',
    id: random.id(),
    name,
    createdAt: onboardedAt,
    exercises: lifts.map(([lift, reps]) => ({ name: lift, sets: SETS_PER_LIFT, reps, unit: 'kg' })),
  }));
  return [
    {
      ...DEFAULT_PROFILE,
      fitnessLevel: 'intermediate',
      goalTypes: ['strength', 'loseWeight'],
      onboardedAt,
    },
    ...Object.entries(targets).map(([kind, target]) => singleGoal(kind, target)),
    singleGoal('bodyWeight', 80, 'kg'),
    { ...singleGoal('liftWeight', 100, 'kg'), id: random.id(), exerciseName: 'Bench Press' },
    ...templates,
  ].map((record) => ({ ...record, updatedAt: onboardedAt }));
}

/** A believable lifter's records for the `days` before today. */
export function sampleHistory({ today, days, timeZone = 'UTC', seed = 1 }) {
  const random = seededRandom(seed);
  const logged = daysUpTo(addDays(today, -1), days).flatMap((localDay, index) => {
    const at = (time) => timestampAt(localDay, time, timeZone);
    const progress = index / days;
    const routine = ROUTINES[new Date(localDay).getUTCDay()];
    const value = roundTo(86 - 4.5 * progress + random.share() - 0.5, 1);
    const weighIn = { ...weighInOn(localDay, value, 'kg'), updatedAt: at('07:00') };
    const trains = routine && random.share() > 0.04;
    return [
      ...(trains
        ? workoutRecords(routine, { localDay, startedAt: at('18:00'), progress, random })
        : []),
      ...(random.share() > 0.04 ? mealRecords({ localDay, at, random }) : []),
      ...(index % 3 === 0 ? [weighIn] : []),
    ];
  });
  const onboardedAt = timestampAt(addDays(today, -days), '07:30', timeZone);
  return [...setUp(onboardedAt, random), ...logged].map((record) => recordSchema.parse(record));
}
