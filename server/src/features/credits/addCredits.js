import { CREDIT_PACKS, SIGNUP_GIFT } from '@platespeak/rules/credits';
import { toTimestamp } from '@platespeak/rules/days';
import { ApiError } from '../../ApiError.js';

/** Adds nothing when the account already has an entry with this reason and `refId`. */
export function addCredits({ store, clock }, { userId, credits, reason, refId }) {
  return store.withUserLock(userId, async ({ ledger }) => {
    const createdAt = toTimestamp(clock.now());
    const isNew = await ledger.add(userId, { delta: credits, reason, refId, createdAt });
    return { balance: await ledger.balance(userId), added: isNew ? credits : 0 };
  });
}

export function giveSignupGift(services, userId) {
  return addCredits(services, {
    userId,
    credits: SIGNUP_GIFT,
    reason: 'signupGift',
    refId: userId,
  });
}

export async function redeemReceipt(services, userId, receipt) {
  const purchase = await services.receipts.verify(receipt);
  const pack = CREDIT_PACKS.find(({ id }) => id === purchase?.packId);
  if (!pack || purchase.userId !== userId) {
    throw new ApiError('invalid_request', { message: 'That purchase could not be verified.' });
  }
  const refId = purchase.transactionId;
  return addCredits(services, { userId, credits: pack.credits, reason: 'purchase', refId });
}
