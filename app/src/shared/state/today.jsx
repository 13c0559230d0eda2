import { localDayOf } from '@platespeak/rules/days';
import { createContext, useContext } from 'react';
import { useClockValue } from '../hooks/useClockValue.js';

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const today = useClockValue((clock) => localDayOf(clock.now(), clock.timeZone()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The phone's local day. It follows midnight and travel. */
export function useToday() {
  return useContext(TodayContext);
}
