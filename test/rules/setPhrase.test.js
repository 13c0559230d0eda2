import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { EXERCISES, needsWeight } from '@platespeak/rules/exercises';
import { problemWith } from '@platespeak/rules/fields';
import { readSetPhrase, soundsLikeASet, spokenSetSchema } from '@platespeak/rules/setPhrase';
import { runsOfEqualSets, setText, spokenSets } from '@platespeak/rules/setText';
import * as fc from 'fast-check';
import { MEANINGS } from '../../rules/src/setPhrase/vocabulary.js';
import { seeded } from '../support/seeded.js';

const BENCH = { exercise: 'Bench Press', reps: 8, weight: 175, unit: 'lb' };

/** A reading in the short form that the tables below use. */
function read(phrase, lastSet) {
  const sets = readSetPhrase(phrase, { unit: 'lb', lastSet });
  const textOf = (run) =>
    [run.exercise, `${run.count}:`, setText(run), run.rpe && `@${run.rpe}`, run.warmup && 'warm-up']
      .filter(Boolean)
      .join(' ');
  return sets && runsOfEqualSets(sets).map(textOf).join('; ');
}

function table(rows, lastSet) {
  for (const [phrase, reading] of rows
    .trim()
    .split('\n')
    .map((row) => row.trim().split(' => '))) {
    test(`"${phrase}" reads as ${reading}`, () =>
      assert.equal(String(read(phrase, lastSet)), reading));
  }
}

describe('word order', () =>
  table(`
    squat 3 sets of 5 at 100 kilos => Squat 3: 100 kg × 5
    bench 185 for 8 => Bench Press 1: 185 lb × 8
    I did three sets of ten reps on the bench at one thirty five => Bench Press 3: 135 lb × 10
    12 reps of hammer curls at 30 => Hammer Curl 1: 30 lb × 12
    bench press with dumbbells, 60 for 10 => Dumbbell Bench Press 1: 60 lb × 10
    heavy squat 3x5 at 225, 3 minutes rest => Squat 3: 225 lb × 5
    squat 225 for 5, twice => Squat 2: 225 lb × 5`));

describe('numbers as lifters say them', () =>
  table(`
    squat four oh five for a double => Squat 1: 405 lb × 2
    bench a hundred and two and a half kilos for three => Bench Press 1: 102.5 kg × 3
    bench 62,5 kg for 9 => Bench Press 1: 62.5 kg × 9
    squat two plates and a quarter for five => Squat 1: 275 lb × 5
    bench the bar for 10 => Bench Press 1: 45 lb × 10
    incline dumbbell press, sixties for ten => Incline Dumbbell Press 1: 60 lb × 10
    3 triples at 315 on deadlift => Deadlift 3: 315 lb × 3`));

describe('written notation', () =>
  table(`
    row 3x10 at 60 => Barbell Row 3: 60 lb × 10
    Bench 3x5x185 => Bench Press 3: 185 lb × 5
    OHP: 45x10, 95x5x3 => Overhead Press 1: 45 lb × 10; Overhead Press 3: 95 lb × 5
    Squat 5x135 3x225 => Squat 1: 135 lb × 5; Squat 1: 225 lb × 3
    lateral raises 15x12, 10x15 => Lateral Raise 1: 15 lb × 12; Lateral Raise 1: 10 lb × 15
    Squat 135x5,185x3 => Squat 1: 135 lb × 5; Squat 1: 185 lb × 3
    Squat 100kg 5/5/4 => Squat 2: 100 kg × 5; Squat 1: 100 kg × 4
    Pull-ups: BWx8, BW+25x5 => Pull-Up 1: 8 reps; Pull-Up 1: 25 lb × 5
    bench 225x5@8 => Bench Press 1: 225 lb × 5 @8`));

describe('several sets and exercises', () =>
  table(`
    bench 2 sets of 10, 8 at 185 => Bench Press 1: 185 lb × 10; Bench Press 1: 185 lb × 8
    squat 2 sets of 5 at 225 and 245 => Squat 1: 225 lb × 5; Squat 1: 245 lb × 5
    10 pull ups and 20 push ups => Pull-Up 1: 10 reps; Push-Up 1: 20 reps
    bench 135 for 10 warm up then 185 for 5 => Bench Press 1: 135 lb × 10 warm-up; Bench Press 1: 185 lb × 5
    RDL first two at 135 for 10, last one at 155 for 6 => Romanian Deadlift 2: 135 lb × 10; Romanian Deadlift 1: 155 lb × 6`));

describe('bodyweight, time and distance', () =>
  table(`
    dips plus 45 3x8 => Dip 3: 45 lb × 8
    plank 1:30 => Plank 1: 1:30
    held a plank for a minute and a half => Plank 1: 1:30
    Plank 3x45s => Plank 3: 0:45
    row 2k in 7:30 => Rowing Machine 1: 2 km · 7:30
    farmer's walk with the 80s for 30 meters => Farmer's Carry 1: 80 lb × 30 m`));

