import './nativeLibraries.js';
import * as HealthKit from '@kingstinct/react-native-healthkit';
import { signInAsync } from 'expo-apple-authentication';
import { speak } from 'expo-speech';
import { deviceServices } from '../../app/src/device/services.js';
import { TODAY, workoutOn } from '../support/records.js';

const { health, platformSignIn, speaker } = deviceServices;
const [workout] = workoutOn(TODAY, 'squat 100 for 5');

test('HealthKit is asked only to write workouts', async () => {
  expect(await health.requestAccess()).toBe('granted');
  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
    toShare: ['HKWorkoutTypeIdentifier'],
  });
});

test('a denial is read from the status, since the request succeeds either way', async () => {
  HealthKit.authorizationStatusFor.mockReturnValueOnce(1);
  expect(await health.requestAccess()).toBe('denied');
});

test('a workout is strength training with its own times and a sync identifier', async () => {
  await health.writeWorkout(workout);
  expect(HealthKit.saveWorkoutSample).toHaveBeenCalledWith(
    50,
    [],
    new Date(workout.startedAt),
    new Date(workout.endedAt),
    undefined,
    { HKSyncIdentifier: workout.id, HKSyncVersion: 1 },
  );
});

test('Apple gets the hash of the nonce that the backend gets', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'proof', authorizationCode: 'code' });
  const { nonce, ...credential } = await platformSignIn.signIn();
  expect(credential).toEqual({ provider: 'apple', idToken: 'proof', authorizationCode: 'code' });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(`SHA-256 of ${nonce}`);
});

test('a cancelled Apple sign-in is no error', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await platformSignIn.signIn()).toBeNull();
});

test('speech takes a session of its own, so that iOS ducks the music', async () => {
  await speaker.say('Rest is over.');
  expect(speak.mock.lastCall).toMatchObject([
    'Rest is over.',
    { useApplicationAudioSession: false },
  ]);
});
