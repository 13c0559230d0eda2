import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sampleHistory } from '../../dev/sampleHistory/index.js';
import { mealOn, NOW, TODAY, workoutOn } from '../support/records.js';
import { serverForTests, sync } from './serverForTests.js';

const server = await serverForTests();

let account;
beforeEach(async () => {
  account = await server.signIn();
});

const porridge = () => mealOn(TODAY, 'Porridge', 400);

test('every kind of record comes back as it was sent', async () => {
  const records = sampleHistory({ today: TODAY, days: 7 });
  assert.deepEqual((await sync(account, records)).records, records);
});

test('only what changed after the cursor comes back', async () => {
  const { cursor } = await sync(account, [porridge()]);
  const later = porridge();
  assert.deepEqual((await sync(account, [later], cursor)).records, [later]);
});

test('a change that loses gets the stored record, even from before the cursor', async () => {
  const old = porridge();
  const deleted = { ...old, updatedAt: NOW, deletedAt: NOW };
  const { cursor } = await sync(account, [deleted]);
  assert.deepEqual((await sync(account, [old], cursor)).records, [deleted]);
});

test('of two changes to one record in a call, the newer is kept', async () => {
  const old = porridge();
  const renamed = { ...old, name: 'Oats', updatedAt: NOW };
  assert.deepEqual((await sync(account, [renamed, old])).records, [renamed]);
});

test('a bad change is rejected alone, with its reason', async () => {
  const [workout, exercise, set] = workoutOn(TODAY, 'squat 100 for 5');
  const { records, rejected } = await sync(account, [workout, { ...set, reps: 101 }, exercise]);
  assert.deepEqual(
    [records, rejected],
    [[workout, exercise], [{ index: 1, reason: 'Reps must be from 1 to 100' }]],
  );
});

test('a long history comes in pages', async () => {
  await server.store.records.putIfNewer(account.user.id, Array.from({ length: 2001 }, porridge));
  const first = await sync(account, []);
  const second = await sync(account, [], first.cursor);
  assert.deepEqual(
    [first.records.length, first.hasMore, second.records.length, second.hasMore],
    [2000, true, 1, false],
  );
});

test('a reader misses none of many racing writes', async () => {
  const seen = new Set();
  let page = { cursor: 0 };
  async function read() {
    page = await sync(account, [], page.cursor);
    for (const { id } of page.records) seen.add(id);
  }
  const writes = Promise.all(Array.from({ length: 100 }, () => sync(account, [porridge()], 1e9)));
  for (let round = 0; round < 20; round += 1) await read();
  await writes;
  await read();
  assert.equal(seen.size, 100);
});

test('sync cannot write credits', async () => {
  const { rejected } = await sync(account, [
    { type: 'creditLedger', id: 'gift', updatedAt: NOW, delta: 500 },
  ]);
  assert.equal(rejected.length, 1);
});
