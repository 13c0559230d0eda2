// One user's data on this phone. Screens read the logbook: the cache, with the queue laid over it.
import { createLogbook } from '@platespeak/rules/logbook';
import { recordKey } from '@platespeak/rules/recordSchemas';
import { createActionQueue } from './actionQueue.js';
import { createLoading } from './loading.js';
import { createRecordCache } from './recordCache.js';
import { createSaving } from './saving.js';
import { createSyncing } from './syncing.js';
import { createSyncState } from './syncState.js';
import { createTurns } from './turns.js';
import { createUserValues } from './userValues.js';

const DAMAGED_ACTION = {
  record: null,
  reason: 'A change was damaged on this phone before it could be sent.',
};

export function createUserStore({ storage, userId, clock, exchange }) {
  const values = createUserValues(storage, userId);
  const queue = createActionQueue(values);
  const cache = createRecordCache(values);
  const syncState = createSyncState(values);
  const logbook = createLogbook();
  const inTurn = createTurns();
  const listeners = new Set();

  const parts = { values, queue, cache, syncState, logbook, clock, inTurn, index, show };
  const loading = createLoading(parts);
  let state = currentState();

  function currentState() {
    return {
      logbook,
      hasFullHistory: loading.hasFullHistory(),
      hasSynced: syncState.position().hasSynced && !cache.isDamaged(),
      unsentCount: queue.unsentCount(),
      rejected: [...syncState.rejections(), ...Array(queue.damagedCount()).fill(DAMAGED_ACTION)],
    };
  }

  /** Gives the logbook the version of each of these records that will stand after the next sync. */
  function index(records) {
    for (const record of records) {
      const key = recordKey(record);
      const cached = cache.get(key);
      const queued = queue.newest(key);
      const standing = !cached || queued?.updatedAt > cached.updatedAt ? queued : cached;
      if (standing) logbook.put([standing]);
      else logbook.forget(record);
    }
  }

  function show(records = []) {
    index(records);
    state = currentState();
    for (const listener of [...listeners]) listener();
  }

  return {
    load: loading.load,
    loadHistory: loading.loadHistory,
    ...createSaving({ ...parts, loading }),
    sync: createSyncing({ ...parts, loading, exchange }),

    unsentRecords: queue.unsentRecords,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async dismissRejected() {
      await syncState.dropRejections();
      await queue.dropDamaged();
      show();
    },

    /** Small values that stay on this phone. One that was never set reads as null. */
    deviceValues: {
      get: (name) => values.read(`device/${name}`),
      set: (name, value) => values.write(`device/${name}`, value),
    },

    /** Gives the function that closes it again. Two stores of one user must never both write. */
    open() {
      values.open();
      return () => {
        values.close();
      };
    },

    // Both let the saves already asked for finish first.
    wipe: () => inTurn(values.wipe),
    wipeUnlessUnsent: () =>
      inTurn(async () => {
        await loading.load();
        const { unsentCount, rejected } = currentState();
        await (unsentCount + rejected.length === 0 ? values.wipe() : values.close());
      }),
  };
}
