import { ApiError } from '../ApiError.js';
import { aiRequests } from './aiRequests.js';
import { coachCache } from './coachCache.js';
import { coachMessages } from './coachMessages.js';
import { openDatabase } from './database.js';
import { identities } from './identities.js';
import { ledger } from './ledger.js';
import { migrate } from './migrate.js';
import { records } from './records.js';
import { signInCodes } from './signInCodes.js';
import { tokens } from './tokens.js';
import { users } from './users.js';

function subjectsOn(query) {
  return {
    aiRequests: aiRequests(query),
    coachMessages: coachMessages(query),
    identities: identities(query),
    ledger: ledger(query),
    coachCache: coachCache(query),
    records: records(query),
    signInCodes: signInCodes(query),
    tokens: tokens(query),
    users: users(query),
  };
}

/** Brings the database's tables up to date first. */
export async function openPostgresStore(databaseUrl) {
  await migrate(databaseUrl);
  const database = openDatabase(databaseUrl);
  return {
    ...subjectsOn(database.query),

    /** Runs `work(lockedStore)` as one transaction, one at a time for each user. */
    withUserLock: (userId, work) =>
      database.transaction(async (query) => {
        const [user] = await query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
        if (!user) throw new ApiError('unauthorized');
        return work(subjectsOn(query));
      }),

    ping: () => database.query('SELECT'),
    close: database.close,
  };
}
