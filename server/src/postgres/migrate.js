import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Gives the names of the migrations that it ran. Processes that start together take turns. */
export async function migrate(databaseUrl) {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    // A failure is thrown as well as logged, and the caller reports it.
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}
