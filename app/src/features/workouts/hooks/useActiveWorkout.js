import { useLogbook } from '#src/shared/state/index.js';

export function useActiveWorkout() {
  return useLogbook().activeWorkouts()[0] ?? null;
}
