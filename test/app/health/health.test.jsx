import {
  control,
  eventually,
  openTab,
  press,
  quickEnter,
  see,
  startEmptyWorkout,
} from '../../support/app/gestures.js';
import { openApp, signedInPhone } from '../../support/app/phone.jsx';
import { TODAY, workoutOn } from '../../support/records.js';

const withPendingWorkout = () => ({
  profile: { healthSyncEnabled: true },
  records: workoutOn(TODAY, 'bench 80 for 5', { healthSyncState: 'pending' }),
});

const healthRecordsOf = (phone) => Object.values(phone.seen.get().healthStore);

test('a workout goes to the health store when it is finished, and not before', async () => {
  const phone = await openApp();
  await press('Settings');
  await press('Health sync', 'switch');
  await press('Back');
  await startEmptyWorkout();
  await quickEnter('bench 80 for 5');
  expect(healthRecordsOf(phone)).toHaveLength(0);

  await press('Finish');
  await eventually(() => phone.synced('workout'), [{ healthSyncState: 'synced' }]);
  expect(healthRecordsOf(phone)).toHaveLength(1);
});

test.each([
  ['denied', /Access was denied/],
  ['unavailable', /is not on this phone/],
])('where the health store is %s, the switch stays off with a hint', async (health, hint) => {
  await openApp({ settings: { health } });
  await press('Settings');
  await press('Health sync', 'switch');
  await see(hint);
  expect(await control('Health sync', 'switch')).not.toBeChecked();
});

test("access that was taken away sets the workout's state to off", async () => {
  const phone = await openApp({ ...withPendingWorkout(), settings: { health: 'denied' } });
  await eventually(() => phone.synced('workout'), [{ healthSyncState: 'off' }]);
});

test('a failure is retried once a launch, and shows after the third', async () => {
  const phone = await openApp({ ...withPendingWorkout(), settings: { health: 'failing' } });
  for (const healthSyncAttempts of [1, 2]) {
    await eventually(
      () => phone.synced('workout'),
      [{ healthSyncState: 'pending', healthSyncAttempts }],
    );
    phone.restart();
  }
  await openTab('History');
  await see(/Health sync failed/);
});

test('an app that dies before noting the write leaves one health record', async () => {
  const phone = await signedInPhone(withPendingWorkout());
  const { health } = phone.services;
  const { writeWorkout } = health;
  health.writeWorkout = (workout) => writeWorkout(workout).then(() => new Promise(() => {}));
  phone.launch();
  await eventually(() => healthRecordsOf(phone).length, 1);

  health.writeWorkout = writeWorkout;
  phone.restart();
  await eventually(() => phone.synced('workout'), [{ healthSyncState: 'synced' }]);
  expect(healthRecordsOf(phone)).toHaveLength(1);
});
