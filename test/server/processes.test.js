import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import * as fc from 'fast-check';
import { launch } from '../../dev/previewDriver.js';
import { runUpkeep } from '../../server/src/serve.js';
import { CANNED_ANSWERS } from '../support/fakeAiClient.js';
import { completionOf, startLoopback, startMailServer } from '../support/loopback.js';
import { seeded } from '../support/seeded.js';
import { startShippedServer } from '../support/shippedServer.js';
import { startTestServer } from '../support/testServer.js';
import { spoken } from './serverForTests.js';

const mail = await startMailServer();
const provider = await startLoopback(() => delay(100, completionOf(CANNED_ANSWERS.estimateMeal)));
// The processes share this server's database, and it signs accounts in for them.
const server = await startTestServer();
after(() => Promise.all([mail.close(), provider.close(), server.close()]));

const settings = {
  DATABASE_URL: server.database.url,
  SMTP_URL: mail.url,
  AI_BASE_URL: provider.url,
  PGAPPNAME: 'shipped',
};

async function untilAiIsAsked(count) {
  const asked = provider.requests.length;
  for (let waited = 0; provider.requests.length < asked + count && waited < 2000; waited += 1) {
    await delay(5);
  }
}

function cutConnections() {
  return server.database.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'shipped'",
  );
}

test('a missing setting stops the server with one sentence', async () => {
  const running = launch(process.execPath, ['server/main.js'], {
    DATABASE_URL: server.database.url,
  });
  const [exitCode] = await running.exited;
  assert.equal(exitCode, 1);
  assert.match(running.output(), /^Set SMTP_URL to .*\.\n$/);
});

test('the shipped server signs a new user in by e-mail', async (t) => {
  const shipped = await startShippedServer(settings);
  t.after(() => shipped.stop());
  await shipped.call('POST /v1/auth/code', null, { email: 'sam@example.com' });
  const { body } = await shipped.call('POST /v1/auth/verify', null, {
    email: 'sam@example.com',
    code: mail.lastCode(),
  });
  assert.deepEqual((await shipped.call('GET /v1/credits', body.token)).body, { balance: 10 });
});

test('SIGTERM finishes the calls in flight', async () => {
  const shipped = await startShippedServer(settings);
  const answer = shipped.call(
    'POST /v1/ai/meal',
    (await server.signIn()).token,
    spoken('two eggs'),
  );
  await untilAiIsAsked(1);
  await shipped.stop();
  assert.deepEqual([(await answer).status, await shipped.exited], [200, [0, null]]);
});

test('through a kill and cut connections, every debit ends in one answer or one refund', async (t) => {
  const survivor = await startShippedServer(settings);
  t.after(() => survivor.stop());

  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 9 }),
    fc.nat(150),
    async (killAfter, cutAfterMs) => {
      const doomed = await startShippedServer(settings);
      const { token, user } = await server.signIn();
      const calls = Promise.allSettled(
        Array.from({ length: 24 }, (_, index) =>
          [doomed, survivor][index % 2].call('POST /v1/ai/meal', token, spoken('two eggs')),
        ),
      );
      await untilAiIsAsked(killAfter);
      await doomed.stop('SIGKILL');
      await delay(cutAfterMs).then(cutConnections);
      const delivered = (await calls).filter(({ value }) => value?.status === 200).length;
      await runUpkeep({ store: server.store, clock: { now: () => Date.now() + 30_000 } });

      const requests = await server.database.query(
        `SELECT state, array_agg(delta ORDER BY id) AS deltas FROM credit_ledger AS entry
       LEFT JOIN ai_requests ON request_id = ref_id
       WHERE entry.user_id = $1 AND entry.reason <> 'signupGift' GROUP BY ref_id, state`,
        [user.id],
      );
      for (const { state, deltas } of requests) {
        assert.deepEqual(deltas, { answered: [-1], refunded: [-1, 1] }[state]);
      }
      const answered = requests.filter(({ state }) => state === 'answered').length;
      assert.ok(delivered <= answered && answered <= 10);
      assert.deepEqual((await survivor.call('GET /v1/credits', token)).body, {
        balance: 10 - answered,
      });
    },
  );
  await fc.assert(property, { ...seeded(3), endOnFailure: true });
});
