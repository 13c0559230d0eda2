import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { promisify } from 'node:util';
import { createReceiptSigner } from '../../dev/server/receiptSigner.js';
import { createReceiptVerifier } from '../../server/src/adapters/receiptVerifier.js';
import { runUpkeep } from '../../server/src/serve.js';
import { CANNED_ANSWERS } from '../support/fakeAiClient.js';
import { serverForTests, spoken } from './serverForTests.js';

const server = await serverForTests();

let account;
beforeEach(async () => {
  account = await server.signIn();
});

const balance = async () => (await account.call('GET /v1/credits')).body.balance;
const logMeal = (body = spoken('two eggs')) => account.call('POST /v1/ai/meal', body);
const redeem = (receipt) => account.call('POST /v1/credits/receipts', { receipt });
const purchase = (more) => ({
  transactionId: randomUUID(),
  packId: 'credits-50',
  userId: account.user.id,
  ...more,
});

/** Starts a call, and gives it once it is waiting for the AI. */
function callInFlight(body) {
  return new Promise((resolve) => {
    const answer = logMeal(body);
    server.aiClient.answerWith(
      'estimateMeal',
      () =>
        new Promise((reply) =>
          resolve({ answer, letFinish: () => reply(CANNED_ANSWERS.estimateMeal) }),
        ),
    );
  });
}

test('the gift of 10 is given once', async () => {
  await server.signIn(account.user.email);
  assert.equal(await balance(), 10);
});

test('the credit is taken before the AI answers', async () => {
  const { answer, letFinish } = await callInFlight();
  assert.equal(await balance(), 9);
  letFinish();
  await answer;
});

test('too low a balance gives 402, and the AI is not called', async () => {
  await server.setBalance(account.user.id, 0);
  assert.deepEqual([(await logMeal()).status, server.aiClient.calls], [402, []]);
});

test('50 racing calls on a balance of 10 buy exactly 10', async () => {
  const answers = await Promise.all(Array.from({ length: 50 }, () => logMeal()));
  const bought = answers.filter(({ status }) => status === 200);
  assert.deepEqual([bought.length, server.aiClient.calls.length, await balance()], [10, 10, 0]);
});

test('a repeated request gets the stored answer, with no charge and no AI call', async () => {
  const body = spoken('two eggs');
  assert.deepEqual(await logMeal(body), await logMeal(body));
  assert.deepEqual([await balance(), server.aiClient.calls.length], [9, 1]);
});

test('a repeat of a request in flight gets 409', async () => {
  const body = spoken('two eggs');
  const { answer, letFinish } = await callInFlight(body);
  assert.equal((await logMeal(body)).status, 409);
  letFinish();
  await answer;
});

test('a failed request is refunded once, however often it is repeated', async () => {
  server.aiClient.failWith();
  const body = spoken('two eggs');
  assert.deepEqual(await logMeal(body), await logMeal(body));
  const ledger = await server.store.ledger.all(account.user.id);
  assert.deepEqual(
    ledger.map(({ reason }) => reason),
    ['signupGift', 'voiceMeal', 'refund'],
  );
});

test('a request left in flight is refunded, and its late answer changes nothing', async () => {
  const { answer, letFinish } = await callInFlight();
  server.clock.offset = 30_000;
  await runUpkeep(server);
  letFinish();
  assert.deepEqual([(await answer).status, await balance()], [502, 10]);
});

test('the backend decides how many credits a pack holds', async () => {
  await redeem(await server.signReceipt(purchase({ credits: 9999 })));
  assert.equal(await balance(), 60);
});

test('a replayed receipt adds nothing', async () => {
  const receipt = await server.signReceipt(purchase());
  await Promise.all([redeem(receipt), redeem(receipt)]);
  assert.equal(await balance(), 60);
});

test('a forged receipt adds nothing', async () => {
  await redeem(await createReceiptSigner().sign(purchase()));
  assert.equal(await balance(), 10);
});

test("another user's receipt adds nothing", async () => {
  await redeem(await server.signReceipt(purchase({ userId: randomUUID() })));
  assert.equal(await balance(), 10);
});

test('with no key configured, no receipt is accepted', async () => {
  assert.equal(
    await createReceiptVerifier(null).verify(await server.signReceipt(purchase())),
    null,
  );
});

test('the operator can grant credits to an address', async () => {
  const env = { DATABASE_URL: server.database.url };
  await promisify(execFile)(
    process.execPath,
    ['server/grantCredits.js', account.user.email.toUpperCase(), '25'],
    { env },
  );
  assert.equal(await balance(), 35);
});

test('an AI call that never answers is given up at 17 seconds, and refunded', async (t) => {
  const timers = t.mock.method(globalThis, 'setTimeout');
  const { answer } = await callInFlight();
  const [onDeadline] = timers.mock.calls.find((call) => call.arguments[1] === 17_000).arguments;
  onDeadline();
  assert.deepEqual([(await answer).status, await balance()], [502, 10]);
});
