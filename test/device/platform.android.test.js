import './nativeLibraries.js';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createAudioPlayer } from 'expo-audio';
import { speak } from 'expo-speech';
import * as HealthConnect from 'react-native-health-connect';
import { deviceServices } from '../../app/src/device/services.js';
import { TODAY, workoutOn } from '../support/records.js';

const { health, platformSignIn, speaker } = deviceServices;
const [workout] = workoutOn(TODAY, 'squat 100 for 5');

afterEach(() => jest.clearAllMocks());

test('Health Connect is asked only to write workouts', async () => {
  expect(await health.requestAccess()).toBe('granted');
  expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: 'write', recordType: 'ExerciseSession' },
  ]);
});

test('no granted permission is a denial', async () => {
  expect(await health.access()).toBe('denied');
});

test('a phone without Health Connect says so', async () => {
  HealthConnect.getSdkStatus.mockResolvedValueOnce(1);
  expect(await health.requestAccess()).toBe('unavailable');
});

test('a workout is strength training with its own times and a client id', async () => {
  await health.writeWorkout(workout);
  expect(HealthConnect.insertRecords.mock.lastCall[0]).toMatchObject([
    {
      exerciseType: 70,
      startTime: workout.startedAt,
      endTime: workout.endedAt,
      metadata: { clientRecordId: workout.id, clientRecordVersion: 1, recordingMethod: 3 },
    },
  ]);
});

test('a workout of no length is given one second', async () => {
  await health.writeWorkout({ ...workout, endedAt: workout.startedAt });
  expect(HealthConnect.insertRecords.mock.lastCall[0][0].endTime).toBe(`${TODAY}T07:00:01.000Z`);
});

test('Google sign-in is off in a build with no client id', async () => {
  expect(await platformSignIn.isAvailable()).toBe(false);
});

test.each([
  [
    { type: 'success', data: { idToken: 'proof' } },
    { provider: 'google', idToken: 'proof' },
  ],
  [{ type: 'cancelled', data: null }, null],
])("Google's answer %j gives %j", async (answer, credential) => {
  GoogleSignin.signIn.mockResolvedValue(answer);
  expect(await platformSignIn.signIn()).toEqual(credential);
});

test.each(['onDone', 'onStopped', 'onError'])(
  'audio focus is given back when speech ends with %s',
  async (callback) => {
    speak.mockImplementationOnce((words, options) => options[callback]());
    await Promise.allSettled([speaker.say('Rest is over.')]);
    const { play, pause } = createAudioPlayer();
    expect([play.mock.calls.length, pause.mock.calls.length]).toEqual([1, 1]);
  },
);
