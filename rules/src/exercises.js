// Our list of exercises, so that one lift has one history whatever it is called.
import { BARBELL, CARRY, DUMBBELL, KETTLEBELL, OTHER } from './exercises/freeWeights.js';
import { CABLE, MACHINE } from './exercises/machines.js';
import { nameWords, signatureOf } from './exercises/nameWords.js';
import { BODYWEIGHT, CARDIO, HOLD } from './exercises/unloaded.js';

// `implied` may be added to any name of its kind: "Squat (Barbell)" is the squat.
const KINDS = [
  { kind: 'barbell', rows: BARBELL, implied: 'barbell' },
  { kind: 'dumbbell', rows: DUMBBELL, implied: 'dumbbell' },
  { kind: 'kettlebell', rows: KETTLEBELL, implied: 'kettlebell' },
  { kind: 'cable', rows: CABLE, implied: 'cable' },
  { kind: 'machine', rows: MACHINE, implied: 'machine' },
  { kind: 'other', rows: OTHER, implied: 'weighted' },
  { kind: 'carry', rows: CARRY, implied: 'weighted' },
  { kind: 'bodyweight', rows: BODYWEIGHT, implied: 'weighted' },
  { kind: 'hold', rows: HOLD, implied: 'weighted' },
  { kind: 'cardio', rows: CARDIO, implied: '' },
];

export const EXERCISES = KINDS.flatMap(({ kind, rows, implied }) =>
  rows.map(([name, aliases = '', optionalWords = '']) => ({
    name,
    kind,
    aliases: aliases.split(', ').filter(Boolean),
    optionalWords: [implied, ...optionalWords.split(' ')].filter(Boolean),
  })),
);

function spellingsOf({ name, aliases }, optionalWords) {
  return optionalWords.reduce(
    (spellings, word) => spellings.flatMap((words) => [words, [...words, ...nameWords(word)]]),
    [name, ...aliases].map(nameWords),
  );
}

// A name as listed comes last, so it wins over another's name with optional words.
const bySignature = new Map(
  [true, false].flatMap((withOptional) =>
    EXERCISES.flatMap((exercise) =>
      spellingsOf(exercise, withOptional ? exercise.optionalWords : []).map((words) => [
        signatureOf(words),
        exercise,
      ]),
    ),
  ),
);

/** Every word that is part of some listed name. */
export const EXERCISE_WORDS = new Set([...bySignature.keys()].flatMap((key) => key.split(' ')));

export function exerciseWithWords(words) {
  return bySignature.get(signatureOf(words)) ?? null;
}

export function findExercise(name) {
  return exerciseWithWords(nameWords(name));
}

/** The listed name, or the name as given. */
export function canonicalExerciseName(name) {
  return findExercise(name)?.name ?? name.trim();
}

/** Equal for two names of one lift. */
export function exerciseKey(name) {
  return canonicalExerciseName(name).toLowerCase();
}

export function needsWeight(kind) {
  return !['bodyweight', 'hold', 'cardio'].includes(kind);
}

/** Those of the names that a search finds, by any of their spellings, in the order given. */
export function searchExercises(names, query) {
  const wanted = nameWords(query);
  return names.filter((name) => {
    const { aliases = [], optionalWords = [] } = findExercise(name) ?? {};
    const spellings = [name, ...aliases, ...optionalWords].join(' ').toLowerCase();
    const words = [...spellings.split(' '), ...nameWords(spellings)];
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
}
