// The real server, with a stand-in for each outside service that is not configured.
import cors from '@fastify/cors';
import { createAiClient } from '@platespeak/server/src/adapters/aiClient/index.js';
import { aiSettingsFrom } from '@platespeak/server/src/adapters/aiClient/settings.js';
import { createPlatformIdentity } from '@platespeak/server/src/adapters/identity/index.js';
import { createReceiptVerifier } from '@platespeak/server/src/adapters/receiptVerifier.js';
import { buildServer } from '@platespeak/server/src/buildServer.js';
import { openPostgresStore } from '@platespeak/server/src/postgres/store.js';
import { serve } from '@platespeak/server/src/serve.js';
import { createMemoryStore } from './memoryStore/index.js';
import { createReceiptSigner } from './receiptSigner.js';
import { scriptedAiClient } from './scriptedAi/index.js';
import { addTestLogin, TEST_LOGIN } from './testLogin.js';

const { DATABASE_URL, AI_BASE_URL, HOST, PORT } = process.env;
const port = Number(PORT || 3000);
const signer = createReceiptSigner();

const services = {
  store: DATABASE_URL ? await openPostgresStore(DATABASE_URL) : createMemoryStore(),
  aiClient: AI_BASE_URL ? createAiClient(aiSettingsFrom(process.env)) : scriptedAiClient,
  mailer: {
    sendSignInCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  },
  identity: createPlatformIdentity(),
  receipts: createReceiptVerifier(signer.publicKey),
  clock: { now: Date.now },
};
await addTestLogin(services);

const app = buildServer(services, { logger: { level: 'warn' } });
app.register(cors, { methods: ['GET', 'POST', 'DELETE'] });
app.post('/dev/receipts', { config: { public: true } }, async ({ body }) => ({
  receipt: await signer.sign(body),
}));

// Every interface, so that a phone on the same Wi-Fi can reach it.
await serve(app, services, { host: HOST || '0.0.0.0', port });

console.log(`Dev server: http://localhost:${port}
  Data:    ${DATABASE_URL ? 'PostgreSQL at DATABASE_URL' : 'an in-memory stand-in; it ends with this process. Set DATABASE_URL to keep it.'}
  AI:      ${AI_BASE_URL ? 'the model at AI_BASE_URL' : 'a scripted stand-in. Set AI_BASE_URL and AI_MODEL for a real model.'}
  Sign in: with any address, or ${TEST_LOGIN} for six months of history. The code is printed here.`);
