import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogbook } from '@platespeak/rules/logbook';
import { recordKey } from '@platespeak/rules/recordSchemas';
import * as fc from 'fast-check';
import { serverForTests, sync } from '../server/serverForTests.js';
import { daysAgo, mealOn, NOW } from '../support/records.js';
import { seeded } from '../support/seeded.js';
import { LINES, LOST, openStorePhone, syncAll } from './storePhone.js';

const server = await serverForTests();

/** Saves a change to one of the records that the phone shows, of a type that has this field. */
const changeOne = (field, valueOf) => (phone, pick) =>
  phone.store.save((logbook) => {
    const shown = logbook.liveRecords().filter((each) => field in each);
    return shown.length === 0 ? [] : [{ ...shown[pick % shown.length], ...valueOf(pick, phone) }];
  });

const ACTIONS = {
  logSet: (phone, pick) => phone.logSets(`${['squat', 'bench'][pick % 2]} ${40 + pick} for 5`),
  logMeal: (phone, pick) => phone.store.save([mealOn(daysAgo(pick), 'Stew', 400)]),
  editSet: changeOne('reps', (pick) => ({ reps: pick + 1 })),
  rename: changeOne('name', (pick) => ({ name: `Name ${pick}` })),
  moveMeal: changeOne('mealType', (pick) => ({ localDay: daysAgo(pick) })),
  moveWorkout: changeOne('status', (pick) => ({ localDay: daysAgo(pick) })),
  remove: changeOne('id', (pick, phone) => ({ deletedAt: phone.moment().timestamp })),
};

const step = fc.record({
  phone: fc.nat(2),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  pick: fc.nat(40),
  line: fc.constantFrom(null, ...Object.keys(LINES)),
  diesAfterWrites: fc.option(fc.nat(4), { freq: 2 }),
});

const skew = fc.constantFrom(-86_400_000, -5, 0, 0, 3, 3_600_000);

/** A save races a sync, and the phone may die at any write of either. */
async function play(phone, { action, pick, line, diesAfterWrites }, shownAsSaved) {
  const death = phone.dieAfterWrites(diesAfterWrites ?? Infinity);
  const underWay = [];
  phone.line = (send) => underWay[underWay.push(LINES[line](send)) - 1];
  const syncing = line && phone.store.sync().catch((error) => assert.equal(error, LOST));
  const saving = ACTIONS[action](phone, pick).then((saved) => shownAsSaved.push(...saved));

  await Promise.race([Promise.all([syncing, saving]), death]);
  await Promise.allSettled(underWay);
  phone.line = LINES.sound;
  if (diesAfterWrites !== null) await phone.restart();
}

const byKey = (records) => new Map(records.map((each) => [recordKey(each), each]));

test('three phones converge through faults, and lose no save except to a later edit', async () => {
  const history = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { maxLength: 25, size: 'max' }),
    async (skews, steps) => {
      const account = await server.signIn();
      let time = Date.parse(NOW);
      const phones = await Promise.all(
        skews.map((ms) => openStorePhone(account, { now: () => (time += 1) + ms })),
      );
      const shownAsSaved = [];
      for (const each of steps) await play(phones[each.phone], each, shownAsSaved);
      await syncAll(...phones);

      const stored = byKey((await sync(account, [])).records);
      for (const phone of phones) {
        assert.deepEqual(
          phone.logbook.liveRecords(),
          createLogbook([...stored.values()]).liveRecords(),
        );
        await phone.restart();
        await phone.store.loadHistory();
        assert.deepEqual(byKey(phone.logbook.records()), stored);
      }
      for (const saved of shownAsSaved) {
        const final = stored.get(recordKey(saved));
        assert.ok(final.updatedAt >= saved.updatedAt);
        if (saved.type === 'setEntry' && !final.deletedAt) {
          assert.ok(phones[0].logbook.set(saved.id));
        }
      }
    },
  );
  await fc.assert(history, seeded(100));
});
