// Stage 3: every way of saying a number becomes one `n` token.
import { inOrder, isOneOf, stageOf } from './rewrite.js';

const n = (value) => ({ tag: 'n', value });
const isDigit = ({ value }) => Number.isInteger(value) && value >= 1 && value <= 9;
const isTens = ({ value }) => value >= 20 && value <= 90 && value % 10 === 0;

const COUNTED = 'sets|set|reps|second|minute|hour|meter|km|mile|yard|foot|plate';

const followsName = (before) => before(before(1).tag === ',' ? 2 : 1).tag === 'word';

const soundAlikes = stageOf([
  ['a', (_, { after }) => isOneOf(after(1), `${COUNTED}|hundred`) && n(1)],
  ['a', (_, { after }) => !isOneOf(after(1), 'half|quarter') && []],
  // Beside another number, "to" makes a range: "8 to 10".
  ['to', (_, { before, after }) => before(1).tag !== 'n' && after(1).tag !== 'n' && n(2)],
  // "Squat to 45 for 10" is 245.
  [
    'to',
    (_, { before, after, unit }) =>
      unit === 'lb' &&
      followsName(before) &&
      after(1).value < 100 &&
      after(1).value % 5 === 0 &&
      n(2),
  ],
  ['for', (_, { after }) => isOneOf(after(1), 'sets|reps|plate|x') && n(4)],
  ['for', (_, { before, after }) => isOneOf(before(1), 'for|of|x') && after(1).tag !== 'n' && n(4)],
  ['oh', (_, { before }) => before(1).tag !== 'n' && []],
]);

const belowHundred = stageOf([
  [
    'n n',
    ([tens, ones]) =>
      tens.isSpelled &&
      ones.isSpelled &&
      isTens(tens) &&
      isDigit(ones) &&
      n(tens.value + ones.value),
  ],
]);

const hundreds = (count, rest) =>
  isDigit(count) && rest.value < 100 && n(count.value * 100 + rest.value);

/** "two twenty five" is 225, but "3x5 95" and "three 30 second holds" are two numbers. */
function isGymHundreds(rest, { before, after }) {
  const followsSetsOf = before(1).tag === 'of' && isOneOf(before(2), 'sets|set');
  const firstIsReps = followsSetsOf ? after(1).tag !== 'for' : isOneOf(before(1), 'x|for');
  const firstIsCount =
    isOneOf(before(1), 'set|first|effort') ||
    isOneOf(after(1), `${COUNTED}|s|m`) ||
    (isOneOf(after(1), 'kg|lb') && after(2).tag === 'word' && !after(2).listed);
  return rest.value >= 10 && !firstIsReps && !firstIsCount;
}

const aboveHundred = stageOf([
  ['n hundred and n', ([count, , , rest]) => hundreds(count, rest)],
  ['n hundred n', ([count, , rest], { after }) => after(1).tag !== 'x' && hundreds(count, rest)],
  ['n hundred', ([count]) => hundreds(count, n(0))],
  ['hundred and n', ([, , rest]) => hundreds(n(1), rest)],
  ['hundred n', ([, rest]) => hundreds(n(1), rest)],
  ['hundred', () => n(100)],
  ['n oh n', ([count, , rest]) => rest.value < 10 && hundreds(count, rest)],
  ['n n', ([count, rest], around) => isGymHundreds(rest, around) && hundreds(count, rest)],
]);

const decimal = (whole, digits) => n(Number(`${whole.value}.${digits}`));

const fractions = stageOf([
  [
    'n point n n',
    ([whole, , a, b]) => b.value === 5 && a.value % 5 === 2 && decimal(whole, `${a.value}5`),
  ],
  ['n point n', ([whole, , part]) => decimal(whole, part.value)],
  ['n and a half', ([whole]) => n(whole.value + 0.5)],
  ['n kg|lb|minute|hour|mile|km and a half', ([whole, unit]) => [n(whole.value + 0.5), unit]],
  // A "quarter" is the 25 lb plate.
  ['plate and a quarter', ([plate, and], { unit }) => unit === 'lb' && [plate, and, n(25)]],
]);

const isMisheardFor = (four, { before, after }) =>
  four.value === 4 && !isOneOf(before(1), 'n|for|x|of') && !isOneOf(after(1), 'n|x');

function runTogether([{ value }], { before, after }) {
  const [, load, reps] = /^(\d{1,2}[05])\.?4([1-9]|1[0-5])$/.exec(value) ?? [];
  const standsAlone =
    !after(after(1).tag === ',' ? 2 : 1).tag && (!before(1).tag || followsName(before));
  return load && standsAlone && [n(Number(load)), { tag: 'for' }, n(Number(reps))];
}

// Recognizers write "315 for 6" as "315 4 6", "31546" or "315.46".
const misheardFor = stageOf([
  ['n', runTogether],
  [
    'n n n',
    ([load, four, reps], around) =>
      load.value > 12 && isMisheardFor(four, around) && [load, { tag: 'for' }, reps],
  ],
  [
    'n kg|lb|plate|s n n',
    ([load, unit, four, reps], around) =>
      isMisheardFor(four, around) && [load, unit, { tag: 'for' }, reps],
  ],
]);

export const readNumbers = inOrder(soundAlikes, belowHundred, aboveHundred, fractions, misheardFor);
