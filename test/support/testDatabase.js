import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Runs SQL on a connection of its own, and gives the rows. */
async function queryAt(connectionString, text, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function databaseServerUrl() {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set');
  return process.env.DATABASE_URL;
}

/** A new, empty database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `platespeak_test_${randomBytes(8).toString('hex')}`;
  await queryAt(databaseServerUrl(), `CREATE DATABASE ${name}`);

  const address = new URL(databaseServerUrl());
  address.pathname = name;
  return {
    name,
    url: address.href,
    query: (text, values) => queryAt(address.href, text, values),
    // Not WITH (FORCE), which an ordinary role may not use while autovacuum is at work.
    async drop() {
      const ownConnections = 'pg_stat_activity WHERE datname = $1 AND usename = current_user';
      await queryAt(
        databaseServerUrl(),
        `SELECT pg_terminate_backend(pid) FROM ${ownConnections}`,
        [name],
      );
      await queryAt(databaseServerUrl(), `DROP DATABASE ${name}`);
    },
  };
}
