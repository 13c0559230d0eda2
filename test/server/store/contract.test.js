import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { daysAgo, mealOn, TODAY, workoutOn } from '../../support/records.js';
import { eachStore, LATER, NOON, someUser } from './eachStore.js';

const PAGE = { count: 10, bytes: 100_000 };
const entry = (delta, refId) => ({ delta, reason: 'grant', refId, createdAt: NOON });
const message = (text) => ({
  id: randomUUID(),
  role: 'user',
  persona: 'tough',
  text,
  proposal: null,
  createdAt: NOON,
});

await eachStore(({ store, addUser }) => {
  test('an address has one user', async () => {
    const user = await addUser();
    assert.deepEqual(await store.users.findOrAdd({ ...someUser(), email: user.email }), user);
  });

  test("a removed user's token is gone", async () => {
    const user = await addUser();
    await store.tokens.add({ tokenHash: user.id, userId: user.id, expiresAt: NOON });
    await store.users.remove(user.id);
    assert.deepEqual(
      [await store.users.findByEmail(user.email), await store.tokens.find(user.id)],
      [null, null],
    );
  });

  test('a renewed token gives its user and its new expiry', async () => {
    const user = await addUser();
    await store.tokens.add({ tokenHash: user.id, userId: user.id, expiresAt: NOON });
    await store.tokens.renew(user.id, LATER);
    const found = await store.tokens.find(user.id);
    assert.deepEqual([found.user, found.expiresAt], [user, LATER]);
  });

  test('the count of code requests starts again after its hour', async () => {
    const { email } = someUser();
    const countAt = (now) => store.signInCodes.countRequest(email, { now, resetsAt: LATER });
    assert.deepEqual([await countAt(NOON), await countAt(NOON), await countAt(LATER)], [1, 2, 1]);
  });

  test('a code is taken once, and only by its own hash', async () => {
    const { email } = someUser();
    await store.signInCodes.countRequest(email, { now: NOON, resetsAt: LATER });
    await store.signInCodes.replace(email, { codeHash: 'right', salt: 'salt', expiresAt: LATER });
    const take = (hash) => store.signInCodes.take(email, hash);
    assert.deepEqual(
      [await take('wrong'), await take('right'), await take('right')],
      [false, true, false],
    );
  });

  test('an identity keeps its refresh token until it gets another', async () => {
    const user = await addUser();
    const identity = { provider: 'apple', subject: user.id, refreshToken: 'first' };
    await store.identities.put(user.id, identity);
    await store.identities.put(user.id, { ...identity, refreshToken: null });
    assert.deepEqual(
      [await store.identities.all(user.id), await store.identities.emailOf(identity)],
      [[identity], user.email],
    );
  });

  test('the balance is the sum of the entries, each counted once', async () => {
    const { id } = await addUser();
    for (const each of [entry(10, 'a'), entry(-3, 'b'), entry(10, 'a')]) {
      await store.ledger.add(id, each);
    }
    assert.deepEqual(
      [await store.ledger.balance(id), await store.ledger.all(id)],
      [7, [entry(10, 'a'), entry(-3, 'b')]],
    );
  });

  test("work under a user's lock runs one at a time", async () => {
    const { id } = await addUser();
    const addIfEmpty = (refId) =>
      store.withUserLock(
        id,
        async ({ ledger }) => (await ledger.balance(id)) === 0 && ledger.add(id, entry(1, refId)),
      );
    await Promise.all(['a', 'b', 'c'].map(addIfEmpty));
    assert.equal(await store.ledger.balance(id), 1);
  });

  test('an ended request is no longer in flight', async () => {
    const { id: userId } = await addUser();
    for (const requestId of ['ended', 'open']) {
      await store.aiRequests.add({ userId, requestId, reason: 'coach', cost: 1, createdAt: NOON });
    }
    await store.aiRequests.end(userId, 'ended', { state: 'answered', outcome: { text: 'Hi' } });
    assert.deepEqual(await store.aiRequests.inFlightBefore(LATER), [
      await store.aiRequests.find(userId, 'open'),
    ]);
  });

  test('only a newer record is written, and it moves to the end', async () => {
    const { id } = await addUser();
    const [first, second] = [mealOn(TODAY, 'First', 100), mealOn(TODAY, 'Second', 100)];
    const newer = { ...first, updatedAt: NOON };
    await store.records.putIfNewer(id, [first, second]);
    await store.records.putIfNewer(id, [newer, { ...second, name: 'Tied' }]);
    assert.deepEqual((await store.records.pageAfter(id, 0, PAGE)).records, [second, newer]);
  });

  test('a page ends at its size in bytes', async () => {
    const { id } = await addUser();
    await store.records.putIfNewer(id, workoutOn(TODAY, 'squat 100 for 5'));
    const { records, hasMore } = await store.records.pageAfter(id, 0, { ...PAGE, bytes: 1 });
    assert.deepEqual([records.length, hasMore], [1, true]);
  });

  test('messages are listed back from a given one, oldest first', async () => {
    const { id } = await addUser();
    const messages = ['a', 'b', 'c', 'd'].map(message);
    await store.coachMessages.add(id, messages);
    assert.deepEqual(
      await store.coachMessages.latest(id, { count: 2, before: messages[3].id }),
      messages.slice(1, 3),
    );
  });

  test("the coach's cache holds what was last put", async () => {
    const { id } = await addUser();
    await store.coachCache.put(id, { cursor: 1 });
    await store.coachCache.put(id, { cursor: 2 });
    assert.deepEqual(await store.coachCache.find(id), { cursor: 2 });
  });

  test('records are found by their days', async () => {
    const { id } = await addUser();
    const meals = [mealOn(TODAY, 'Wanted', 100), mealOn(daysAgo(1), 'Other', 100)];
    await store.records.putIfNewer(id, meals);
    assert.deepEqual(await store.records.onDays(id, [TODAY]), [meals[0]]);
  });
});
