import { SYNC_BATCH_LIMIT } from '@platespeak/rules/recordSchemas';
import { z } from 'zod';
import { exchangeChanges } from './exchangeChanges.js';

const SYNC_BODY_LIMIT = 8 * 1024 * 1024;

const syncBody = z.object({
  cursor: z.int('The cursor must be a whole number').min(0, 'The cursor cannot be negative'),
  changes: z
    .array(z.unknown(), 'The changes must be a list')
    .max(SYNC_BATCH_LIMIT, `One call can carry up to ${SYNC_BATCH_LIMIT} changes`),
});

export async function syncRoutes(app, services) {
  const options = { bodyLimit: SYNC_BODY_LIMIT, schema: { body: syncBody } };
  app.post('/v1/sync', options, async ({ user, syncEpoch, body }) => ({
    ...(await exchangeChanges(services, user.id, body)),
    epoch: syncEpoch,
  }));
}
