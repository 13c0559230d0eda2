import { createAiClient } from './src/adapters/aiClient/index.js';
import { createPlatformIdentity } from './src/adapters/identity/index.js';
import { createReceiptVerifier } from './src/adapters/receiptVerifier.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { buildServer } from './src/buildServer.js';
import { openPostgresStore } from './src/postgres/store.js';
import { serve } from './src/serve.js';
import { settingsFrom } from './src/settings.js';

try {
  const settings = settingsFrom(process.env);
  const services = {
    store: await openPostgresStore(settings.databaseUrl),
    aiClient: createAiClient(settings.ai),
    mailer: createSmtpMailer(settings.smtp),
    identity: createPlatformIdentity(settings.platforms),
    receipts: createReceiptVerifier(settings.receiptKey),
    clock: { now: Date.now },
  };
  const app = buildServer(services, { logger: true, trustProxy: settings.trustProxy });
  await serve(app, services, settings.address);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
