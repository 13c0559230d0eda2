import { CREDIT_PACKS } from '@platespeak/rules/credits';

async function refuse() {
  throw new Error('Purchases are not open yet.');
}

/** No billing vendor has been chosen. docs/billing.md says what its adapter must do. */
export const billing = {
  listPacks: async () => CREDIT_PACKS.map((pack) => ({ ...pack, price: 'Not on sale yet' })),
  purchase: refuse,
  restore: refuse,
};
