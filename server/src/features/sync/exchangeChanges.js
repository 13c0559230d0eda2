import { recordKey, recordSchema } from '@platespeak/rules/recordSchemas';

/** A page ends at whichever limit it meets first. */
const PAGE_LIMITS = { count: 2000, bytes: 1024 * 1024 };

/** Keeps the newest valid change to each record. A bad change is rejected alone. */
function checkChanges(changes) {
  const newest = new Map();
  const rejected = [];
  changes.forEach((change, index) => {
    const { data: record, error } = recordSchema.safeParse(change);
    if (error) {
      rejected.push({ index, reason: error.issues[0].message });
      return;
    }
    const rival = newest.get(recordKey(record));
    if (!rival || record.updatedAt > rival.updatedAt) newest.set(recordKey(record), record);
  });
  return { valid: [...newest.values()], rejected };
}

function without(records, others) {
  const keys = new Set(others.map(recordKey));
  return records.filter((record) => !keys.has(recordKey(record)));
}

export async function exchangeChanges({ store }, userId, { cursor, changes }) {
  const { valid, rejected } = checkChanges(changes);
  const written = valid.length > 0 ? await store.records.putIfNewer(userId, valid) : [];
  const lost = without(valid, written);

  // The usual call: nothing else has changed since the cursor, so there is nothing to read.
  if (lost.length === 0 && written[0]?.seq === cursor + 1) {
    return { records: valid, cursor: cursor + written.length, hasMore: false, rejected };
  }

  // The record that beat a change may lie before the cursor, where no page would bring it.
  const winners = lost.length > 0 ? await store.records.find(userId, lost) : [];

  const page = await store.records.pageAfter(userId, cursor, PAGE_LIMITS);
  return { ...page, records: [...without(winners, page.records), ...page.records], rejected };
}

/** Every page after a cursor, as one `{ records, cursor }`. */
export async function readAllAfter(store, userId, cursor) {
  const records = [];
  let page = { cursor, hasMore: true };
  while (page.hasMore) {
    page = await store.records.pageAfter(userId, page.cursor, PAGE_LIMITS);
    records.push(...page.records);
  }
  return { records, cursor: page.cursor };
}
