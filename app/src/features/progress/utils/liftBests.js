import { roundTo } from '@platespeak/rules/numbers';
import { estimatedOneRepMax } from '@platespeak/rules/personalRecords';
import { setText, weightText } from '@platespeak/rules/setText';

/** A lift's records as `{ label, value, day }`. One with no estimated 1RM has its best set. */
export function bestsOf({ bestByEstimate, heaviest, best }, unit) {
  if (!bestByEstimate) {
    return [{ label: 'Best set', value: setText(best, unit), day: best.localDay }];
  }
  const estimate = roundTo(estimatedOneRepMax(bestByEstimate, unit), 1);
  return [
    { label: 'Est. 1RM', value: weightText(estimate, unit), day: bestByEstimate.localDay },
    {
      label: 'Heaviest',
      value: weightText(heaviest.weight, heaviest.unit, unit),
      day: heaviest.localDay,
    },
  ];
}
