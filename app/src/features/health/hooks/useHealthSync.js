import { useEffect, useRef } from 'react';
import { useSave } from '#src/shared/hooks/index.js';
import { useLogbook, useProfile, useServices } from '#src/shared/state/index.js';
import { sendToHealth } from '../services/sendToHealth.js';

/** Sends each finished workout to the health store, trying each at most once a launch. */
export function useHealthSync() {
  const { health } = useServices();
  const { save } = useSave();
  const { healthSyncEnabled } = useProfile();
  const pending = useLogbook().workoutsPendingHealthSync();
  const triedIds = useRef(new Set());

  useEffect(() => {
    if (!healthSyncEnabled) return;
    for (const workout of pending.filter(({ id }) => !triedIds.current.has(id))) {
      triedIds.current.add(workout.id);
      sendToHealth({ health, save }, workout);
    }
  }, [pending, healthSyncEnabled, health, save]);
}
