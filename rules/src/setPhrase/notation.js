// Stage 8: a number's neighbours say what it is. Numbers that belong together become one `facts`.
import { inOrder, isOneOf, stageOf, UNSURE } from './rewrite.js';
import { isTimed } from './shorthand.js';

/** A number with nothing to say what it is cannot be more sets, or more reps, than these. */
const MOST_SETS = 10;
const MOST_REPS = 30;

const EFFORT = 'repCount|seconds|meters';
const MEASURE = `setCount|weight|rpe|${EFFORT}`;

const couldBeSets = ({ value }) => Number.isInteger(value) && value <= MOST_SETS;
export const couldBeReps = ({ value }) => Number.isInteger(value) && value <= MOST_REPS;

/** `as('weight repCount')` gives the matched numbers those roles. `_` keeps a number's own. */
const as = (roles) => (tokens) => {
  const numbers = tokens.filter((token) => token.value !== undefined);
  const tags = roles.split(' ');
  const withRole = (number, index) =>
    number.tag === 'n' ? { ...number, tag: tags[index], isGuessed: true } : number;
  return { tag: 'facts', facts: numbers.map(withRole) };
};

const when = (holds, roles) => (tokens, around) =>
  holds(
    tokens.filter((token) => token.value !== undefined),
    around,
  ) && as(roles)(tokens);

const follows = (token, tags) => token.facts?.some((fact) => isOneOf(fact, tags));

/** A line keeps to one notation, so the entry before shows how to read this one. */
function entryBefore(before) {
  const { facts = [] } = before(before(1).tag === ',' ? 2 : 1);
  return facts.map(({ tag }) => tag).join(' ');
}

function threeNumbers(tokens) {
  const [a, , b, , c] = tokens;
  const isLightWeight = (a.value === 0 || a.value >= 5) && c.value <= 5 && a.value !== c.value;
  const weightLeads = a.tag === 'weight' || (c.tag === 'n' && (!couldBeSets(a) || isLightWeight));
  if (!weightLeads) {
    const weightTrails = c.tag === 'weight' || !couldBeReps(c) || (a.value <= 5 && c.value > 5);
    return weightTrails && couldBeSets(a) ? as('setCount repCount weight')(tokens) : UNSURE;
  }
  // Few people do ten sets of three, so "100x3x10" may have its sets in the middle.
  if (c.value <= 6 || (couldBeSets(c) && b.value > 5)) {
    return as('weight repCount setCount')(tokens);
  }
  const setsLead = !couldBeSets(c) && couldBeReps(c) && b.value <= 5 && a.value > c.value;
  return setsLead ? as('weight setCount repCount')(tokens) : UNSURE;
}

function twoNumbers(tokens, { exercise, hasWeight, before, after }) {
  const [a, , b] = tokens;
  const goesOnAlike =
    entryBefore(before) === 'weight repCount' && !isOneOf(after(1), 'at|with|weight');
  if (goesOnAlike && a.value > 5 && couldBeReps(b)) return as('weight repCount')(tokens);
  if (!exercise.needsWeight || isTimed(exercise)) {
    return couldBeSets(a) ? as('setCount repCount')(tokens) : UNSURE;
  }
  if (!couldBeReps(b) && couldBeReps(a)) {
    const tooManyReps = exercise.kind === 'barbell' || a.value > 5 || b.value > 100 || b.value % 1;
    if (tooManyReps && !hasWeight) return as('repCount weight')(tokens);
  }
  if (couldBeSets(a)) return as('setCount repCount')(tokens);
  return a.value >= b.value || a.value % 1 ? as('weight repCount')(tokens) : UNSURE;
}

/** The 6 in "10, 8, 6 at 100" belongs with the reps before it. */
const endsAList = (before) =>
  before(1).tag === ',' && (before(2).tag === 'n' || follows(before(2), 'of'));

const pairs = stageOf([
  ['n|weight x n x n', threeNumbers],
  ['n x n x weight', threeNumbers],
  [
    'n|weight x n|repCount x setCount',
    when(([a, b]) => a.tag === 'weight' || a.value > b.value, 'weight repCount _'),
  ],
  [
    'setCount x|of n|repCount x n|weight',
    when(
      ([, b, c]) => couldBeReps(b) && (c.tag === 'weight' || !couldBeReps(c)),
      '_ repCount weight',
    ),
  ],
  ['n x n', twoNumbers],
  [`n x ${EFFORT}`, when(([a]) => couldBeSets(a), 'setCount _')],
  [`n x|for ${EFFORT}`, as('weight _')],
  [
    'n x weight|setCount',
    when(([a], { exercise }) => couldBeReps(a) || !exercise.needsWeight, 'repCount _'),
  ],
  [
    'n|weight for n x n',
    when(([, sets, reps]) => sets.value <= reps.value, 'weight setCount repCount'),
  ],
  ['n|weight for n x n', () => UNSURE],
  ['weight x n', as('_ repCount')],
  ['n for n', as('weight repCount')],
  [
    'n at|with|of n|weight',
    when(
      ([reps, load], { exercise, before }) =>
        (couldBeReps(reps) || (!exercise.needsWeight && load.tag === 'weight')) &&
        !follows(before(1), 'weight') &&
        !endsAList(before),
      'repCount at',
    ),
  ],
  ['setCount of|x|for n', when((_, { after }) => !isOneOf(after(1), 'for|x'), '_ of')],
  ['x n', when((_, { before }) => follows(before(1), `${EFFORT}|of`), 'setCount')],
  ['x n', when((_, { before }) => follows(before(1), 'same'), 'times')],
  ['x|for n', when((_, { after }) => after(1).tag !== 'x', 'repCount')],
  ['n x', as('times')],
  ['at n', when((_, { after }) => !isOneOf(after(1), 'for|x'), 'at')],
  ['with n', when((_, { after }) => !isOneOf(after(1), 'for|x'), 'weight')],
  [MEASURE, as('_')],
  ['warmup|same', ([flag]) => ({ tag: 'facts', facts: [flag] })],
  ['sameReps', () => ({ tag: 'facts', facts: [{ tag: 'repCount', isSame: true }] })],
]);

const leftovers = stageOf([
  ['for|at|with|of|x', (_, { after }) => isOneOf(after(1), 'facts|name|for') && []],
  ['with', (_, { after }) => after(1).tag !== 'n' && []],
  ['of n', ([, number]) => number],
  ['name', () => []],
]);

export function readNotation(tokens, { exercise }) {
  const hasWeight = tokens.some((token) => isOneOf(token, 'weight|at'));
  return inOrder(pairs, leftovers)(tokens, { exercise, hasWeight });
}
