// The phone's copy of what the server holds.
import { recordKey } from '@platespeak/rules/recordSchemas';
import { createPages, isPageName, sectionOfName } from './pages.js';

export function createRecordCache(values) {
  const pages = createPages();
  const pageByKey = new Map();
  const unreadNames = new Set();
  const damagedNames = new Set();
  const unwritten = new Set();
  let staleCopies = [];

  const get = (key) => pageByKey.get(key)?.records.get(key);

  /** Of two copies of a record, the newer stands and the other is cleared at the next write. */
  function place(record, page) {
    const key = recordKey(record);
    const otherPage = pageByKey.get(key);
    const isOlder = otherPage && record.updatedAt < get(key).updatedAt;
    page.records.set(key, record);
    if (!isOlder) pageByKey.set(key, page);
    if (otherPage && otherPage !== page) {
      staleCopies.push({ key, page: isOlder ? page : otherPage });
    }
  }

  function adopt(name, records) {
    // Two reads of a page may overlap, and only the first counts.
    if (!unreadNames.delete(name)) return [];
    if (!Array.isArray(records)) {
      damagedNames.add(name);
      return [];
    }
    for (const record of records) place(record, pages.named(name));
    return records;
  }

  async function writePages() {
    for (const page of [...unwritten]) {
      await values.write(page.name, [...page.records.values()]);
      unwritten.delete(page);
    }
  }

  function clearStaleCopies() {
    for (const { key, page } of staleCopies) {
      if (pageByKey.get(key) === page) continue;
      page.records.delete(key);
      unwritten.add(page);
    }
    staleCopies = [];
  }

  return {
    get,
    records: () => [...pageByKey.keys()].map(get),

    notePages(names) {
      for (const name of names.filter(isPageName).sort()) unreadNames.add(name);
    },

    /** The names of unread pages, oldest first. */
    unread: (isWanted = () => true) =>
      [...unreadNames].filter((name) => isWanted(sectionOfName(name))),

    /** Returns the records found. */
    async read(names) {
      const contents = await values.readMany(names);
      return names.flatMap((name, index) => adopt(name, contents[index]));
    },

    /** Every page must have been read first, or a write could replace one unseen. */
    async write(records) {
      for (const record of records) {
        const key = recordKey(record);
        const known = get(key);
        if (known && record.updatedAt < known.updatedAt) continue;
        const staysPut = known && known.localDay === record.localDay;
        const page = staysPut ? pageByKey.get(key) : pages.makeRoomFor(record);
        place(record, page);
        unwritten.add(page);
      }
      // A record that moves is on its new page before it leaves the old one.
      await writePages();
      clearStaleCopies();
      await writePages();
    },

    isDamaged: () => damagedNames.size > 0,

    async dropDamaged() {
      await values.remove([...damagedNames]);
      damagedNames.clear();
    },
  };
}
