import { LOG_LINK } from '@platespeak/rules/widget';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '#src/shared/state/index.js';

/** The widget's link. It waits here through sign-in, until there is a screen to open. */
export function useLogLink() {
  const { links } = useServices();
  const [isWaiting, setIsWaiting] = useState(false);
  useEffect(
    () => links.subscribe((url) => url.startsWith(LOG_LINK) && setIsWaiting(true)),
    [links],
  );
  return useMemo(() => ({ isWaiting, clear: () => setIsWaiting(false) }), [isWaiting]);
}
