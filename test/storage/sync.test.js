import assert from 'node:assert/strict';
import { test } from 'node:test';
import { automaticFinishes } from '@platespeak/rules/workouts';
import { recordsForFinish } from '../../app/src/features/workouts/utils/setRecords.js';
import { sampleHistory } from '../../dev/sampleHistory/index.js';
import { serverForTests, sync } from '../server/serverForTests.js';
import { mealOn, NOW, TODAY, workoutOn } from '../support/records.js';
import { LINES, openStorePhone, syncAll } from './storePhone.js';

const server = await serverForTests();

async function twoPhones(records = []) {
  const account = await server.signIn();
  await sync(account, records);
  const phones = [await openStorePhone(account), await openStorePhone(account)];
  await syncAll(...phones);
  return [...phones, account];
}

const underWay = (phrase) => workoutOn(TODAY, phrase, { status: 'active', endedAt: null });

test('one phone adds set 4 while a stale one edits set 1, and both changes survive', async () => {
  const records = underWay('squat 3x5 at 100');
  const [a, b] = await twoPhones(records);
  await a.logSets('squat 110 for 5');
  await a.store.sync();
  await b.store.save([{ ...records[2], weight: 90 }]);
  await syncAll(b, a);
  assert.deepEqual([a.liftedWeights(), b.liftedWeights()], Array(2).fill([90, 100, 100, 110]));
});

test('two phones each start a workout offline: no set is lost, and one stays active', async () => {
  const [a, b] = await twoPhones();
  await a.logSets('squat 100 for 5');
  await b.logSets('bench 80 for 5');
  await syncAll(a, b);
  for (const { store, clock } of [a, b]) {
    await store.save(
      (logbook) => automaticFinishes(logbook.activeWorkouts(), clock.now(), logbook.profile()),
      { automatic: true },
    );
  }
  await syncAll(a, b);
  assert.deepEqual([a.liftedWeights(), a.logbook.activeWorkouts().length], [[100, 80], 1]);
});

test('a deleted meal stays deleted when a phone with the old copy reconnects', async () => {
  const meal = mealOn(TODAY, 'Porridge', 400);
  const [a, b] = await twoPhones([meal]);
  await a.store.save([{ ...meal, deletedAt: NOW }]);
  await syncAll(a, b);
  assert.deepEqual([a.logbook.mealsOn(TODAY), b.logbook.mealsOn(TODAY)], [[], []]);
});

test('a set logged into a workout that another phone deleted is not lost', async () => {
  const records = underWay('squat 100 for 5');
  const [a, b] = await twoPhones(records);
  await a.store.save([{ ...records[0], deletedAt: NOW }]);
  await b.logSets('squat 110 for 5');
  await syncAll(a, b);
  assert.deepEqual(a.liftedWeights(), [110]);
});

test('a set ticked on one phone survives a finish on another that drops it as unticked', async () => {
  const [workout, exercise, done, planned] = underWay('squat 100 for 5 then 110 for 5');
  const [a, b] = await twoPhones([workout, exercise, done, { ...planned, completedAt: null }]);
  await a.store.save([planned]);
  await b.store.save((logbook) =>
    recordsForFinish(logbook.workout(workout.id), {
      profile: logbook.profile(),
      moment: b.moment(),
    }),
  );
  await syncAll(b, a);
  assert.deepEqual(b.liftedWeights(), [100, 110]);
});

test('a save whose answer was lost is stored once', async () => {
  const [a, b] = await twoPhones();
  await a.logSets('squat 100 for 5');
  a.line = LINES.losesTheAnswer;
  await assert.rejects(a.store.sync());
  a.line = LINES.sound;
  await syncAll(a, b);
  assert.deepEqual(b.liftedWeights(), [100]);
});

test('an edit wins over the version it edited, however slow the clock', async () => {
  const meal = mealOn(TODAY, 'Porridge', 400, { updatedAt: '2030-01-01T00:00:00.000Z' });
  const [a, b] = await twoPhones([meal]);
  await a.store.save([{ ...meal, name: 'Oats' }]);
  await syncAll(a, b);
  assert.equal(b.logbook.mealsOn(TODAY)[0].name, 'Oats');
});

test('a set logged during an import goes in the next call, ahead of it', async () => {
  const [a] = await twoPhones();
  await a.store.saveInBulk(sampleHistory({ today: TODAY, days: 90 }));
  const saved = await a.logSets('squat 100 for 5');
  const calls = [];
  a.line = (send, { changes }) => calls.push(changes) && send();
  await a.store.sync();
  assert.deepEqual(calls[0].slice(0, 3), saved);
  assert.ok(calls.length > 1);
});

test('after the server is restored from a backup, a phone sends what the backup lacks', async () => {
  const [a, b, { user }] = await twoPhones();
  await a.logSets('squat 100 for 5');
  await a.store.sync();
  await server.database.query('DELETE FROM records WHERE user_id = $1', [user.id]);
  await server.database.query(
    'UPDATE users SET last_seq = 0, sync_epoch = gen_random_uuid() WHERE id = $1',
    [user.id],
  );
  await syncAll(a, b);
  assert.deepEqual(b.liftedWeights(), [100]);
});
