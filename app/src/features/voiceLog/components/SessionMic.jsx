import { useIsOnline } from '#src/shared/hooks/index.js';
import { HoldToLog } from './HoldToLog.jsx';

export function SessionMic() {
  return <HoldToLog mode="workout" size={50} disabled={!useIsOnline()} />;
}
