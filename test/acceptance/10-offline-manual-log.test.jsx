import { screen } from '@testing-library/react-native';
import {
  control,
  eventually,
  press,
  see,
  startEmptyWorkout,
  type,
} from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';

test('offline, a set is saved by hand with voice disabled, and syncs on reconnect', async () => {
  const phone = await openApp();
  phone.setOnline(false);
  await startEmptyWorkout();

  await press('Add exercise');
  await press('Squat');
  await press('Enter the next set');
  await type('Weight (kg)', '100');
  await type('Reps', '5');
  await press('Log set');

  expect(
    await screen.findByRole('checkbox', { name: 'Squat set 1', checked: true }),
  ).toBeOnTheScreen();
  await see('Needs connection');
  expect(await control('Log by voice')).toBeDisabled();
  expect(await phone.synced('setEntry')).toHaveLength(0);

  phone.setOnline(true);
  await eventually(() => phone.synced('setEntry'), [{ reps: 5, weight: 100 }]);
});
