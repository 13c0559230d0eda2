import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceValue } from './useDeviceValue.js';

/** Server state under the query key `[name]`, with its last value kept for reading offline. */
export function useKeptQuery(name, fetchValue) {
  const { data, error, refetch } = useQuery({ queryKey: [name], queryFn: () => fetchValue() });
  const [kept, setKept] = useDeviceValue(name);

  useEffect(() => {
    const hasBoth = data !== undefined && kept !== undefined;
    if (hasBoth && JSON.stringify(data) !== JSON.stringify(kept)) setKept(data);
  }, [data, kept, setKept]);

  return { data: data ?? kept ?? null, error, refetch };
}
