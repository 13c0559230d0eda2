// Stage 7: what means one thing for a plank and another for a bench press.
import { measure } from './measures.js';
import { inOrder, isOneOf, stageOf } from './rewrite.js';

export const isTimed = ({ kind }) => ['hold', 'cardio', 'carry'].includes(kind);

const isHandHeld = ({ kind }) => ['dumbbell', 'kettlebell', 'other'].includes(kind);
const secondsOf = (parts) => parts.reduce((total, part) => total * 60 + part);

function clock([{ parts }], { exercise }) {
  if (isTimed(exercise) || !exercise.needsWeight) return measure('seconds', secondsOf(parts));
  // Recognizers write "two twenty-five" as 2:25.
  return parts.length === 2 && measure('weight', parts[0] * 100 + parts[1]);
}

/** "45s" is a pair of dumbbells, or seconds. */
function plural([{ value }], { exercise, before }) {
  if (exercise.kind === 'barbell') return null;
  const isPair = before(1).tag === 'with' || (isHandHeld(exercise) && before(1).tag !== 'x');
  return measure(isPair ? 'weight' : 'seconds', value);
}

const abbreviations = stageOf([
  ['clock minute', clock],
  ['clock kg|lb', (tokens, around) => ({ ...clock(tokens, around), unit: tokens[1].tag })],
  ['clock', clock],
  ['n s', plural],
  ['weight s', ([weight]) => weight],
  [
    'n m',
    ([{ value }], { exercise }) =>
      exercise.kind === 'hold' ? measure('seconds', value * 60) : measure('meters', value),
  ],
  [
    'n k',
    ([{ value }], { exercise }) =>
      exercise.kind === 'cardio'
        ? measure('meters', value * 1000)
        : measure('weight', value, { unit: 'kg' }),
  ],
  // On a bar or a sled, "45 each side" leaves the total open.
  ['perSide', (_, { exercise }) => !['barbell', 'machine'].includes(exercise.kind) && []],
]);

const change = (sign, { value, unit, isOnBar }) =>
  measure('weight', sign * value, { unit, isOnBar, isChange: true });

const changes = stageOf([
  // "Add 3 sets of squats" and "add bench 100 for 5" only ask for a log.
  [
    'add',
    (_, { after }) =>
      (isOneOf(after(1), 'name|setCount') || after(2).tag === 'name') &&
      after(1).tag !== 'weight' &&
      [],
  ],
  [
    'plus n|weight',
    ([, amount], { exercise }) =>
      ['bodyweight', 'hold'].includes(exercise.kind)
        ? { ...amount, tag: 'weight' }
        : change(1, amount),
  ],
  ['add n|weight', ([, amount]) => change(1, amount)],
  ['drop n|weight', ([, amount]) => change(-1, amount)],
  ['weight more|heavier', ([amount]) => change(1, amount)],
  ['weight lighter', ([amount]) => change(-1, amount)],
  ['weight add', ([weight], { after }) => !isOneOf(after(1), 'n|weight') && weight],
  ['sameWeight', () => change(1, { value: 0 })],
]);

export const readShorthand = inOrder(abbreviations, changes);
