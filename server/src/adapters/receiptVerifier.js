import { fields } from '@platespeak/rules/fields';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';

export const RECEIPT_ALGORITHM = 'ES256';
export const RECEIPT_AUDIENCE = 'platespeak-credits';

const purchaseSchema = z.object({ transactionId: fields.id, packId: fields.id, userId: fields.id });

/** `verify` gives the purchase that a receipt proves, or null. With no key, none proves any. */
export function createReceiptVerifier(publicKey) {
  const checks = { algorithms: [RECEIPT_ALGORITHM], audience: RECEIPT_AUDIENCE };
  return {
    async verify(receipt) {
      if (!publicKey) return null;
      try {
        const { payload } = await jwtVerify(receipt, publicKey, checks);
        return purchaseSchema.safeParse(payload).data ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
