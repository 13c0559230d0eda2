import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '#src/shared/state/index.js';

/** Syncs on launch, foreground and reconnect, and after each save. Gives the last failure, if any. */
export function useSync() {
  const { store } = useAccount();
  const { failureReason, refetch } = useQuery({
    queryKey: ['sync'],
    queryFn: () => store.sync().then(() => true),
    // With data in place, a refetch cuts short the wait between retries.
    initialData: false,
    retry: true,
  });

  useEffect(() => {
    let { unsentCount: before } = store.getState();
    return store.subscribe(() => {
      const { unsentCount } = store.getState();
      if (unsentCount > before) refetch();
      before = unsentCount;
    });
  }, [store, refetch]);

  return { error: failureReason, retry: refetch };
}
