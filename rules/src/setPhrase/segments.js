// Stage 6: the phrase is cut into one `{ exercise, tokens }` for each exercise in it.
import { needsWeight } from '../exercises.js';
import { exerciseNamed, exerciseOfSet } from './names.js';
import { isOneOf } from './rewrite.js';

const GYM_WORDS = 'setCount|repCount|weight|x';
const NUMBERS = `n|clock|seconds|meters|${GYM_WORDS}`;

const has = (tokens, tags) => tokens.some((token) => isOneOf(token, tags));

/** Between two names, the cut falls at the last pause. With none, each name keeps its side. */
function cutAtNames(tokens) {
  const names = tokens.flatMap((token, index) => (token.tag === 'name' ? index : []));
  const numbersLead = has(tokens.slice(0, names[0]), NUMBERS);
  const cuts = names.slice(1).map((name, index) => {
    const start = names[index] + 1;
    const pause = tokens.slice(start, name).findLastIndex((token) => isOneOf(token, ',|then'));
    if (pause >= 0) return start + pause;
    return numbersLead ? start : name;
  });
  return [0, ...cuts].map((start, index) => tokens.slice(start, cuts[index]));
}

function lastExercise(tokens, { lastSet }) {
  // Bare numbers could be anyone counting.
  const saysMore = tokens.some((token) => !isOneOf(token, 'n|clock|,|then'));
  if (!lastSet || !saysMore) return null;
  const exercise = exerciseOfSet(lastSet);
  return { ...exercise, needsWeight: needsWeight(exercise.kind) || lastSet.weight > 0 };
}

function exerciseIn(tokens, context) {
  const position = tokens.findIndex((token) => token.tag === 'name');
  const equipment = tokens.filter((token) => token.tag === 'equipment').flatMap(({ said }) => said);
  if (position < 0) {
    const last = lastExercise(tokens, context);
    const said = last && [...equipment, ...last.name.toLowerCase().split(' ')];
    const fits =
      equipment.length === 0 || (said && exerciseNamed({ said }, context)?.name === last.name);
    return fits ? last : null;
  }

  const { said, listed } = tokens[position];
  const isRowing = said.join() === 'row' && has(tokens, 'meters|m|k') && !has(tokens, 'for|weight');
  const added = isRowing ? ['erg'] : equipment.filter((word) => !said.includes(word));
  const exercise = exerciseNamed({ said: [...added, ...said], listed }, context);
  if (!exercise || exercise.isKnown) return exercise;

  // A strange word after the numbers is more likely a remark than a name.
  const trails = has(tokens.slice(0, position), NUMBERS) && tokens[position - 1].tag !== 'of';
  if (exercise.isStrange) return has(tokens, GYM_WORDS) && !trails ? exercise : null;
  return has(tokens, `${GYM_WORDS}|seconds|meters`) ? exercise : null;
}

export function splitByExercise(tokens, context) {
  return cutAtNames(tokens).map((part) => ({
    exercise: exerciseIn(part, context),
    // The name stays as a divider, so the numbers on its two sides are not read as neighbours.
    tokens: part.filter((token) => token.tag !== 'equipment'),
  }));
}
