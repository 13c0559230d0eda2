import { roundTo } from '@platespeak/rules/numbers';
import { estimatedOneRepMax } from '@platespeak/rules/personalRecords';
import { setText, weightText } from '@platespeak/rules/setText';

/** A lift's records as `{ label, value, day }`. One with no estimated 1RM has its best set. */
export function bestsOf({ bestE1rm, heaviest, best }, unit) {
  if (!bestE1rm) return [{ label: 'Best set', value: setText(best, unit), day: best.localDay }];
  const estimate = roundTo(estimatedOneRepMax(bestE1rm.set, unit), 1);
  return [
    { label: 'Est. 1RM', value: weightText(estimate, unit), day: bestE1rm.set.localDay },
    {
      label: 'Heaviest',
      value: weightText(heaviest.weight, heaviest.unit, unit),
      day: heaviest.localDay,
    },
  ];
}
