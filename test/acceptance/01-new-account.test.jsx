import { screen } from '@testing-library/react-native';
import { press, see, signInAs } from '../support/app/gestures.js';
import { createPhone } from '../support/app/phone.jsx';

test('a new account reaches an empty Dashboard with 10 credits', async () => {
  createPhone().launch();

  await signInAs('new@example.com');
  for (let step = 1; step < 5; step += 1) await press('Continue');
  await press('Agree and start');

  await see('No workouts today');
  await see('10 credits');
  expect(screen.getByLabelText(/^0 of [\d,]+ kcal/)).toBeOnTheScreen();
});
