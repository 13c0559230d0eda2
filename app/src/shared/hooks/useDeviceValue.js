import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccount } from '../state/account.js';
import { showError } from '../utils/toasts.js';

/** For callers that only set the value, and need not redraw when it changes. */
export function useDeviceValueSetter(name) {
  const { deviceValues } = useAccount().store;
  const queryClient = useQueryClient();
  return useCallback(
    (valueOrUpdate) => {
      const value = queryClient.setQueryData(['deviceValue', name], valueOrUpdate);
      return deviceValues.set(name, value).catch(showError);
    },
    [queryClient, deviceValues, name],
  );
}

/**
 * Like useState, for a small value that outlives a restart and never syncs. Every caller with the
 * same name shares it. It is undefined until it has been read, and null when there is none.
 */
export function useDeviceValue(name) {
  const { deviceValues } = useAccount().store;
  const { data, error } = useQuery({
    queryKey: ['deviceValue', name],
    queryFn: async () => (await deviceValues.get(name)) ?? null,
    networkMode: 'always',
    staleTime: Infinity,
  });

  useEffect(() => {
    if (error) showError(error);
  }, [error]);

  return [data, useDeviceValueSetter(name)];
}
