import { z } from 'zod';
import { redeemReceipt } from './addCredits.js';

const receiptBody = z.object({ receipt: z.string('A receipt must be text') });

export async function creditRoutes(app, services) {
  app.get('/v1/credits', async ({ user }) => ({
    balance: await services.store.ledger.balance(user.id),
  }));

  app.post('/v1/credits/receipts', { schema: { body: receiptBody } }, ({ user, body }) =>
    redeemReceipt(services, user.id, body.receipt),
  );
}
