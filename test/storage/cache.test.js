import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserStore } from '../../app/src/storage/userStore.js';
import { sampleHistory } from '../../dev/sampleHistory/index.js';
import { serverForTests } from '../server/serverForTests.js';
import { daysAgo, mealOn, TODAY } from '../support/records.js';
import { openStorePhone } from './storePhone.js';

const server = await serverForTests();

async function syncedPhone(records) {
  const account = await server.signIn();
  await server.store.records.putIfNewer(account.user.id, records);
  const phone = await openStorePhone(account);
  await phone.store.sync();
  return phone;
}

const contentsOf = async (storage) => storage.multiGet(await storage.getAllKeys());
const pageKeyOf = async (storage) =>
  (await storage.getAllKeys()).find((key) => key.includes('/page/'));

test('over 15,000 sets all return after a restart, and no value nears 2 MB', async () => {
  const history = sampleHistory({ today: TODAY, days: 1400 });
  const phone = await syncedPhone(history);
  await phone.restart();
  await phone.store.loadHistory();

  assert.ok(history.filter(({ type }) => type === 'setEntry').length > 15_000);
  assert.equal(phone.logbook.liveRecords().length, history.length);
  assert.ok((await contentsOf(phone.storage)).every(([, value]) => value.length < 100_000));
});

test('launch reads the last two weeks, and the rest later', async () => {
  const phone = await syncedPhone([
    mealOn(daysAgo(13), 'Recent', 400),
    mealOn(daysAgo(40), 'Old', 400),
  ]);
  await phone.restart();
  assert.deepEqual(phone.logbook.loggedDays(), [daysAgo(13)]);
  await phone.store.loadHistory();
  assert.deepEqual(phone.logbook.loggedDays(), [daysAgo(13), daysAgo(40)]);
});

test('while storage cannot be read, neither a save nor a sync writes anything', async (t) => {
  const phone = await syncedPhone([mealOn(TODAY, 'Porridge', 400)]);
  const before = await contentsOf(phone.storage);
  const reading = t.mock.method(phone.storage, 'multiGet', () => Promise.reject(new Error('I/O')));

  await assert.rejects(phone.restart(), /could not read/);
  await assert.rejects(phone.logSets('squat 100 for 5'), /could not read/);
  await assert.rejects(phone.store.sync(), /could not read/);

  reading.mock.restore();
  assert.deepEqual(await contentsOf(phone.storage), before);
});

test('storage that fills up during a sync keeps the set queued', async (t) => {
  const phone = await syncedPhone([]);
  await phone.logSets('squat 100 for 5');
  const writing = t.mock.method(phone.storage, 'setItem', () => Promise.reject(new Error('Full')));
  await assert.rejects(phone.store.sync(), /Free up some space/);

  writing.mock.restore();
  await phone.restart();
  assert.deepEqual(phone.liftedWeights(), [100]);
});

test('a corrupt page is refilled by sync', async () => {
  const phone = await syncedPhone([mealOn(TODAY, 'Porridge', 400)]);
  await phone.storage.setItem(await pageKeyOf(phone.storage), '{"format":1,"val');
  await phone.restart();
  await phone.store.sync();
  assert.equal(phone.logbook.mealsOn(TODAY).length, 1);
});

test('data from a newer app is refused, not replaced', async () => {
  const phone = await syncedPhone([mealOn(TODAY, 'Porridge', 400)]);
  await phone.storage.setItem(await pageKeyOf(phone.storage), '{"format":2}');
  await assert.rejects(phone.restart(), /Update the app/);
});

test('a meal moved to another week is there once after a restart', async () => {
  const meal = mealOn(TODAY, 'Porridge', 400);
  const phone = await syncedPhone([meal]);
  await phone.store.save([{ ...meal, localDay: daysAgo(30) }]);
  await phone.store.sync();
  await phone.restart();
  await phone.store.loadHistory();
  assert.deepEqual(phone.logbook.loggedDays(), [daysAgo(30)]);
});

test('a token refused before anything has loaded wipes no unsent set', async () => {
  const account = await server.signIn();
  const phone = await openStorePhone(account);
  await phone.logSets('squat 100 for 5');
  await createUserStore({ ...phone, userId: account.user.id }).wipeUnlessUnsent();
  await phone.restart();
  assert.deepEqual(phone.liftedWeights(), [100]);
});
