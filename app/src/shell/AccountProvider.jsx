import { useEffect, useState } from 'react';
import { ConversationProvider } from '#src/features/speech/index.js';
import { AccountContext, TodayProvider, useServices } from '#src/shared/state/index.js';
import { showError, showMessage } from '#src/shared/utils/toasts.js';
import { createUserStore } from '#src/storage/userStore.js';

function openAccount({ backend, storage, files, clock }, session, onEnded) {
  const api = backend.signedIn(session.token, () => leave(store.wipeUnlessUnsent).catch(showError));
  const store = createUserStore({ storage, clock, userId: session.user.id, exchange: api.sync });

  async function leave(clearStore) {
    try {
      await clearStore();
      await files.clearShared();
    } finally {
      await onEnded(session);
    }
  }

  return {
    user: session.user,
    api,
    store,

    async signOut() {
      await leave(store.wipeUnlessUnsent);
      await api
        .signOut()
        .catch(() => showMessage('You are signed out here, but the server could not be told.'));
    },

    async deleteAccount() {
      await api.deleteAccount();
      await leave(store.wipe);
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
