import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sampleHistory } from '../../dev/sampleHistory/index.js';
import { mealOn, nextId, TODAY } from '../support/records.js';
import { seeded } from '../support/seeded.js';
import { serverForTests, spoken } from './serverForTests.js';

const server = await serverForTests();
const account = await server.signIn();
await server.setBalance(account.user.id, 100_000);

const routes = server.routes.filter(({ schema }) => schema?.body).map(({ url }) => url);

const post = (url, payload) =>
  server.inject({
    method: 'POST',
    url,
    payload,
    headers: { ...account.headers, 'content-type': 'application/json' },
  });

const FIELDS =
  'email code provider idToken receipt cursor changes requestId transcript photo audio'.split(' ');
const everyFieldAs = (value) =>
  JSON.stringify(Object.fromEntries(FIELDS.map((name) => [name, value])));
const DEEP = `${'['.repeat(5000)}${']'.repeat(5000)}`;

const BODIES = {
  'no body': '',
  'broken JSON': '{"email": ',
  null: 'null',
  'a prototype key': '{"__proto__": {"admin": true}}',
  'deep nesting': DEEP,
  'an oversized body': everyFieldAs('x'.repeat(1024 * 1024)),
  NUL: everyFieldAs('a\0b'),
  'half an emoji': everyFieldAs('a\ud83d'),
};

for (const [name, payload] of Object.entries(BODIES)) {
  test(`${name} gets a 4xx with a message on every route`, async () => {
    for (const url of routes) {
      const response = await post(url, payload);
      assert.match(`${url} ${response.statusCode} ${response.json().message}`, /^\S+ 4\d\d \w+/);
    }
  });
}

test('unstorable text in an otherwise good message is refused before any charge', async () => {
  const { status } = await account.call('POST /v1/ai/coach', spoken('How am I\0 doing?'));
  assert.deepEqual([status, server.aiClient.calls], [400, []]);
});

test('a bad query gets a 400', async () => {
  assert.equal((await account.call('GET /v1/coach/messages?before=%00')).status, 400);
});

test('bad changes are rejected, and the good one behind them is stored', async () => {
  const good = mealOn(TODAY, "Robert'); DROP TABLE records; 🍲", 400);
  const bad = [
    null,
    { ...good, name: 'a\0b' },
    { ...good, name: 'a\ud83d' },
    { ...good, localDay: '2026-02-30' },
    { ...good, items: Array(100_000).fill(0) },
  ];
  const response = await post(
    '/v1/sync',
    `{"cursor": 0, "changes": [${DEEP}, ${JSON.stringify([...bad, good]).slice(1)}}`,
  );
  assert.deepEqual([response.json().rejected.length, response.json().records], [6, [good]]);
});

test('no random body gives a 500', async () => {
  const bodies = fc.dictionary(
    fc.constantFrom(...FIELDS, 'lastSet', 'knownItems', 'today'),
    fc.jsonValue({ maxDepth: 2 }),
    { maxKeys: 3 },
  );
  const property = fc.asyncProperty(fc.constantFrom(...routes), bodies, async (url, body) => {
    assert.ok(
      (await post(url, { ...spoken('two eggs'), cursor: 0, changes: [], ...body })).statusCode <
        500,
    );
  });
  await fc.assert(property, seeded(300));
});

test('no random field in a record gives a 500', async () => {
  const records = sampleHistory({ today: TODAY, days: 2 });
  const property = fc.asyncProperty(
    fc.constantFrom(...records),
    fc.nat(),
    fc.jsonValue({ maxDepth: 1 }),
    async (valid, pick, value) => {
      const names = Object.keys(valid);
      const changes = [{ ...valid, id: nextId(), [names[pick % names.length]]: value }];
      assert.equal((await post('/v1/sync', { cursor: 1e9, changes })).statusCode, 200);
    },
  );
  await fc.assert(property, seeded(300));
});
