import assert from 'node:assert/strict';
import { toTimestamp } from '@platespeak/rules/days';
import { readSetPhrase } from '@platespeak/rules/setPhrase';
import { completedSetsOf } from '@platespeak/rules/workouts';
import { recordsForSets } from '../../app/src/features/workouts/utils/setRecords.js';
import { createUserStore } from '../../app/src/storage/userStore.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { nextId, NOW, TODAY } from '../support/records.js';

const NEVER = new Promise(() => {});

/**
 * A phone's storage and sync with no screens. `phone.line` carries each sync call, and may be
 * replaced with a faulty one. After `dieAfterWrites(n)`, the app stops dead at write n + 1.
 */
export async function openStorePhone(account, { storage = createMemoryStorage(), now } = {}) {
  let ticks = 0;
  const clock = { now: now ?? (() => Date.parse(NOW) + (ticks += 1000)), timeZone: () => 'UTC' };
  const phone = { storage, clock, line: (send) => send() };

  async function post(body) {
    const answer = await account.call('POST /v1/sync', body);
    assert.equal(answer.status, 200);
    return answer.body;
  }

  phone.restart = async () => {
    let death = { writesLeft: Infinity };
    const mortal =
      (method) =>
      (...call) => {
        death.writesLeft -= 1;
        if (death.writesLeft >= 0) return storage[method](...call);
        death.announce();
        return NEVER;
      };
    phone.dieAfterWrites = (writesLeft) =>
      new Promise((announce) => (death = { writesLeft, announce }));
    phone.store = createUserStore({
      storage: { ...storage, setItem: mortal('setItem'), multiRemove: mortal('multiRemove') },
      userId: account.user.id,
      clock,
      exchange: (body) => phone.line(() => post(body), body),
    });
    phone.logbook = phone.store.getState().logbook;
    await phone.store.load();
  };

  phone.moment = () => ({
    timestamp: toTimestamp(clock.now()),
    localDay: TODAY,
    localTime: '09:00',
    newId: nextId,
  });

  phone.logSets = (phrase) =>
    phone.store.save((logbook) =>
      recordsForSets(readSetPhrase(phrase), {
        workout: logbook.activeWorkouts()[0],
        source: 'manual',
        moment: phone.moment(),
      }),
    );

  phone.liftedWeights = () =>
    phone.logbook
      .workoutsOn(TODAY)
      .flatMap(completedSetsOf)
      .map(({ weight }) => weight);

  await phone.restart();
  return phone;
}

export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.store.sync();
}

export const LOST = new Error('Lost on the way');

export const LINES = {
  sound: (send) => send(),
  losesTheCall: () => Promise.reject(LOST),
  losesTheAnswer: (send) => send().then(() => Promise.reject(LOST)),
  repeatsTheCall: (send) => send().then(send),
};
