import { plural } from '@platespeak/rules/setText';
import { useBalance } from '#src/features/credits/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { askToConfirm } from '#src/shared/utils/dialogs.js';
import { showError } from '#src/shared/utils/toasts.js';

/** Signing out and deleting the account, each with the question that it needs. */
export function useAccountExits() {
  const { store, signOut, deleteAccount } = useAccount();
  const { balance } = useBalance();

  function confirmSignOut() {
    const { unsentCount } = store.getState();
    if (unsentCount === 0) return true;
    return askToConfirm({
      title: 'Some changes have not synced',
      message: `${plural(unsentCount, 'change')} will stay only on this phone until you sign in here again.`,
      confirmLabel: 'Sign out anyway',
      destructive: true,
    });
  }

  function confirmDeletion() {
    const credits = balance === null ? 'credits' : plural(balance, 'credit');
    return askToConfirm({
      title: 'Delete your account?',
      message: `Your workouts, meals, templates, goals, coach messages and ${credits} are deleted from our server and this phone. This cannot be undone.`,
      confirmLabel: 'Delete everything',
      destructive: true,
    });
  }

  return {
    signOut: async () => (await confirmSignOut()) && signOut().catch(showError),
    deleteAccount: async () => (await confirmDeletion()) && deleteAccount().catch(showError),
  };
}
