import { recordKey } from '@platespeak/rules/recordSchemas';

export function records({ partOf }) {
  // Rows are `{ seq, record }`. A changed row is moved to the end, so they stay in seq order.
  const logOf = (userId) => partOf(userId, 'records', { lastSeq: 0, rows: new Map() });

  return {
    async putIfNewer(userId, changes) {
      const log = logOf(userId);
      const newer = changes.filter((record) => {
        const stored = log.rows.get(recordKey(record))?.record;
        return !stored || record.updatedAt > stored.updatedAt;
      });
      for (const record of newer) {
        log.lastSeq += 1;
        log.rows.delete(recordKey(record));
        log.rows.set(recordKey(record), { seq: log.lastSeq, record });
      }
      return newer.map(({ type, id }) => ({
        type,
        id,
        seq: log.rows.get(recordKey({ type, id })).seq,
      }));
    },

    async find(userId, keys) {
      const { rows } = logOf(userId);
      return keys.flatMap((key) => rows.get(recordKey(key))?.record ?? []);
    },

    async onDays(userId, days) {
      return [...logOf(userId).rows.values()]
        .map(({ record }) => record)
        .filter(({ localDay }) => days.includes(localDay));
    },

    async pageAfter(userId, cursor, { count, bytes }) {
      const page = { records: [], cursor, hasMore: false };
      let bytesSoFar = 0;
      for (const { seq, record } of logOf(userId).rows.values()) {
        if (seq <= cursor) continue;
        if (page.records.length === count || bytesSoFar >= bytes) return { ...page, hasMore: true };
        page.records.push(record);
        page.cursor = seq;
        bytesSoFar += Buffer.byteLength(JSON.stringify(record));
      }
      return page;
    },
  };
}
