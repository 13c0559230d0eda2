import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { READ_ONCE } from './readOnce.js';

const SESSION = ['session'];

/** `session` is `{ token, user }`, null when signed out, and undefined until it has been read. */
export function useSession() {
  const { sessionStore, widget } = useServices();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    ...READ_ONCE,
    queryKey: SESSION,
    queryFn: sessionStore.read,
  });

  async function begin(session) {
    await sessionStore.write(session);
    queryClient.setQueryData(SESSION, session);
  }

  async function end({ token }) {
    // A late refusal of an old token must not end the session that followed it.
    if (queryClient.getQueryData(SESSION)?.token !== token) return;
    await sessionStore.clear();
    queryClient.setQueryData(SESSION, null);
  }

  useEffect(() => {
    if (data === null) widget.show(null).catch(showError);
  }, [data, widget]);

  return { session: data, error, retry: refetch, begin, end };
}
