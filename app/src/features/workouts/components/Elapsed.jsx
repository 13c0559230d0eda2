import { clockText } from '@platespeak/rules/setText';
import { useClockValue } from '#src/shared/hooks/index.js';

/** The time since a timestamp, ticking. It goes inside a Text. */
export function Elapsed({ since }) {
  return useClockValue((clock) =>
    clockText(Math.max(0, Math.floor((clock.now() - Date.parse(since)) / 1000))),
  );
}
