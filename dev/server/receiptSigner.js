import { generateKeyPairSync } from 'node:crypto';
import {
  RECEIPT_ALGORITHM,
  RECEIPT_AUDIENCE,
} from '@platespeak/server/src/adapters/receiptVerifier.js';
import { SignJWT } from 'jose';

/** Stands in for a billing vendor: signs any purchase, with a key that ends with the process. */
export function createReceiptSigner() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    publicKey,
    sign: (purchase) =>
      new SignJWT({ ...purchase })
        .setProtectedHeader({ alg: RECEIPT_ALGORITHM })
        .setAudience(RECEIPT_AUDIENCE)
        .sign(privateKey),
  };
}
