import { toTimestamp } from '@platespeak/rules/days';
import { useMemo } from 'react';
import { useAccount } from '../state/account.js';
import { useServices } from '../state/services.js';
import { showError, showUndo } from '../utils/toasts.js';

/** Both verbs resolve to the saved records, or tell the user why not and resolve to null. */
export function useSave() {
  const { store } = useAccount();
  const { clock } = useServices();

  return useMemo(() => {
    async function save(records, options) {
      try {
        return await store.save(records, options);
      } catch (error) {
        showError(error);
        return null;
      }
    }

    function setDeletedAt(records, deletedAt) {
      return save((logbook) =>
        records.map(({ type, id }) => ({ ...logbook.get(type, id), deletedAt })),
      );
    }

    async function deleteWithUndo(records, message) {
      const deleted = await setDeletedAt(records, toTimestamp(clock.now()));
      if (deleted) showUndo(message, () => setDeletedAt(records, null));
      return deleted;
    }

    return { save, deleteWithUndo };
  }, [store, clock]);
}
