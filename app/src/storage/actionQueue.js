// The changes that the server has not yet answered for. Each save is one PendingAction under a name
// of its own, so it is stored whole or not at all.
import { recordKey, SYNC_BATCH_LIMIT } from '@platespeak/rules/recordSchemas';
import { batchFrom } from './batches.js';

const PREFIX = 'queue/';

const nameOf = (id) => PREFIX + id;
const newerOf = (first, second) => (second.updatedAt > first.updatedAt ? second : first);

export function createActionQueue(values) {
  // By kind of action, oldest first: each unsent record, and the action that holds it.
  const lanes = { save: new Map(), bulk: new Map() };
  const versionsByKey = new Map();
  let damagedIds = [];
  let lastId = 0;

  const actionOf = (record) => lanes.save.get(record) ?? lanes.bulk.get(record);

  function hold(action) {
    for (const record of action.payload) {
      const key = recordKey(record);
      lanes[action.kind].set(record, action);
      versionsByKey.set(key, [...(versionsByKey.get(key) ?? []), record]);
    }
  }

  function release(record) {
    const key = recordKey(record);
    const versions = versionsByKey.get(key).filter((version) => version !== record);
    if (versions.length > 0) versionsByKey.set(key, versions);
    else versionsByKey.delete(key);
    lanes[actionOf(record).kind].delete(record);
  }

  return {
    /** Returns the queued records. */
    async load(names) {
      const ids = names
        .filter((name) => name.startsWith(PREFIX))
        .map((name) => Number(name.slice(PREFIX.length)))
        .sort((first, second) => first - second);
      const stored = await values.readMany(ids.map(nameOf));
      const actions = stored.filter(Boolean);
      damagedIds = ids.filter((id, index) => !stored[index]);
      lastId = ids.at(-1) ?? 0;
      actions.forEach(hold);
      return actions.flatMap((action) => action.payload);
    },

    async add({ kind, payload, createdAt }) {
      lastId += 1;
      const action = { id: lastId, kind, payload, attempts: 0, createdAt };
      await values.write(nameOf(action.id), action);
      hold(action);
    },

    /** Ordinary saves go first, so that an import never holds up a set. */
    nextBatch() {
      const records = [];
      for (const lane of [lanes.save, lanes.bulk]) {
        for (const record of lane.keys()) {
          if (records.length === SYNC_BATCH_LIMIT) break;
          records.push(record);
        }
      }
      return batchFrom(records);
    },

    /** Only the action at the front counts attempts, so a failure costs one write at most. */
    async noteFailedAttempt([firstRecord]) {
      const action = actionOf(firstRecord);
      if (!action) return;
      action.attempts += 1;
      await values.write(nameOf(action.id), action);
    },

    /** An action that took several calls stays stored until the last of them is answered. */
    async drop(sentRecords) {
      const sent = new Set(sentRecords);
      const isAnswered = (record) => sent.has(record) || !actionOf(record);
      const actions = [...new Set(sentRecords.map(actionOf))];
      const done = actions.filter((action) => action.payload.every(isAnswered));
      await values.remove(done.map((action) => nameOf(action.id)));
      sentRecords.forEach(release);
    },

    newest: (key) => versionsByKey.get(key)?.reduce(newerOf),
    unsentRecords: () => [...versionsByKey.values()].map((versions) => versions.reduce(newerOf)),
    unsentCount: () => versionsByKey.size,
    damagedCount: () => damagedIds.length,

    async dropDamaged() {
      await values.remove(damagedIds.map(nameOf));
      damagedIds = [];
    },
  };
}
