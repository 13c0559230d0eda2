import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { spanOf } from './healthSpan.js';

const WRITE_WORKOUTS = { accessType: 'write', recordType: 'ExerciseSession' };

async function accessFrom(listPermissions) {
  const isReady =
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
  if (!isReady) return 'unavailable';
  const isOurs = ({ accessType, recordType }) =>
    accessType === 'write' && recordType === WRITE_WORKOUTS.recordType;
  return (await listPermissions()).some(isOurs) ? 'granted' : 'denied';
}

export const health = {
  name: 'Health Connect',
  access: () => accessFrom(getGrantedPermissions),
  requestAccess: () => accessFrom(() => requestPermission([WRITE_WORKOUTS])),

  async writeWorkout(workout) {
    const { start, end } = spanOf(workout);
    await insertRecords([
      {
        recordType: WRITE_WORKOUTS.recordType,
        exerciseType: ExerciseType.STRENGTH_TRAINING,
        title: workout.name,
        startTime: start.toISOString(),
        endTime: end.toISOString(),
        metadata: {
          clientRecordId: workout.id,
          clientRecordVersion: 1,
          recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      },
    ]);
  },
};
