import { useEffect, useState } from 'react';
import { ConversationProvider } from '#src/features/speech/index.js';
import { AccountContext, TodayProvider, useServices } from '#src/shared/state/index.js';
import { showError, showMessage } from '#src/shared/utils/toasts.js';
import { createUserStore } from '#src/storage/userStore.js';

function openAccount({ backend, storage, files, clock }, session, onEnded) {
  const end = () => onEnded(session);
  // When the token is refused the user's data stays on the phone, so nothing unsent is lost.
  const api = backend.signedIn(session.token, () => end().catch(showError));
  const store = createUserStore({ storage, clock, userId: session.user.id, exchange: api.sync });

  return {
    user: session.user,
    api,
    store,

    async signOut() {
      const { unsentCount, rejected } = store.getState();
      await (unsentCount + rejected.length === 0 ? store.wipe() : store.close());
      await files.clearShared();
      await end();
      await api
        .signOut()
        .catch(() => showMessage('You are signed out here, but the server could not be told.'));
    },

    async deleteAccount() {
      await api.deleteAccount();
      await store.wipe();
      await files.clearShared();
      await end();
    },
  };
}

export function AccountProvider({ session, onEnded, children }) {
  const services = useServices();
  const [account] = useState(() => openAccount(services, session, onEnded));
  useEffect(() => account.store.open(), [account]);

  return (
    <AccountContext value={account}>
      <TodayProvider>
        <ConversationProvider>{children}</ConversationProvider>
      </TodayProvider>
    </AccountContext>
  );
}
