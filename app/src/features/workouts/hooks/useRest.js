import { findExercise } from '@platespeak/rules/exercises';
import { useDeviceValue, useDeviceValueSetter } from '#src/shared/hooks/index.js';
import { useServices } from '#src/shared/state/index.js';

const USUAL_REST_SECONDS = { barbell: 150, other: 90, warmup: 60 };

function usualRestAfter({ exercise, warmup }) {
  const kind = warmup ? 'warmup' : findExercise(exercise)?.kind;
  return USUAL_REST_SECONDS[kind] ?? USUAL_REST_SECONDS.other;
}

/** The rest is `{ setId, startedAt, seconds }` or null, and outlives a restart. */
export function useCurrentRest() {
  const [rest = null] = useDeviceValue('rest');
  return rest;
}

export function useRest() {
  const { clock } = useServices();
  const setRest = useDeviceValueSetter('rest');
  return {
    startAfter: (set) =>
      setRest({ setId: set.id, startedAt: clock.now(), seconds: usualRestAfter(set) }),
    // The trainer's answer may come after the lifter has moved on.
    advise: (set, seconds) =>
      setRest((rest) => (rest?.setId === set.id ? { ...rest, seconds } : rest)),
    extend: (seconds) =>
      setRest((rest) =>
        rest ? { ...rest, seconds: rest.seconds + seconds } : { startedAt: clock.now(), seconds },
      ),
    stop: () => setRest(null),
  };
}

export function secondsLeftOf(rest, now) {
  return Math.ceil(rest.seconds - (now - rest.startedAt) / 1000);
}
