import { request } from '@platespeak/app/src/api/request.js';
import { CREDIT_PACKS } from '@platespeak/rules/credits';

const PRICES = { 'credits-50': '$2.99', 'credits-150': '$6.99', 'credits-500': '$17.99' };

/** `nextOutcome()` gives 'approve', 'cancel' or 'fail'. `sign(purchase)` gives a receipt. */
export function createFakeBilling({ nextOutcome, sign, newId }) {
  const purchases = [];
  return {
    listPacks: async () => CREDIT_PACKS.map((pack) => ({ ...pack, price: PRICES[pack.id] })),

    async purchase(packId, userId) {
      const outcome = await nextOutcome();
      if (outcome === 'fail') throw new Error('The payment was declined.');
      if (outcome !== 'approve') return null;
      const receipt = await sign({ transactionId: newId(), packId, userId });
      purchases.push({ userId, receipt });
      return receipt;
    },

    restore: async (userId) =>
      purchases.filter((each) => each.userId === userId).map(({ receipt }) => receipt),
  };
}

/** Has the dev server sign a purchase with its throwaway key. */
export function signAt(serverUrl) {
  return async (body) =>
    (await request(fetch, { method: 'POST', url: `${serverUrl}/dev/receipts`, body })).receipt;
}
