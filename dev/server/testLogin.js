import { localDayOf } from '@platespeak/rules/days';
import { startSession } from '@platespeak/server/src/features/accounts/sessions.js';
import { addCredits } from '@platespeak/server/src/features/credits/addCredits.js';
import { sampleHistory } from '../sampleHistory/index.js';

export const TEST_LOGIN = 'sam@example.com';

/** An account with six months of history. It signs in with a printed code, like any other. */
export async function addTestLogin(services) {
  if (await services.store.users.findByEmail(TEST_LOGIN)) return;
  const { user } = await startSession(services, TEST_LOGIN);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = localDayOf(services.clock.now(), timeZone);
  await services.store.records.putIfNewer(user.id, sampleHistory({ today, timeZone, days: 183 }));
  await addCredits(services, { userId: user.id, credits: 140, reason: 'grant', refId: user.id });
}
