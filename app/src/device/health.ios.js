import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { spanOf } from './healthSpan.js';

async function access() {
  if (!isHealthDataAvailable()) return 'unavailable';
  const isGranted =
    authorizationStatusFor(WorkoutTypeIdentifier) === AuthorizationStatus.sharingAuthorized;
  return isGranted ? 'granted' : 'denied';
}

export const health = {
  name: 'Apple Health',
  access,

  async requestAccess() {
    // Its answer says only that the question was asked.
    if (isHealthDataAvailable()) await requestAuthorization({ toShare: [WorkoutTypeIdentifier] });
    return access();
  },

  async writeWorkout(workout) {
    const { start, end } = spanOf(workout);
    const metadata = { HKSyncIdentifier: workout.id, HKSyncVersion: 1 };
    await saveWorkoutSample(
      WorkoutActivityType.traditionalStrengthTraining,
      [],
      start,
      end,
      undefined,
      metadata,
    );
  },
};
