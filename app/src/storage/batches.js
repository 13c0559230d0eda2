import { SYNC_BATCH_LIMIT } from '@platespeak/rules/recordSchemas';

const BATCH_CHARACTERS = 200_000;

export const sizeOf = (value) => JSON.stringify(value).length;

/** As many records from `start` on as fit in one sync call, and never none. */
export function batchFrom(records, start = 0) {
  const batch = [];
  let size = 0;
  for (const record of records.slice(start, start + SYNC_BATCH_LIMIT)) {
    size += sizeOf(record);
    if (size > BATCH_CHARACTERS && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}
