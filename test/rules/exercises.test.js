import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canonicalExerciseName,
  exerciseKey,
  EXERCISES,
  searchExercises,
} from '@platespeak/rules/exercises';

test('every name and nickname on the list finds its own exercise', () => {
  for (const { name, aliases } of EXERCISES) {
    for (const spelling of [name, ...aliases]) assert.equal(canonicalExerciseName(spelling), name);
  }
});

for (const names of [
  ['bench', 'Bench Press (Barbell)', 'Flat Barbell Bench Press'],
  ['RDL', 'Romanian Deadlift (Barbell)'],
  ['pullups', 'Pull Up', 'Pull Up (Weighted)'],
  ['DB row', 'Bent Over One Arm Row (Dumbbell)'],
  ['Puxada Alta', ' puxada alta '],
]) {
  test(`${names.join(', ')} are one lift`, () =>
    assert.equal(new Set(names.map(exerciseKey)).size, 1));
}

test('barbell, dumbbell and machine variants stay apart', () => {
  const names = ['Barbell', 'Dumbbell', 'Smith Machine'].map((kit) => `Bench Press (${kit})`);
  assert.equal(new Set(names.map(exerciseKey)).size, 3);
});

test('a search matches the starts of words, in any order', () => {
  assert.deepEqual(searchExercises(['Squat', 'Front Squat', 'Front Raise'], 'sq fro'), [
    'Front Squat',
  ]);
});
