// Runs before the tests, so that a missing database is one sentence and not a failure in each.
import { createTestDatabase } from './testDatabase.js';

try {
  const database = await createTestDatabase();
  await database.drop();
} catch (error) {
  console.error(
    'The tests need DATABASE_URL to name a PostgreSQL server where they may create databases, ' +
      `such as postgres://user:password@127.0.0.1:5432/postgres (${error.message || error.code}).`,
  );
  process.exitCode = 1;
}
