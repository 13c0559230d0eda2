import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogbook } from '@platespeak/rules/logbook';
import { estimatedOneRepMax } from '@platespeak/rules/personalRecords';
import * as fc from 'fast-check';
import { daysAgo, NOW, workoutOn } from '../support/records.js';
import { seeded } from '../support/seeded.js';

/** One workout a day, in order. */
const historyOf = (phrases) =>
  phrases.flatMap((phrase, index) => workoutOn(daysAgo(100 - index), phrase));

const flagsIn = (logbook) => logbook.liveRecords().flatMap(({ isPR }) => isPR ?? []);
const recordsIn = (...phrases) => flagsIn(createLogbook(historyOf(phrases)));

test('the estimated 1RM of 85 × 5 is about 99.2', () => {
  assert.equal(estimatedOneRepMax({ weight: 85, reps: 5, unit: 'kg' }).toFixed(1), '99.2');
});

test('after 100 kg, 220 lb is no record and 225 lb is', () => {
  assert.deepEqual(recordsIn('bench 100 kg for 5', 'bench 220 lb for 5', 'bench 225 lb for 5'), [
    false,
    false,
    true,
  ]);
});

test('a set of more than 12 reps is no record', () => {
  assert.deepEqual(recordsIn('bench 80 for 5', 'bench 80 for 13'), [false, false]);
});

test('a warm-up neither is a record nor stands in the way of one', () => {
  assert.deepEqual(recordsIn('bench 80 for 5', 'warm up bench 100 for 5', 'bench 85 for 5'), [
    false,
    false,
    true,
  ]);
});

test('in an assisted lift, less assistance is the record', () => {
  assert.deepEqual(recordsIn('assisted pull up 30 for 8', 'assisted pull up 20 for 8'), [
    false,
    true,
  ]);
});

test('with no added weight, more reps is the record', () => {
  assert.deepEqual(recordsIn('pull ups 8', 'pull ups 10'), [false, true]);
});

test('deleting a mistaken 850 makes the 85 after it a record, until the delete is undone', () => {
  const history = historyOf(['bench 80 lb for 5', 'bench 850 lb for 5', 'bench 85 lb for 5']);
  const logbook = createLogbook(history);
  const mistake = history.find(({ weight }) => weight === 850);
  logbook.put([{ ...mistake, deletedAt: NOW }]);
  assert.deepEqual(flagsIn(logbook), [false, true]);
  logbook.put([mistake]);
  assert.deepEqual(flagsIn(logbook), [false, true, false]);
});

test('records follow the formula, in whatever order history arrives', () => {
  const set = fc.record({
    weight: fc.integer({ min: 20, max: 200 }),
    reps: fc.integer({ min: 1, max: 12 }),
  });
  const property = fc.property(fc.array(set, { minLength: 1 }), fc.gen(), (sets, generate) => {
    const history = historyOf(sets.map(({ weight, reps }) => `bench ${weight} for ${reps}`));
    const logbook = createLogbook();
    for (const each of generate(fc.shuffledSubarray, history, { minLength: history.length })) {
      logbook.put([each]);
      logbook.lifts();
    }
    const scores = sets.map(({ weight, reps }) => weight * (30 + reps));
    assert.deepEqual(
      flagsIn(logbook),
      scores.map((score, index) => index > 0 && score > Math.max(...scores.slice(0, index))),
    );
  });
  fc.assert(property, seeded(200));
});
