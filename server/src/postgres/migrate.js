import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Processes that start together take turns. */
export async function migrate(databaseUrl) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    // A failure is thrown as well as logged, and the caller reports it.
    log: () => {},
  }).catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL could not be opened (${reason}).`, { cause });
  });
}
