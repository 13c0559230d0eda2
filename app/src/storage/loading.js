// Launch reads just enough to show today, and the rest follows. Loading never writes.
import { addDays, localDayOf, weekOf } from '@platespeak/rules/days';
import { isSince } from './pages.js';
import { untilDone } from './turns.js';

const RECENT_DAYS = 14;

// Few enough that a touch is not kept waiting while they are parsed.
const PAGES_PER_READ = 12;

export function createLoading({ values, queue, cache, syncState, clock, logbook, index, show }) {
  let hasFullHistory = false;

  const loadQueue = untilDone(async () => {
    const names = await values.names();
    await syncState.load(names);
    index(await queue.load(names));
    cache.notePages(names);
  });

  async function loadSections(isWanted) {
    index(await cache.read(cache.unread(isWanted)));
  }

  const load = untilDone(async () => {
    const today = localDayOf(clock.now(), clock.timeZone());
    const firstWeek = weekOf(addDays(today, 1 - RECENT_DAYS));
    await loadQueue();
    await loadSections((section) => isSince(section, firstWeek));
    show();
  });

  const loadHistory = untilDone(async () => {
    await load();
    while (cache.unread().length > 0) {
      index(await cache.read(cache.unread().slice(0, PAGES_PER_READ)));
      // Records are settled a few pages at a time too, and not in one long pause at the end.
      logbook.lifts();
    }
    hasFullHistory = true;
    show();
  });

  return { load, loadSections, loadHistory, hasFullHistory: () => hasFullHistory };
}
