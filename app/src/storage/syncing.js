// Each answer is stored in one order: the cache, then the queue, then the cursor. If the app dies
// between any two writes, the next sync sends or pulls something again, which does no harm.
import { toTimestamp } from '@platespeak/rules/days';
import { batchFrom } from './batches.js';
import { oneRunAtATime } from './turns.js';

export function createSyncing({ values, queue, cache, syncState, loading, clock, exchange, show }) {
  async function send(changes) {
    try {
      return await exchange({ cursor: syncState.position().cursor, changes });
    } catch (error) {
      await queue.noteFailedAttempt(changes);
      throw error;
    }
  }

  async function store(changes, { records, rejected }) {
    const rejectedIndexes = new Set(rejected.map(({ index }) => index));
    const taken = changes.filter((change, index) => !rejectedIndexes.has(index));
    // The server's records come last, so that they win a tie.
    await cache.write([...taken, ...records]);
    for (const { index, reason } of rejected) {
      await syncState.keepRejection({ record: changes[index], reason });
    }
    await queue.drop(changes);
  }

  function wasRestoredFromBackup(answer) {
    const { epoch } = syncState.position();
    return epoch !== null && epoch !== answer.epoch;
  }

  /** The cache may now be the only copy of what was logged after the backup. */
  async function queueEverythingAgain() {
    const records = cache.records();
    for (let queued = 0; queued < records.length;) {
      const payload = batchFrom(records, queued).map((record) => ({ ...record }));
      await queue.add({ kind: 'bulk', payload, createdAt: toTimestamp(clock.now()) });
      queued += payload.length;
    }
  }

  /** Returns whether another call is needed. */
  async function exchangeOnce() {
    const changes = queue.nextBatch();
    const answer = await send(changes);
    const { cursor, epoch, hasMore } = answer;
    try {
      await store(changes, answer);
      if (wasRestoredFromBackup(answer)) {
        await queueEverythingAgain();
        await syncState.move({ cursor: 0, epoch });
        return true;
      }
      const hasSynced = syncState.position().hasSynced || !hasMore;
      await syncState.move({ cursor, epoch, hasSynced });
      return hasMore || queue.unsentCount() > 0;
    } finally {
      show([...changes, ...answer.records]);
    }
  }

  return oneRunAtATime(async () => {
    await loading.loadHistory();
    if (cache.isDamaged()) {
      // The cursor goes first: once the damaged pages are gone, nothing else says to refill them.
      await syncState.move({ cursor: 0, hasSynced: false });
      await cache.dropDamaged();
    }
    let isBehind = true;
    while (isBehind && !values.isClosed()) isBehind = await exchangeOnce();
  });
}
