import { fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import {
  control,
  eventually,
  openTab,
  press,
  quickEnter,
  say,
  see,
  seeNo,
  startEmptyWorkout,
  swipeAway,
  type,
} from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';
import { daysAgo, NOW, TODAY, workoutOn } from '../../support/records.js';

async function openSession(options) {
  const phone = await openApp(options);
  await startEmptyWorkout();
  return phone;
}

const shownSets = () =>
  screen
    .getAllByRole('button', { name: / set \d+, / })
    .map(({ props }) => props.accessibilityLabel);

test('the quick-entry line logs equal sets apart, and is free', async () => {
  const phone = await openSession();
  await quickEnter('bench 3x5 100');
  await eventually(() => phone.synced('setEntry'), Array(3).fill({ weight: 100, reps: 5 }));
  expect(await phone.balance()).toBe(10);
});

test('a line that cannot be read stays, with an example', async () => {
  await openSession();
  await quickEnter('bench heavy');
  await see(/Could not read that/);
  expect(screen.getByDisplayValue('bench heavy')).toBeOnTheScreen();
});

test('the last set is repeated in one touch', async () => {
  await openSession();
  await quickEnter('bench 100 for 5');
  await press('Again: 100 kg × 5');
  expect(await control('Bench Press set 2', 'checkbox')).toBeChecked();
});

test("an added exercise is prefilled with last time's numbers", async () => {
  await openSession({ records: workoutOn(daysAgo(3), 'hack squat 120 for 8 then 110 for 10') });
  await press('Add exercise');
  await press(/^Hack Squat/);
  await eventually(shownSets, [
    'Hack Squat set 1, 120 kg × 8, Last time 120 kg × 8',
    'Hack Squat set 2, 110 kg × 10, Last time 110 kg × 10',
  ]);
});

test('any name can be added as an exercise', async () => {
  await openSession();
  await press('Add exercise');
  await type('Search exercises', 'Atlas Stone');
  await press(/Add as your own exercise/);
  await eventually(shownSets, ['Atlas Stone set 1, Add numbers']);
});

test.each(['65,5', '65.5'])('a weight typed as %s is 65.5', async (typed) => {
  const phone = await openSession();
  await quickEnter('bench 60 for 5');
  await press(/^Bench Press set 1,/);
  await type('Weight (kg)', typed);
  await press('Save');
  await eventually(() => phone.synced('setEntry'), [{ weight: 65.5 }]);
});

test('101 reps are refused', async () => {
  const phone = await openSession();
  await quickEnter('bench 60 for 5');
  await press(/^Bench Press set 1,/);
  await type('Reps', '101');
  await press('Save');
  await see('Reps must be from 1 to 100');
  await eventually(() => phone.synced('setEntry'), [{ reps: 5 }]);
});

test('233 lb saved unchanged under kg is still exactly 233 lb', async () => {
  const phone = await openApp({
    profile: { weightUnit: 'kg' },
    records: workoutOn(TODAY, 'bench 233 lb for 5'),
  });
  await press(/^Push day/);
  await press(/^Bench Press set 1, 105\.7 kg/);
  await press('Save');
  await eventually(
    () => phone.synced('setEntry'),
    [{ weight: 233, unit: 'lb', updatedAt: expect.stringContaining(TODAY) }],
  );
});

test('a set can be marked as a warm-up', async () => {
  await openSession();
  await quickEnter('bench 60 for 5');
  await press(/^Bench Press set 1,/);
  await press('Time, distance, warm-up');
  await press('Warm-up', 'switch');
  await press('Save');
  await eventually(shownSets, ['Bench Press set 1, 60 kg × 5, Warm-up']);
});

test('a swiped set comes back with undo', async () => {
  await openSession();
  await quickEnter('bench 60 for 5 then 70 for 3');
  await swipeAway(/^Bench Press set 1,/);
  await seeNo('60 kg × 5');
  await press('Undo');
  await see('60 kg × 5');
});

test('dragging an exercise takes its sets along', async () => {
  await openSession();
  await quickEnter('bench 60 for 5 and squat 80 for 5');
  await see('Squat');
  screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 3, to: 0 });
  await eventually(shownSets, ['Squat set 1, 80 kg × 5', 'Bench Press set 1, 60 kg × 5']);
});

test('a screen reader can move a set', async () => {
  await openSession();
  await quickEnter('bench 70 for 5 then 70 for 5 warm up');
  fireEvent(await control(/^Bench Press set 2,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await eventually(shownSets, [
    'Bench Press set 1, 70 kg × 5, Warm-up',
    'Bench Press set 2, 70 kg × 5',
  ]);
});

test('a record gets a haptic and is announced', async () => {
  const phone = await openSession({ records: workoutOn(daysAgo(3), 'bench 80 for 5') });
  await quickEnter('bench 85 for 5');
  await eventually(phone.seen.get, {
    haptics: ['personalRecord'],
    spoken: [expect.stringContaining('personal record')],
  });
});

test('the rest ends with a haptic and a spoken cue', async () => {
  const phone = await openSession();
  await quickEnter('bench 80 for 5');
  await see('Rest');
  phone.services.clock.advance(150_000);
  await eventually(phone.seen.get, { haptics: ['saved', 'restOver'], spoken: ['Rest is over.'] });
});

test('+30 s lengthens the rest', async () => {
  await openSession();
  await quickEnter('bench 80 for 5');
  await press('+30 s');
  await see(/^(3:00|2:[45]\d)$/);
});

test('the rest is as long as the trainer advised', async () => {
  const phone = await openSession();
  await say(phone, 'bench 80 for 5');
  await press('Save');
  await see(/^(2:00|1:[45]\d)$/);
});

test('the screen stays awake until the workout is finished', async () => {
  const phone = await openSession();
  await quickEnter('bench 80 for 5');
  expect(phone.seen.get().isAwake).toBe(true);
  await press('Finish');
  await eventually(phone.seen.get, { isAwake: false });
});

test('killed while offline, the app reopens with the sets, the rest and the queue', async () => {
  const phone = await openSession();
  phone.setOnline(false);
  await quickEnter('bench 3x5 100');
  await see('Rest');

  phone.restart();
  await press(/^Resume/);
  await see('Rest');
  expect(shownSets()).toHaveLength(3);
  phone.setOnline(true);
  await eventually(() => phone.synced('setEntry'), Array(3).fill({ weight: 100 }));
});

test('a workout left overnight is finished at its last set, and sent to the health store', async () => {
  const phone = await openSession({
    now: `${daysAgo(1)}T18:00:00Z`,
    profile: { healthSyncEnabled: true },
  });
  phone.services.clock.setTo(`${daysAgo(1)}T18:40:00Z`);
  await quickEnter('bench 80 for 5');
  await see('Rest');

  phone.services.clock.setTo(NOW);
  phone.restart();
  await see('1-day streak');
  await see('No workouts today');
  await eventually(
    () => Object.values(phone.seen.get().healthStore),
    [{ endedAt: expect.stringContaining('T18:40') }],
  );
});

test('a workout with no completed set does not count for the streak', async () => {
  await openSession();
  await press('Finish');
  await openTab('Dashboard');
  await see('No workouts today');
  await see('0-day streak');
});
