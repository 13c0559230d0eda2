// The three samples hold one account, as released versions stored it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readAccountExport } from '@platespeak/rules/accountExport';
import { createLogbook } from '@platespeak/rules/logbook';
import { runsText } from '@platespeak/rules/setText';
import { setsOf } from '@platespeak/rules/workouts';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { readAllAfter } from '../../server/src/features/sync/exchangeChanges.js';
import { openPostgresStore } from '../../server/src/postgres/store.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { openStorePhone } from './storePhone.js';

const sample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url), 'utf8');

const { user } = JSON.parse(sample('export-1.json'));

function assertWhole(logbook) {
  assert.deepEqual(
    {
      sets: runsText(logbook.workoutsOn('2026-03-04').flatMap(setsOf)),
      meal: logbook.mealsOn('2026-03-04')[0].totalKcal,
      template: logbook.templates()[0].name,
      goal: logbook.goals()[0].target,
      weighIn: logbook.weighIns()[0].value,
    },
    { sets: '233 lb × 5 (2 sets), 1:30', meal: 400, template: 'Legs', goal: 2400, weighIn: 81.5 },
  );
}

test('the database of migration 004 opens', async (t) => {
  const database = await createTestDatabase();
  await database.query(sample('database-004.sql'));
  const store = await openPostgresStore(database.url);
  t.after(() => store.close().then(database.drop));

  assertWhole(createLogbook((await readAllAfter(store, user.id, 0)).records));
  assert.deepEqual(
    [await store.ledger.balance(user.id), (await store.coachMessages.latest(user.id)).length],
    [9, 2],
  );
});

test('phone storage of format 1 opens, with its unsent change', async () => {
  const storage = createMemoryStorage(JSON.parse(sample('phone-1.json')));
  const phone = await openStorePhone({ user }, { storage });
  await phone.store.loadHistory();

  assertWhole(phone.logbook);
  assert.equal(phone.store.getState().unsentCount, 1);
});

test('an export of version 1 opens', () => {
  assertWhole(createLogbook(readAccountExport(sample('export-1.json')).records));
});
