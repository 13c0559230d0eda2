// A change is validated, stamped and written to the queue. Only then is it shown.
import { toTimestamp } from '@platespeak/rules/days';
import { batchFrom, sizeOf } from './batches.js';
import { sectionOf } from './pages.js';
import { stamped, validated, withDependents } from './stamping.js';

// At three bytes a character this is still under the 2 MB that Android can read back.
const SAVE_CHARACTERS = 600_000;

export function createSaving({ values, queue, logbook, loading, clock, inTurn, show }) {
  async function commit(kind, payload) {
    if (values.isClosed()) throw new Error('You are signed out, so this was not saved.');
    if (sizeOf(payload) > SAVE_CHARACTERS) throw new Error('That is too much to save at once.');
    await queue.add({ kind, payload, createdAt: toTimestamp(clock.now()) });
    show(payload);
  }

  async function save(draftsOrFunction, automatic) {
    await loading.load();
    const isFunction = typeof draftsOrFunction === 'function';
    const drafts = isFunction ? draftsOrFunction(logbook) : draftsOrFunction;
    const now = clock.now();
    const records = drafts.map((draft) => validated(draft, toTimestamp(now)));
    if (records.length === 0) return [];

    // Just after launch, the version that this save must outrank may be on an unread page.
    const sections = new Set(records.map(sectionOf));
    await loading.loadSections((section) => sections.has(section));

    const changes = withDependents(records, logbook, { now, automatic });
    await commit('save', changes);
    return changes;
  }

  /**
   * Saves exactly the given records, in their order, a batch a turn. One that is new to this phone
   * keeps a past `updatedAt`, so importing again elsewhere cannot undo later edits.
   */
  async function saveInBulk(drafts, { onProgress } = {}) {
    await loading.loadHistory();
    let saved = 0;
    while (saved < drafts.length) {
      const now = clock.now();
      const present = toTimestamp(now);
      const records = batchFrom(drafts, saved).map((draft) =>
        validated(draft, draft.updatedAt < present ? draft.updatedAt : present),
      );
      const stampAll = () => records.map((record) => stamped(record, logbook, { now }));
      await inTurn(() => commit('bulk', stampAll()));
      saved += records.length;
      onProgress?.(saved / drafts.length);
    }
  }

  return {
    save: (drafts, { automatic = false } = {}) => inTurn(() => save(drafts, automatic)),
    saveInBulk,
  };
}