describe('self-correction', () =>
  table(`
    bench 185 for 8, no wait, 195 => Bench Press 1: 195 lb × 8
    squat 3 sets of 10, no, 4 sets, at 185 => Squat 4: 185 lb × 10
    squat 100 pounds, I mean kilos, for 5 => Squat 1: 100 kg × 5
    squat 225 for 5, sorry, front squat => Front Squat 1: 225 lb × 5`));

describe('what recognizers do to speech', () =>
  table(`
    bench 2:25 for 5 => Bench Press 1: 225 lb × 5
    squat 275 4 3 => Squat 1: 275 lb × 3
    face pools 40 for 15 => Face Pull 1: 40 lb × 15
    Squat to 45 for 10, than 9. => Squat 1: 245 lb × 10; Squat 1: 245 lb × 9
    bench £1.35 for 8, RPA 7 => Bench Press 1: 135 lb × 8 @7
    Squat, 26548. => Squat 1: 265 lb × 8
    squat 1 35 for 10 => Squat 1: 135 lb × 10
    bench for sets of ate at 135 => Bench Press 4: 135 lb × 8
    dead lift 315 pounds to wraps => Deadlift 1: 315 lb × 2`));

describe('after a set of 175 × 8 on the bench', () =>
  table(
    `
    same again => Bench Press 1: 175 lb × 8
    two more sets => Bench Press 2: 175 lb × 8
    same weight for 6 => Bench Press 1: 175 lb × 6
    drop 20, same reps => Bench Press 1: 155 lb × 8
    last set 185 for 6 => Bench Press 1: 185 lb × 6
    one two three four => null
    see you at 7 for 5 minutes => null
    I have 3 sets left => null`,
    BENCH,
  ));

describe('names that are not on the list', () =>
  table(`
    tempo squat 185 for 5 => Tempo Squat 1: 185 lb × 5
    cossack squat 3x8 at 25 => Cossack Squat 3: 25 lb × 8
    log press 3x5 at 135 => Log Press 3: 135 lb × 5
    tickets 40 for 2 => null`));

describe('what it must not guess', () =>
  table(`
    bench 3 sets of 8 => null
    185 for 8 => null
    bench 3 x 8-10 at 135 => null
    squat 3x5 at 8 => null
    leg press 4 plates for 10 => null
    bench 45 each side for 10 => null
    plank 60, 45, 30 seconds => null
    dips 12 for 3 => null
    bench 100x3x10 => null
    squat 2250 for 5 => null
    my friend benched 225 pounds for 5 reps => null
    I'm going to squat 315 for 3 => null`));

test('whatever the trainer reads back can be said back to it', () => {
  const lifts = EXERCISES.filter(({ kind }) => needsWeight(kind) && kind !== 'carry');
  const property = fc.property(
    fc.constantFrom(...lifts),
    fc.integer({ min: 1, max: 10 }),
    fc.integer({ min: 1, max: 30 }),
    fc.integer({ min: 8, max: 40 }),
    fc.constantFrom('kg', 'lb'),
    ({ name }, count, reps, steps, unit) => {
      const sets = Array(count).fill({
        exercise: name,
        reps,
        weight: steps * 2.5,
        unit,
        seconds: null,
        meters: null,
        rpe: null,
        warmup: false,
      });
      assert.deepEqual(readSetPhrase(spokenSets(sets)), sets);
    },
  );
  fc.assert(property, seeded(3000));
});

test('random input gives null or valid sets', () => {
  const gymWord = fc.constantFrom(
    ...Object.values(MEANINGS).flat(),
    'bench',
    'plank',
    'dips',
    'constructor',
    '1:30',
  );
  const jumble = fc
    .array(fc.oneof(gymWord, fc.nat(300), fc.nat(12)))
    .map((words) => words.join(' '));
  const property = fc.property(fc.oneof(jumble, fc.string({ unit: 'binary' })), (phrase) => {
    assert.equal(
      problemWith(spokenSetSchema.array().nullable(), readSetPhrase(phrase, { lastSet: BENCH })),
      null,
    );
  });
  fc.assert(property, seeded(5000));
});

test('food that shares words with the gym does not sound like a set', () => {
  const phrases = [
    'two wraps',
    'chips and dip',
    'a double espresso',
    'heavy squats today',
    'a few reps at 80',
  ];
  assert.deepEqual(phrases.filter(soundsLikeASet), ['heavy squats today', 'a few reps at 80']);
});

test("a strange name close to one of the user's own is not taken for a new exercise", () => {
  assert.equal(readSetPhrase('fump squat 2x3 at 90', { ownExercises: ['Front Squat'] }), null);
});
