import { estimatedOneRepMax, isAssisted } from '@platespeak/rules/personalRecords';
import { convertWeight } from '@platespeak/rules/weights';

function measureFor({ best, bestByEstimate }, unit) {
  const weightOf = (set) => convertWeight(set.weight, set.unit, unit);
  if (isAssisted(best)) {
    return { title: 'Least assistance', unit, valueOf: weightOf, pick: Math.min };
  }
  if (bestByEstimate) {
    return { title: 'Estimated 1RM', unit, valueOf: (set) => estimatedOneRepMax(set, unit) };
  }
  if (best.weight) return { title: 'Heaviest weight', unit, valueOf: weightOf };
  if (best.reps) return { title: 'Most reps', unit: 'reps', valueOf: (set) => set.reps };
  if (best.meters) return { title: 'Longest distance', unit: 'm', valueOf: (set) => set.meters };
  return { title: 'Longest time', unit: 's', valueOf: (set) => set.seconds };
}

/** Each session's best, by whatever measure suits the lift. */
export function liftTrend(lift, weightUnit) {
  const { title, unit, valueOf, pick = Math.max } = measureFor(lift, weightUnit);
  const points = lift.sessions.flatMap(({ localDay, sets }) => {
    const values = sets
      .filter((set) => !set.warmup)
      .map(valueOf)
      .filter((value) => value !== null);
    return values.length > 0 ? { day: localDay, value: pick(...values) } : [];
  });
  return { title, unit, points };
}
