import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../state/services.js';

/** A number, text or boolean read from the clock. Redraws only when it has changed. */
export function useClockValue(read, intervalMs = 1000) {
  const { clock } = useServices();
  const subscribe = useCallback(
    (check) => {
      const timer = setInterval(check, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock));
}
