import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealsCsv, readAccountExport, setsCsv } from '@platespeak/rules/accountExport';
import { createLogbook } from '@platespeak/rules/logbook';
import Papa from 'papaparse';
import { mealOn, TODAY, workoutOn } from '../support/records.js';

const rowsOf = (csv) => Papa.parse(csv, { header: true }).data;

for (const name of ['=SUM(A1)', '+1', '-1', '@cmd', '=1\n+2']) {
  test(`the name ${JSON.stringify(name)} cannot act as a formula`, () => {
    const logbook = createLogbook([
      mealOn(TODAY, name, 400),
      ...workoutOn(TODAY, 'squat 100 for 5', { name }),
    ]);
    assert.deepEqual(
      [rowsOf(mealsCsv(logbook))[0].item, rowsOf(setsCsv(logbook))[0].workout],
      [`'${name}`, `'${name}`],
    );
  });
}

test('exported sets carry isPR', () => {
  const logbook = createLogbook(workoutOn(TODAY, 'squat 100 for 5 then 110 for 5'));
  assert.deepEqual(
    rowsOf(setsCsv(logbook)).map(({ isPR }) => isPR),
    ['false', 'true'],
  );
});

for (const [text, message] of [
  ['{"format": "platesp', /damaged/],
  ['{"workouts": []}', /not a Platespeak export/],
  ['{"format": "platespeak-export", "version": 2, "records": []}', /Update the app/],
]) {
  test(`${text} is refused with its cause`, () =>
    assert.throws(() => readAccountExport(text), message));
}
