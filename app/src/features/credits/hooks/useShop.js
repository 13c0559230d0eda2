import { plural } from '@platespeak/rules/setText';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount, useServices } from '#src/shared/state/index.js';
import { useBalance } from './useBalance.js';

/** Buying and restoring. Each resolves to a sentence for the user, or to null after a cancel. */
export function useShop() {
  const { billing } = useServices();
  const { api, user } = useAccount();
  const { reload } = useBalance();
  const packs = useQuery({
    queryKey: ['packs'],
    queryFn: billing.listPacks,
    networkMode: 'always',
  });

  async function redeem(receipts) {
    let added = 0;
    for (const receipt of receipts) added += (await api.redeemReceipt(receipt)).added;
    await reload();
    return added > 0
      ? `${plural(added, 'credit')} added`
      : 'Every purchase is already in your balance';
  }

  async function buy(packId) {
    const receipt = await billing.purchase(packId, user.id);
    if (!receipt) return null;
    return redeem([receipt]).catch((cause) => {
      throw new Error('Your credits have not been added yet. Tap Restore purchases to get them.', {
        cause,
      });
    });
  }

  const order = useMutation({ mutationFn: (action) => action() });

  return {
    packs: packs.data ?? [],
    isBusy: order.isPending,
    outcome: order.data,
    error: order.error ?? packs.error,
    buy: (packId) => order.mutate(() => buy(packId)),
    restore: () => order.mutate(async () => redeem(await billing.restore(user.id))),
  };
}
