import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@platespeak/rules/days';
import { createReceiptSigner } from '../../dev/server/receiptSigner.js';
import { createPlatformIdentity } from '../../server/src/adapters/identity/index.js';
import { createReceiptVerifier } from '../../server/src/adapters/receiptVerifier.js';
import { buildServer } from '../../server/src/buildServer.js';
import { openPostgresStore } from '../../server/src/postgres/store.js';
import { startSession } from '../../server/src/features/accounts/sessions.js';
import { createFakeAiClient } from './fakeAiClient.js';
import { createTestDatabase } from './testDatabase.js';

/**
 * The real server, listening, on a database of its own.
 * `overrides` replaces any of buildServer's services, and `overrides.options` its options.
 */
export async function startTestServer({ options, ...overrides } = {}) {
  const database = await createTestDatabase();

  const codes = new Map();
  const signer = createReceiptSigner();
  const store = await openPostgresStore(database.url);
  const services = {
    store,
    aiClient: createFakeAiClient(),
    mailer: { sendSignInCode: async ({ email, code }) => codes.set(email, code) },
    identity: createPlatformIdentity(),
    receipts: createReceiptVerifier(signer.publicKey),
    clock: { now: Date.now },
    ...overrides,
  };

  const app = buildServer(services, { signInCallsPerIp: 100_000, ...options });
  const routes = [];
  app.addHook('onRoute', (route) => routes.push(route));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...services,
    url,
    routes,
    database,
    inject: (request) => app.inject(request),
    lastCodeFor: (email) => codes.get(email),
    signReceipt: signer.sign,
    balanceOf: store.ledger.balance,

    /** `call('POST /v1/sync', body)` gives `{ status, body }`. An account has its own `call`. */
    call: callerOf(app, {}),

    async signIn(email = `${randomUUID()}@example.com`) {
      const { token, user } = await startSession(services, email);
      const headers = { authorization: `Bearer ${token}` };
      return { token, user, headers, call: callerOf(app, headers) };
    },

    setBalance: (userId, balance) =>
      store.withUserLock(userId, async ({ ledger }) => {
        const delta = balance - (await ledger.balance(userId));
        if (delta === 0) return;
        const createdAt = toTimestamp(services.clock.now());
        await ledger.add(userId, { delta, reason: 'grant', refId: randomUUID(), createdAt });
      }),

    async close() {
      app.server.closeAllConnections();
      await app.close();
      await store.close();
      await database.drop();
    },
  };
}

function callerOf(app, headers) {
  return async (route, payload) => {
    const [method, url] = route.split(' ');
    const response = await app.inject({ method, url, headers, payload });
    return { status: response.statusCode, body: response.json() };
  };
}
