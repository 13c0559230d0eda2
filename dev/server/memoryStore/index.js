import { ApiError } from '@platespeak/server/src/ApiError.js';
import { identities, signInCodes, tokens, users } from './accounts.js';
import { coachMessages, coachCache } from './coach.js';
import { aiRequests, ledger } from './credits.js';
import { records } from './records.js';

/** The PostgreSQL store's twin, in Maps. It has locks but no rollback, and ends with the process. */
export function createMemoryStore() {
  // All that is a user's hangs from their entry here, so removing it removes everything.
  const accounts = new Map();

  /** A subject's part of an account, made on first use. A removed user's part is kept nowhere. */
  function partOf(userId, name, empty) {
    const account = accounts.get(userId) ?? {};
    account[name] ??= empty;
    return account[name];
  }

  const memory = { accounts, partOf };
  const subjects = {
    aiRequests: aiRequests(memory),
    coachMessages: coachMessages(memory),
    identities: identities(memory),
    ledger: ledger(memory),
    coachCache: coachCache(memory),
    records: records(memory),
    signInCodes: signInCodes(),
    tokens: tokens(memory),
    users: users(memory),
  };

  return {
    ...subjects,

    withUserLock(userId, work) {
      const lock = partOf(userId, 'lock', { isFree: Promise.resolve() });
      const result = lock.isFree.then(() => {
        if (!accounts.has(userId)) throw new ApiError('unauthorized');
        return work(subjects);
      });
      lock.isFree = Promise.allSettled([result]);
      return result;
    },

    ping: async () => {},
    close: async () => {},
  };
}
