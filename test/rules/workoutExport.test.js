import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runsText } from '@platespeak/rules/setText';
import { readWorkoutExport } from '@platespeak/rules/workoutExport';
import { setsOf } from '@platespeak/rules/workouts';
import * as fc from 'fast-check';
import { seeded } from '../support/seeded.js';

const STRONG =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const HEVY =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';

const read = (...lines) => readWorkoutExport(lines.join('\n'), { unit: 'kg' });
const strongRow = (cells, date = '2025-06-30 19:56:00') =>
  `${date},Push,1h 8m,Bench Press (Barbell),${cells}`;
const strongSets = (...rows) =>
  read(STRONG, ...rows.map((cells) => strongRow(cells))).workouts.flatMap(setsOf);

const FORMS = {
  'Strong with the unit as a heading': [
    true,
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
    '2025-06-30 19:56:00,Push, Bench Press ,1,62.5,6.0,0,0,',
  ],
  'Strong with no unit': [false, STRONG, strongRow('1,62.50000000000001,6,0,0,,,')],
  'Strong in German': [
    false,
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    strongRow('1,62.5,6,0,0,,,'),
  ],
  'Strong in French': [
    false,
    "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,RPE",
    strongRow('1,62.5,6,0,0,'),
  ],
  'Strong in Spanish': [
    false,
    'Fecha,Nombre de entrenamiento,Duración,Nombre del ejercicio,Orden de la serie,Peso,Rep.,Distancia,Segundos,Notas,Notas del entrenamiento,RPE',
    strongRow('1,62.5,6,0,0,,,'),
  ],
  'Strong in another language': [
    false,
    'Data,Allenamento,Durata,Esercizio,Serie,Carico,Rip.,Distanza,Secondi,RPE',
    strongRow('1,62.5,6,0,0,'),
  ],
  'Strong with units in each row': [
    true,
    'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes',
    '2025-06-30 19:56:00;Push;Bench Press;1;62.5;kg;6;;;;0;;',
  ],
  'Strong with everything quoted': [
    true,
    '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps"',
    '"1";"2025-06-30 19:56:00";"Push";"4080";"Bench Press";"1";"62.5";"6"',
  ],
  Hevy: [
    true,
    HEVY,
    'Push,"30 Jun 2025, 19:56","30 Jun 2025, 21:04",,Bench Press (Barbell),,,0,normal,62.5,6,,,',
  ],
  FitNotes: [
    true,
    'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment',
    '2025-06-30,Flat Barbell Bench Press,Chest,62.5,kgs,6,,,,',
  ],
  'a spreadsheet’s copy': [
    true,
    '\ufeffMy training;;\r',
    '\r',
    'DATE;EXERCISE;WEIGHT (KG);REPS\r',
    ';;;\r',
    '30.06.2025;Bench Press;62,5;6\r',
    '',
  ],
};

for (const [form, [namesUnit, ...lines]] of Object.entries(FORMS)) {
  test(`${form} is read`, () => {
    const file = read(...lines);
    const [{ localDay, exercises }] = file.workouts;
    assert.deepEqual(
      [localDay, exercises[0].name, runsText(exercises[0].sets), file.skipped, file.namesUnit],
      ['2025-06-30', 'Bench Press', '62.5 kg × 6', [], namesUnit],
    );
  });
}

for (const [written, instant] of [
  ['3 juil. 2026, 18:00', '2026-07-03T18:00'],
  ['Apr 12, 2026, 12:29 AM', '2026-04-12T00:29'],
  ['9 Set 2025, 07:05', '2025-09-09T07:05'],
  ['1 août 2025, 07:05', '2025-08-01T07:05'],
  ['6/30/25 7:56 PM', '2025-06-30T19:56'],
]) {
  test(`the date "${written}" is ${instant}`, () => {
    assert.equal(
      read(HEVY, `Push,"${written}",,,Dip,,,0,normal,,6,,,`).workouts[0].startedAt,
      `${instant}:00.000Z`,
    );
  });
}

test("times are the lifter's wall clock, and the duration gives the end", () => {
  const [workout] = readWorkoutExport(`${STRONG}\n${strongRow('1,60,5')}`, {
    timeZone: 'America/New_York',
  }).workouts;
  assert.deepEqual([workout.localDay, workout.endedAt], ['2025-06-30', '2025-07-01T01:04:00.000Z']);
});

test('equal sets are never merged', () => {
  assert.equal(strongSets('1,60,5', '1,60,5').length, 2);
});

test('a rest timer is neither a set nor a skipped row', () => {
  const { workouts, skipped } = read(STRONG, strongRow('Ruhezeit,0,0,0,120'));
  assert.deepEqual([workouts, skipped], [[], []]);
});

test('only warm-ups are marked as such', () => {
  assert.deepEqual(
    strongSets('W,20,5', 'É,20,5', 'D,20,5', 'F,20,5').map(({ warmup }) => warmup),
    [true, true, false, false],
  );
});

test('a distance and a time become meters and seconds', () => {
  const { workouts } = read(
    'Date,Exercise,Category,Weight (lbs),Reps,Distance,Distance Unit,Time',
    '2025-06-30,Running,Cardio,,,2,mi,0:18:30',
  );
  assert.equal(runsText(setsOf(workouts[0])), '3.22 km · 18:30');
});

test('a skipped row names its line in the file, counting line breaks in notes', () => {
  const { skipped } = read(
    STRONG,
    strongRow('1,60,5,0,0,"two\nlines"'),
    strongRow('2,60,0'),
    strongRow('3,60,120'),
  );
  assert.deepEqual(skipped, [
    { line: 4, reason: 'No reps, time or distance' },
    { line: 5, reason: 'Reps must be from 1 to 100' },
  ]);
});

for (const [problem, lines, message] of [
  [
    'a date that could be read two ways',
    [STRONG, strongRow('1,60,5', '03/07/2025 18:00')],
    /day or its month first/,
  ],
  [
    'a comma that could be read two ways',
    [STRONG, strongRow('1,"1,250",5')],
    /decimals or thousands/,
  ],
  [
    'an unclosed quote',
    [STRONG, strongRow('1,60,5,0,0,"oops'), strongRow('2,60,5')],
    /line 2 is never closed/,
  ],
  ['no export', ['name,age', 'Sam,30'], /not an export/],
  ['over 20 MB', [STRONG, ' '.repeat(21 * 1024 * 1024)], /over 20 MB/],
]) {
  test(`a file with ${problem} is refused with its cause`, () =>
    assert.throws(() => read(...lines), message));
}

test('with random cells, every row is a set or a skipped line', () => {
  const cell = fc.oneof(
    fc.nat(200).map(String),
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.string(),
  );
  const row = fc
    .array(cell, { maxLength: 9 })
    .map((cells) => strongRow(cells.map((each) => `"${each.replaceAll('"', '""')}"`).join()));
  const property = fc.property(fc.array(row), (rows) => {
    const { workouts, skipped } = read(STRONG, ...rows);
    assert.equal(workouts.flatMap(setsOf).length + skipped.length, rows.length);
  });
  fc.assert(property, seeded(500));
});

test('random text under a header is read or refused, and never crashes', () => {
  const property = fc.property(
    fc.string({ unit: fc.constantFrom(...'",\n/-: 0129aé'), maxLength: 200, size: 'max' }),
    (text) => {
      try {
        read(STRONG, text);
      } catch (error) {
        assert.equal(error.constructor, Error);
      }
    },
  );
  fc.assert(property, seeded(1000));
});
