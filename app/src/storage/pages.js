// A page is one stored value: `page/2026-08-24/0` holds records of the week that starts that day,
// and `page/undated/0` the rest. A full page is continued in `/1`, so no value grows without bound.
import { weekOf } from '@platespeak/rules/days';
import { sizeOf } from './batches.js';

const FULL_PAGE_CHARACTERS = 48_000;
const UNDATED = 'undated';

export const isPageName = (name) => name.startsWith('page/');
export const sectionOfName = (name) => name.split('/')[1];
export const sectionOf = (record) => (record.localDay ? weekOf(record.localDay) : UNDATED);
export const isSince = (section, week) => section === UNDATED || section >= week;

export function createPages() {
  const pages = new Map();

  function named(name) {
    if (!pages.has(name)) pages.set(name, { name, records: new Map(), size: null });
    return pages.get(name);
  }

  /** Counts a record into the first page of its section that has room, and returns that page. */
  function makeRoomFor(record) {
    const section = sectionOf(record);
    for (let number = 0; ; number += 1) {
      const page = named(`page/${section}/${number}`);
      page.size ??= sizeOf([...page.records.values()]);
      if (page.size < FULL_PAGE_CHARACTERS) {
        page.size += sizeOf(record);
        return page;
      }
    }
  }

  return { named, makeRoomFor };
}
