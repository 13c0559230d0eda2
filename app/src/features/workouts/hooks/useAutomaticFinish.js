import { automaticFinishes } from '@platespeak/rules/workouts';
import { useEffect } from 'react';
import { useClockValue, useSave } from '#src/shared/hooks/index.js';
import { useLogbook, useServices } from '#src/shared/state/index.js';

const CHECK_EVERY_MS = 1000;

const dueAt = (now, logbook) => automaticFinishes(logbook.activeWorkouts(), now, logbook.profile());

/** Finishes a workout that has been left, or that a later one has replaced. */
export function useAutomaticFinish() {
  const logbook = useLogbook();
  const { clock } = useServices();
  const { save } = useSave();
  const dueIds = useClockValue(
    () =>
      dueAt(clock.now(), logbook)
        .map(({ id }) => id)
        .join(),
    CHECK_EVERY_MS,
  );

  useEffect(() => {
    if (dueIds) save((current) => dueAt(clock.now(), current), { automatic: true });
  }, [dueIds, clock, save]);
}
