import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SignJWT } from 'jose';
import { createPlatformIdentity } from '../../server/src/adapters/identity/index.js';
import { startLoopback } from '../support/loopback.js';
import { serverForTests } from './serverForTests.js';

const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const keys = newKeys();
const provider = await startLoopback(() => ({
  body: { keys: [keys.publicKey.export({ format: 'jwk' })], refresh_token: 'refresh-me' },
}));
after(provider.close);

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const server = await serverForTests({
  identity: createPlatformIdentity({
    apple: { audience: 'our-app', teamId: 'TEAM', keyId: 'KEY', privateKey, baseUrl: provider.url },
    google: { audience: 'our-app', keysUrl: provider.url },
  }),
});

const CLAIMS = {
  apple: {
    iss: 'https://appleid.apple.com',
    email_verified: 'true',
    nonce: createHash('sha256').update('once').digest('hex'),
  },
  google: { iss: 'accounts.google.com', email_verified: true },
};

async function credentialOf(name, claims, key = keys.privateKey) {
  const usual = {
    aud: 'our-app',
    sub: randomUUID(),
    email: `${randomUUID()}@gmail.com`,
    exp: Date.now() / 1000 + 600,
  };
  const idToken = await new SignJWT({ ...usual, ...CLAIMS[name], ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);
  return { provider: name, idToken, nonce: 'once', authorizationCode: 'code' };
}

const signInWith = async (...token) =>
  server.call('POST /v1/auth/platform', await credentialOf(...token));

const FLAWS = {
  'another audience': { aud: 'their-app' },
  'another issuer': { iss: 'https://example.com' },
  'a past expiry': { exp: 1 },
  'no expiry': { exp: undefined },
  'an unverified e-mail': { email_verified: false },
};

for (const name of ['apple', 'google']) {
  test(`${name} joins the account whose address it vouches for`, async () => {
    const { user } = await server.signIn(`${name}@gmail.com`);
    assert.equal((await signInWith(name, { email: user.email })).body.user.id, user.id);
  });

  for (const [flaw, claims] of Object.entries(FLAWS)) {
    test(`${name}'s token with ${flaw} fails`, async () => {
      assert.equal((await signInWith(name, claims)).status, 400);
    });
  }

  test(`${name}'s token under another key fails`, async () => {
    assert.equal((await signInWith(name, {}, newKeys().privateKey)).status, 400);
  });
}

test("Apple's token with another nonce fails", async () => {
  assert.equal((await signInWith('apple', { nonce: 'other' })).status, 400);
});

test('Google does not vouch for an address at another provider', async () => {
  assert.equal((await signInWith('google', { email: 'sam@example.com' })).status, 400);
});

test('an identity keeps its account when its address changes', async () => {
  const first = await signInWith('google', { sub: 'same-person' });
  assert.equal(
    (await signInWith('google', { sub: 'same-person' })).body.user.id,
    first.body.user.id,
  );
});

test('a provider with no audience is off', async () => {
  const identity = createPlatformIdentity({ google: { keysUrl: provider.url } });
  assert.deepEqual(
    [identity.providers, await identity.verify(await credentialOf('google'))],
    [[], null],
  );
});

test("deleting the account revokes Apple's refresh token", async () => {
  const { body } = await signInWith('apple');
  await server.inject({
    method: 'DELETE',
    url: '/v1/account',
    headers: { authorization: `Bearer ${body.token}` },
  });
  const { url, body: form } = provider.requests.at(-1);
  assert.deepEqual([url, new URLSearchParams(form).get('token')], ['/auth/revoke', 'refresh-me']);
});
