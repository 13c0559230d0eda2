import { control, eventually, openTab, press, see } from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';
import { daysAgo, mealOn, workoutOn } from '../../support/records.js';

async function openHistory(records, options) {
  const phone = await openApp({ records, ...options });
  await openTab('History');
  return phone;
}

async function openPastWorkout(more) {
  const phone = await openHistory(workoutOn(daysAgo(1), 'bench 80 for 5', more));
  await press('Tuesday 3 March, workout');
  await press(/^Push day/);
  return phone;
}

test('a day on the calendar shows its workouts and meals', async () => {
  await openHistory([workoutOn(daysAgo(2), 'bench 80 for 5'), mealOn(daysAgo(2), 'Porridge', 400)]);
  await press('Monday 2 March, workout, meals');
  await see('Push day');
  await see('Porridge');
});

test('the list reaches back years, offline', async () => {
  const phone = await openHistory(workoutOn('2019-05-06', 'bench 80 for 5'));
  phone.setOnline(false);
  phone.restart();
  await openTab('History');
  await press('Show list');
  await see('6 May 2019');
});

test('a past set can be corrected', async () => {
  const phone = await openPastWorkout();
  await press(/^Bench Press set 1,/);
  await press('Increase Reps');
  await press('Save');
  await eventually(() => phone.synced('setEntry'), [{ reps: 6 }]);
});

test('a forgotten set can be added to a past workout', async () => {
  await openPastWorkout();
  await press('Add set to Bench Press');
  await press('Save');
  expect(await control('Bench Press set 2, 80 kg × 5')).toBeOnTheScreen();
});

test('a workout moves to another day with its sets', async () => {
  const phone = await openPastWorkout();
  await press('Rename, move or delete');
  await press('Previous day');
  await press('Save');
  await eventually(
    () => phone.synced('workout'),
    [{ localDay: daysAgo(2), startedAt: `${daysAgo(2)}T07:00:00.000Z` }],
  );
  await eventually(() => phone.synced('setEntry'), [{ localDay: daysAgo(2) }]);
});

test('a past workout can be repeated', async () => {
  await openPastWorkout();
  await press('Repeat workout');
  await see('Done: 80 kg × 5');
});

test('a past workout can be saved as a template', async () => {
  const phone = await openPastWorkout();
  await press('Save as template');
  await press('Save template');
  await eventually(
    () => phone.synced('template'),
    [{ name: 'Push day', exercises: [{ name: 'Bench Press', weight: 80 }] }],
  );
});

test('a deleted workout comes back whole with undo', async () => {
  await openPastWorkout();
  await press('Rename, move or delete');
  await press('Delete workout');
  await see('Nothing logged');
  await press('Undo');
  await see('1 set · 400 kg');
});

test('deleting a synced workout says that the health copy stays', async () => {
  await openPastWorkout({ healthSyncState: 'synced' });
  await press('Rename, move or delete');
  await press('Delete workout');
  await see(/Its copy stays in Health/);
});

test('a failed health sync shows, and can be tried again', async () => {
  const phone = await openPastWorkout({ healthSyncState: 'failed', healthSyncAttempts: 3 });
  await see('Health sync failed');
  await press('Try again');
  await eventually(() => phone.synced('workout'), [{ healthSyncState: 'synced' }]);
});
