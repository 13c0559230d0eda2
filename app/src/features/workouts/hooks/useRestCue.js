import { spokenSets } from '@platespeak/rules/setText';
import { useEffect, useEffectEvent } from 'react';
import { useConversation } from '#src/features/speech/index.js';
import { useClockValue } from '#src/shared/hooks/index.js';
import { useProfile, useServices } from '#src/shared/state/index.js';
import { nextPlannedSet } from '../utils/liftContext.js';
import { useActiveWorkout } from './useActiveWorkout.js';
import { secondsLeftOf, useCurrentRest, useRest } from './useRest.js';

// A rest that ran out while the app was closed ends quietly.
const LATEST_CUE_SECONDS = 15;

/** Ends the rest with a haptic and a spoken cue, on whatever screen is open. */
export function useRestCue() {
  const { clock, haptics } = useServices();
  const conversation = useConversation();
  const workout = useActiveWorkout();
  const { spokenReplies } = useProfile();
  const rest = useRest();
  const current = useCurrentRest();
  const isOver = useClockValue(
    () => current !== null && secondsLeftOf(current, clock.now()) <= 0,
    250,
  );

  const end = useEffectEvent(() => {
    rest.stop();
    if (!workout || secondsLeftOf(current, clock.now()) < -LATEST_CUE_SECONDS) return;
    haptics.restOver();
    const next = nextPlannedSet(workout);
    const cue = next ? `Rest is over. Next: ${spokenSets([next])}` : 'Rest is over.';
    if (spokenReplies !== 'off' || conversation.isHandsFree()) conversation.say(cue);
  });

  useEffect(() => {
    if (isOver) end();
  }, [isOver]);
}
