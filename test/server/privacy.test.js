import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { mealOn, NOW, TODAY } from '../support/records.js';
import { serverForTests, spoken, sync } from './serverForTests.js';

const logs = [];
const server = await serverForTests({
  options: { logger: { stream: { write: (line) => logs.push(line) } } },
});

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /v1/auth/providers',
  'POST /v1/auth/code',
  'POST /v1/auth/platform',
  'POST /v1/auth/verify',
];

/** An account with a row in every table. */
async function busyAccount() {
  const account = await server.signIn();
  const meal = mealOn(TODAY, 'Secret stew', 400);
  await sync(account, [meal]);
  await account.call('POST /v1/ai/coach', { requestId: 'first', transcript: 'Secret question' });
  await server.call('POST /v1/auth/code', { email: account.user.email });
  await server.store.identities.put(account.user.id, {
    provider: 'google',
    subject: randomUUID(),
    refreshToken: null,
  });
  return { ...account, meal };
}

async function tablesHolding({ id, email }) {
  const tables = await server.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const holding = {};
  for (const { tablename } of tables) {
    const rows = JSON.stringify(await server.database.query(`SELECT * FROM ${tablename}`));
    holding[tablename] = rows.includes(id) || rows.includes(email);
  }
  return holding;
}

test('every route needs sign-in, unless it is meant to be public', async () => {
  const open = [];
  for (const { method, url } of server.routes.filter((route) => route.method !== 'HEAD')) {
    if ((await server.call(`${method} ${url}`)).status !== 401) open.push(`${method} ${url}`);
  }
  assert.deepEqual(open.sort(), PUBLIC_ROUTES);
});

test("one user cannot read another's rows", async () => {
  await busyAccount();
  const other = await server.signIn();
  const answers = [
    await sync(other, []),
    await other.call('GET /v1/coach/messages'),
    await other.call('POST /v1/ai/coach', { requestId: 'first', transcript: 'Hello there' }),
    await other.call('GET /v1/account/export'),
  ];
  assert.doesNotMatch(JSON.stringify([answers, server.aiClient.calls.at(-1)]), /Secret/);
});

test("one user cannot change another's rows", async () => {
  const owner = await busyAccount();
  await sync(await server.signIn(), [
    { ...owner.meal, userId: owner.user.id, updatedAt: NOW, deletedAt: NOW },
  ]);
  assert.deepEqual((await sync(owner, [])).records, [owner.meal]);
});

test('deleting an account clears it from every table', async () => {
  const account = await busyAccount();
  const before = await tablesHolding(account.user);
  await account.call('DELETE /v1/account');
  const left = await tablesHolding(account.user);
  for (const table of Object.keys(before)) {
    assert.deepEqual([table, before[table], left[table]], [table, true, false]);
  }
});

test('another phone cannot bring a deleted account back', async () => {
  const account = await busyAccount();
  const otherPhone = await server.signIn(account.user.email);
  await account.call('DELETE /v1/account');
  assert.equal(
    (await otherPhone.call('POST /v1/sync', { cursor: 0, changes: [account.meal] })).status,
    401,
  );
});

test('the export holds the records, the ledger and the conversation', async () => {
  const account = await busyAccount();
  const { body } = await account.call('GET /v1/account/export');
  assert.deepEqual(
    [body.version, body.records, body.creditLedger.length, body.coachMessages.length],
    [1, [account.meal], 2, 2],
  );
});

test('the log holds no token, address or user content', async () => {
  const account = await busyAccount();
  server.aiClient.failWith(new Error('Cannot read "Secret stew"'));
  await account.call('POST /v1/ai/meal', spoken('Secret stew'));
  const log = logs.join('');
  assert.match(log, /ai_failed/);
  assert.deepEqual(
    [account.token, account.user.email, 'Secret'].filter((secret) => log.includes(secret)),
    [],
  );
});
