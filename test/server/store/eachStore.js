import { randomUUID } from 'node:crypto';
import { after, describe } from 'node:test';
import { createMemoryStore } from '../../../dev/server/memoryStore/index.js';
import { openPostgresStore } from '../../../server/src/postgres/store.js';
import { createTestDatabase } from '../../support/testDatabase.js';

export const NOON = '2026-03-02T12:00:00.000Z';
export const LATER = '2026-03-02T13:00:00.000Z';

export const someUser = () => ({
  id: randomUUID(),
  email: `${randomUUID()}@example.com`,
  createdAt: NOON,
});

/** Declares the same tests for both stores: `await eachStore(({ store, addUser }) => { … })`. */
export async function eachStore(declareTests) {
  const database = await createTestDatabase();
  const stores = { PostgreSQL: await openPostgresStore(database.url), memory: createMemoryStore() };

  after(async () => {
    await stores.PostgreSQL.close();
    await database.drop();
  });

  for (const [name, store] of Object.entries(stores)) {
    describe(`the ${name} store`, () => {
      declareTests({ store, addUser: () => store.users.findOrAdd(someUser()) });
    });
  }
}
