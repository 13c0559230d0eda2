// Turns what a screen wants saved into valid records with their `updatedAt`.
import { toTimestamp } from '@platespeak/rules/days';
import { dependentChanges } from '@platespeak/rules/logbook';
import { recordKey, recordSchema } from '@platespeak/rules/recordSchemas';

/** Also strips what is not stored, such as a workout's nested exercises. */
export function validated(draft, updatedAt) {
  const { data, error } = recordSchema.safeParse({ ...draft, updatedAt });
  if (error) throw new Error(error.issues[0].message, { cause: error });
  return data;
}

const isPlanned = (record) => record.type === 'setEntry' && !record.completedAt;

/**
 * Stamps only rise, whatever the clock says. A change that yields rises by the least possible, so
 * it loses to a real edit made on another phone. Any change to a set that stays planned yields,
 * since another phone may have ticked that set.
 */
export function stamped(record, logbook, { now, yields = false }) {
  const previous = logbook.get(record.type, record.id);
  if (!previous) return record;
  const least = Date.parse(previous.updatedAt) + 1;
  const staysPlanned = isPlanned(previous) && isPlanned(record);
  const stamp = yields || staysPlanned ? least : Math.max(now, least);
  return { ...record, updatedAt: toTimestamp(stamp) };
}

/** The records of one save, followed by those that change along with them. */
export function withDependents(records, logbook, { now, automatic }) {
  const changes = new Map();
  const add = (record, yields) =>
    changes.set(recordKey(record), stamped(record, logbook, { now, yields }));

  for (const record of records) add(record, automatic);
  for (const dependent of records.flatMap((record) => dependentChanges(record, logbook))) {
    // Following a workout to another day, or back from deletion, is no edit of the set itself.
    if (!changes.has(recordKey(dependent))) add(dependent, !dependent.deletedAt);
  }
  return [...changes.values()];
}
