// What sync remembers between launches: how far it has pulled, and what the server refused.
import { recordKey } from '@platespeak/rules/recordSchemas';

const POSITION = 'sync';
const REJECTED = 'rejected/';

const nameOf = ({ record }) => REJECTED + recordKey(record);

export function createSyncState(values) {
  let position = { cursor: 0, epoch: null, hasSynced: false };
  const rejections = new Map();

  return {
    async load(names) {
      position = (await values.read(POSITION)) ?? position;
      const stored = await values.readMany(names.filter((name) => name.startsWith(REJECTED)));
      for (const rejection of stored.filter(Boolean)) rejections.set(nameOf(rejection), rejection);
    },

    position: () => position,

    async move(change) {
      if (Object.entries(change).every(([name, value]) => position[name] === value)) return;
      const next = { ...position, ...change };
      await values.write(POSITION, next);
      position = next;
    },

    rejections: () => [...rejections.values()],

    async keepRejection(rejection) {
      await values.write(nameOf(rejection), rejection);
      rejections.set(nameOf(rejection), rejection);
    },

    async dropRejections() {
      const names = [...rejections.keys()];
      await values.remove(names);
      for (const name of names) rejections.delete(name);
    },
  };
}
