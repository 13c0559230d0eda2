import { EXPORT_HEADER } from '@platespeak/rules/accountExport';
import { toTimestamp } from '@platespeak/rules/days';
import { createLogbook } from '@platespeak/rules/logbook';
import { loggable } from '../../answerError.js';
import { readAllAfter } from '../sync/exchangeChanges.js';

export async function accountRoutes(app, { store, identity, clock }) {
  app.get('/v1/account/export', async ({ user }) => {
    const { records } = await readAllAfter(store, user.id, 0);
    const identities = await store.identities.all(user.id);
    return {
      ...EXPORT_HEADER,
      exportedAt: toTimestamp(clock.now()),
      user,
      identities: identities.map(({ provider, subject }) => ({ provider, subject })),
      creditLedger: await store.ledger.all(user.id),
      coachMessages: await store.coachMessages.latest(user.id),
      records: createLogbook(records).liveRecords(),
    };
  });

  app.delete('/v1/account', async ({ user, log }) => {
    const identities = await store.identities.all(user.id);
    await store.signInCodes.remove(user.email);
    await store.users.remove(user.id);
    // A provider that cannot be reached must not keep anyone's data here.
    await Promise.all(identities.map(identity.revoke)).catch((error) =>
      log.error({ error: loggable(error) }, 'a platform sign-in was not revoked'),
    );
    return {};
  });
}
