import { screen } from '@testing-library/react-native';
import { press, swipeAway } from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';
import { mealOn, TODAY } from '../support/records.js';

test('a swiped meal leaves the totals, and undo brings it back', async () => {
  await openApp({ records: [mealOn(TODAY, 'Porridge', 400)] });
  await press('Food Log');

  await swipeAway(/^Porridge/);
  expect(await screen.findByLabelText(/^0 of [\d,]+ kcal/)).toBeOnTheScreen();

  await press('Undo');
  expect(await screen.findByLabelText(/^400 of [\d,]+ kcal/)).toBeOnTheScreen();
});
