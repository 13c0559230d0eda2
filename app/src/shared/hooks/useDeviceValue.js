import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccount } from '../state/account.js';
import { showError } from '../utils/toasts.js';

/**
 * Like useState, for a small value that outlives a restart and never syncs. Every caller with the
 * same name shares it. It is undefined until it has been read, and null when there is none.
 */
export function useDeviceValue(name) {
  const { deviceValues } = useAccount().store;
  const queryClient = useQueryClient();
  const { data, error } = useQuery({
    queryKey: ['deviceValue', name],
    queryFn: async () => (await deviceValues.get(name)) ?? null,
    networkMode: 'always',
    staleTime: Infinity,
  });

  useEffect(() => {
    if (error) showError(error);
  }, [error]);

  const setValue = useCallback(
    (valueOrUpdate) => {
      const value = queryClient.setQueryData(['deviceValue', name], valueOrUpdate);
      return deviceValues.set(name, value).catch(showError);
    },
    [queryClient, deviceValues, name],
  );

  return [data, setValue];
}
