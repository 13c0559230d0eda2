// Stage 4: a number and the word that says what it counts become one token.
import { roundTo } from '../numbers.js';
import { inOrder, isOneOf, stageOf } from './rewrite.js';

const SECONDS_IN = { second: 1, minute: 60, hour: 3600 };
const METERS_IN = { meter: 1, km: 1000, mile: 1609.344, yard: 0.9144, foot: 0.3048 };

/** A bar and a big plate weigh the same. */
const BAR = { kg: 20, lb: 45 };
const SMALL_PLATES = { kg: [1.25, 2.5, 5, 10, 15], lb: [2.5, 5, 10, 15, 25, 35] };

export const measure = (tag, value, more) => ({ tag, value, ...more });

function loadedBar(plates, extra, unit) {
  const weight = BAR[unit] + 2 * (plates * BAR[unit] + extra);
  return Number.isInteger(plates) && measure('weight', weight, { unit, isOnBar: true });
}

const UNITS = 'kg|lb|reps|sets|set|second|minute|meter|x';

const units = stageOf([
  ['n kg|lb', ([{ value }, unit]) => measure('weight', value, { unit: unit.tag })],
  [
    'n plate and n',
    ([plates, , , extra], { unit, after }) =>
      SMALL_PLATES[unit].includes(extra.value) &&
      !isOneOf(after(1), 'reps|sets') &&
      loadedBar(plates.value, extra.value, unit),
  ],
  ['n plate', ([plates], { unit }) => loadedBar(plates.value, 0, unit)],
  ['bar', (_, { unit }) => loadedBar(0, 0, unit)],
  ['bodyweight', () => measure('weight', 0)],

  ['n reps reserve', ([{ value }]) => measure('rpe', 10 - value)],
  ['n reserve', ([{ value }], { after }) => after(1).tag !== 'n' && measure('rpe', 10 - value)],
  ['reserve n', ([, { value }]) => measure('rpe', 10 - value)],
  ['effort n', ([, { value }]) => measure('rpe', value)],
  ['n effort', ([{ value }], { after }) => after(1).tag !== 'n' && measure('rpe', value)],

  ['n reps', ([{ value }]) => measure('repCount', value)],
  ['first n sets', ([, { value }]) => [{ tag: 'ordinal' }, measure('setCount', value)]],
  [
    'first n',
    ([, { value }], { after }) =>
      value <= 5 && !isOneOf(after(1), UNITS) && [{ tag: 'ordinal' }, measure('setCount', value)],
  ],
  ['first', () => ({ tag: 'ordinal' })],
  ['n sets', ([{ value }]) => measure('setCount', value)],
  // In "135 for 5 set 2 …", the 5 is no count of sets.
  [
    'n set',
    ([{ value }], { before }) => !isOneOf(before(1), 'for|x') && measure('setCount', value),
  ],
  ['n set', ([{ value }], { after }) => after(1).tag !== 'n' && measure('setCount', value)],
  ['n warmup sets', ([{ value }, warmup]) => [warmup, measure('setCount', value)]],
  ['n more sets|set', ([{ value }]) => [{ tag: 'same' }, measure('setCount', value)]],
  ['another', (_, { after }) => after(1).tag === 'n' && { tag: 'same' }],
  [
    'set n',
    ([, { value }], { after }) =>
      value <= 10 && !isOneOf(after(1), `${UNITS}|for`) && { tag: 'ordinal' },
  ],
  ['set', (_, { after }) => after(1).tag === 'of' && measure('setCount', 1)],

  [
    'n second|minute|hour',
    ([{ value }, { tag }]) => measure('seconds', value * SECONDS_IN[tag], { saidIn: tag }),
  ],
  [
    'n meter|km|mile|yard|foot',
    ([{ value }, { tag }]) => measure('meters', roundTo(value * METERS_IN[tag], 2)),
  ],
  [
    'n m n s',
    ([minutes, , seconds]) =>
      minutes.value < 10 && measure('seconds', minutes.value * 60 + seconds.value),
  ],
]);

/** "1 minute 30", "1 hour and 5 minutes". */
function joinTimes(larger, smaller) {
  const fits =
    larger.saidIn === 'minute' || (larger.saidIn === 'hour' && smaller.saidIn === 'minute');
  const isPart = fits && smaller.value < SECONDS_IN[larger.saidIn];
  return isPart && measure('seconds', larger.value + smaller.value);
}

const compounds = stageOf([
  ['seconds and seconds', ([larger, , smaller]) => joinTimes(larger, smaller)],
  ['seconds seconds', ([larger, smaller]) => joinTimes(larger, smaller)],
  [
    'seconds n',
    ([larger, smaller], { after }) => after(1).tag !== 'x' && joinTimes(larger, smaller),
  ],
  ['rest seconds|clock', () => []],
  ['seconds|clock rest', (_, { after }) => !isOneOf(after(1), 'seconds|clock') && []],
  ['weight plus', ([weight, plus]) => weight.value === 0 && plus],
  ['weight perSide', ([weight]) => weight.isOnBar && weight],
  ['and', () => ({ tag: ',' })],
]);

export const readMeasures = inOrder(units, compounds);
