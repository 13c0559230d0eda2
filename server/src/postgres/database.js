import pg from 'pg';
import { ApiError } from '../ApiError.js';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

// Values come back as the rest of the code holds them: numbers, days and ISO timestamps.
const types = new pg.TypeOverrides();
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ);
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

// SQLSTATE classes: connection lost, transaction rolled back, out of resources, shut down.
const PASSING_FAULT = /^(08|40|53|57)/;

function throwUnavailable(cause) {
  throw new ApiError('unavailable', { cause });
}

// A named statement is planned once for each connection, and not at every call.
const statementNames = new Map();

function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return statementNames.get(text);
}

function queryOn(client) {
  return async (text, values) => {
    try {
      return (await client.query({ name: nameOf(text), text, values })).rows;
    } catch (error) {
      if (error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code)) throw error;
      return throwUnavailable(error);
    }
  };
}

/** `query(text, values)` gives rows. `transaction(work)` hands `work` a `query` of its own. */
export function openDatabase(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 15_000,
    // Frees a user's lock when the process that holds it has frozen or lost its network.
    idle_in_transaction_session_timeout: 15_000,
    keepAlive: true,
  });

  // A cut connection fails its query, which reports it, and the pool opens another. It also
  // emits 'error', which would end the process if nothing listened.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function withConnection(work) {
    const client = await pool.connect().catch(throwUnavailable);
    let isBroken = false;
    try {
      return await work(queryOn(client));
    } catch (error) {
      isBroken = error.code === 'unavailable';
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    query: (text, values) => withConnection((query) => query(text, values)),

    transaction: (work) =>
      withConnection(async (query) => {
        await query('BEGIN');
        try {
          const result = await work(query);
          await query('COMMIT');
          return result;
        } catch (error) {
          await query('ROLLBACK');
          throw error;
        }
      }),

    close: () => pool.end(),
  };
}
