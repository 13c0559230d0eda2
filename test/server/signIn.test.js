import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSmtpMailer } from '../../server/src/adapters/smtpMailer.js';
import { startMailServer } from '../support/loopback.js';
import { startTestServer } from '../support/testServer.js';
import { serverForTests } from './serverForTests.js';

const server = await serverForTests();

const ask = (email) => server.call('POST /v1/auth/code', { email });
const verify = (email, code) => server.call('POST /v1/auth/verify', { email, code });

async function codeSent() {
  const email = `${randomUUID()}@example.com`;
  await ask(email);
  const code = server.lastCodeFor(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('a code that came over SMTP signs in', async (t) => {
  const mail = await startMailServer();
  const mailing = await startTestServer({
    mailer: createSmtpMailer({ url: mail.url, from: 'codes@example.com' }),
  });
  t.after(() => Promise.all([mail.close(), mailing.close()]));

  await mailing.call('POST /v1/auth/code', { email: ' Sam@Example.com ' });
  const { body } = await mailing.call('POST /v1/auth/verify', {
    email: 'sam@example.com',
    code: mail.lastCode(),
  });

  assert.deepEqual([mail.inbox[0].to, body.user.email], [['sam@example.com'], 'sam@example.com']);
});

test('a mail server that is down gives a clear error', async (t) => {
  t.mock.method(server.mailer, 'sendSignInCode', () => Promise.reject(new Error('Refused')));
  assert.match((await ask('sam@example.com')).body.message, /could not be sent/);
});

test('a code works once', async () => {
  const { email, code } = await codeSent();
  const answers = await Promise.all([verify(email, code), verify(email, code)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await codeSent();
  server.clock.offset = 10 * 60_000;
  assert.equal((await verify(email, code)).status, 400);
});

test('five wrong guesses use a code up', async () => {
  const { email, code, wrongCode } = await codeSent();
  for (let guess = 0; guess < 5; guess += 1) await verify(email, wrongCode);
  assert.equal((await verify(email, code)).status, 400);
});

test('a code is stored only as a hash', async () => {
  const { email, code } = await codeSent();
  const [row] = await server.database.query('SELECT * FROM sign_in_codes WHERE email = $1', [
    email,
  ]);
  assert.ok(!Object.values(row).includes(code));
});

test('a token is stored only as a hash', async () => {
  const { token } = await server.signIn();
  assert.ok(!JSON.stringify(await server.database.query('SELECT * FROM tokens')).includes(token));
});

test('an address gets five codes an hour', async () => {
  const { email } = await codeSent();
  for (let request = 1; request < 5; request += 1) assert.equal((await ask(email)).status, 200);
  assert.equal((await ask(email)).status, 429);
});

test('one IP address cannot ask for codes without end', async (t) => {
  const strict = await startTestServer({ options: { signInCallsPerIp: 1 } });
  t.after(strict.close);
  await strict.call('POST /v1/auth/code', { email: 'a@example.com' });
  assert.equal((await strict.call('POST /v1/auth/code', { email: 'b@example.com' })).status, 429);
});

test('the answer does not tell whether an account exists', async () => {
  const { user } = await server.signIn();
  assert.deepEqual(await ask(user.email), await ask('nobody@example.com'));
});

test('a token ends on sign-out', async () => {
  const account = await server.signIn();
  await account.call('POST /v1/auth/sign-out');
  assert.equal((await account.call('GET /v1/credits')).status, 401);
});

test('a token ends after 180 days without use', async () => {
  const account = await server.signIn();
  server.clock.offset = 180 * 86_400_000;
  assert.equal((await account.call('GET /v1/credits')).status, 401);
});
