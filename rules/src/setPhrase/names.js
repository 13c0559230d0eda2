// What the words that are not numbers or gym words name: `{ name, kind, isKnown }`, or null.
import { EXERCISE_WORDS, exerciseWithWords, findExercise, needsWeight } from '../exercises.js';
import { nameWords, signatureOf } from '../exercises/nameWords.js';
import { exerciseMisheardAs, ownExerciseLike } from './misheardNames.js';
import { EVERYDAY_WORDS, VARIANT_WORDS } from './vocabulary.js';

const MOST_WORDS = 7;
const MOST_STRANGE_WORDS = 3;

const EQUIPMENT = new Map(
  Object.entries({
    barbell: 'barbell',
    dumbbell: 'dumbbell',
    kettle: 'kettlebell',
    bell: 'kettlebell',
    cable: 'cable',
    machine: 'machine',
    smith: 'machine',
  }),
);

// Alone, each of these means the lift under way, if that is one of its kind.
const FAMILY_WORDS = ['curl', 'row', 'press', 'raise', 'extension', 'fly', 'shrug'];

const isGymWord = (word) => EXERCISE_WORDS.has(word) || VARIANT_WORDS.has(word);
const titleCase = (words) => words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ');

/** Joins neighbouring words into one `name` token, or `equipment` for "with dumbbells". */
export function joinNames(tokens) {
  const output = [];
  for (const token of tokens) {
    const last = output.at(-1);
    if (token.tag !== 'word') output.push(token);
    else if (last?.tag !== 'name') output.push({ ...token, tag: 'name', said: [...token.said] });
    else {
      last.said.push(...token.said);
      last.listed = token.listed ?? last.listed;
    }
  }
  const isEquipment = ({ said }) =>
    said && nameWords(said.join(' ')).every((word) => EQUIPMENT.has(word));
  return output.map((token) => (isEquipment(token) ? { ...token, tag: 'equipment' } : token));
}

export function exerciseOfSet({ exercise, weight, reps }) {
  const unloadedKind = reps ? 'bodyweight' : 'hold';
  const kind = findExercise(exercise)?.kind ?? (weight ? 'other' : unloadedKind);
  return { name: exercise, kind, isKnown: true };
}

function identify({ said, listed }, words, { lastSet, ownExercises }) {
  const isFamilyWord = words.length === 1 && FAMILY_WORDS.includes(words[0]);
  if (isFamilyWord && lastSet) {
    const lastWords = nameWords(lastSet.exercise);
    const isOtherFamily = lastWords.includes('leg') || lastWords.includes('bench');
    if (lastWords.includes(words[0]) && !isOtherFamily) return exerciseOfSet(lastSet);
  }

  const exact = exerciseWithWords(words);
  if (exact) return { name: exact.name, kind: exact.kind, isKnown: true };

  const kind = words.map((word) => EQUIPMENT.get(word)).find(Boolean) ?? listed?.kind ?? 'other';
  const isSaid = (name) => name && signatureOf(nameWords(name)) === signatureOf(words);
  if (isSaid(lastSet?.exercise)) return exerciseOfSet(lastSet);
  const own = ownExercises.find(isSaid);
  if (own) return { name: own, kind, isKnown: true };

  const strange = words.filter((word) => !isGymWord(word));
  if (strange.length === 1 && words.length > 1) {
    const meant = exerciseMisheardAs(words, strange[0]);
    const rival = ownExerciseLike(ownExercises, words, strange[0]);
    if (rival && rival !== meant?.name) return null;
    if (meant) return { name: meant.name, kind: meant.kind, isKnown: true };
  }

  const isTalk = said.some((word) => EVERYDAY_WORDS.has(word));
  if (isTalk || said.length > MOST_WORDS || strange.length > MOST_STRANGE_WORDS) return null;
  return {
    name: titleCase(said),
    // A strange word may change everything: a "Jefferson curl" is no dumbbell curl.
    kind: strange.length > 0 && needsWeight(kind) ? 'other' : kind,
    isKnown: Boolean(listed) && strange.length === 0,
    isStrange: strange.length === words.length,
  };
}

export function exerciseNamed(token, context) {
  const words = nameWords(token.said.join(' '));
  const exercise = identify(token, words, context);
  const saysLoad = words.includes('weighted') || words.includes('assisted');
  return exercise && { ...exercise, needsWeight: saysLoad || needsWeight(exercise.kind) };
}
