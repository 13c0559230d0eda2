import { localDayOf, localTimeOf, toTimestamp } from '@platespeak/rules/days';
import { useCallback } from 'react';
import { useServices } from '../state/services.js';

/** Gives a function for what a new record needs: the time, the local day, and a source of ids. */
export function useMoment() {
  const { clock, newId } = useServices();
  return useCallback(() => {
    const now = clock.now();
    const timeZone = clock.timeZone();
    return {
      timestamp: toTimestamp(now),
      localDay: localDayOf(now, timeZone),
      localTime: localTimeOf(now, timeZone),
      timeZone,
      newId,
    };
  }, [clock, newId]);
}
