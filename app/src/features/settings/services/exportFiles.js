import { mealsCsv, setsCsv } from '@platespeak/rules/accountExport';
import { createLogbook } from '@platespeak/rules/logbook';

/** What the server holds, with the phone's unsent changes laid over it. */
async function wholeAccount({ api, store }) {
  const account = await api.exportAccount();
  const merged = createLogbook(account.records);
  const isNewer = (record) => !(merged.get(record.type, record.id)?.updatedAt >= record.updatedAt);
  merged.put(store.unsentRecords().filter(isNewer));
  return JSON.stringify({ ...account, records: merged.liveRecords() });
}

const csv =
  (write) =>
  async ({ store }) => {
    await store.loadHistory();
    return write(store.getState().logbook);
  };

export const EXPORT_FILES = {
  account: { name: 'platespeak-export.json', mimeType: 'application/json', write: wholeAccount },
  sets: { name: 'platespeak-sets.csv', mimeType: 'text/csv', write: csv(setsCsv) },
  meals: { name: 'platespeak-meals.csv', mimeType: 'text/csv', write: csv(mealsCsv) },
};
