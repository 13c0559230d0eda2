import { screen } from '@testing-library/react-native';
import { eventually, press, see, seeNo, type } from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';
import { mealOn, TODAY } from '../support/records.js';

test('a meal changed from 400 to 350 kcal shows on the Dashboard, marked as edited', async () => {
  const phone = await openApp({ records: [mealOn(TODAY, 'Porridge', 400)] });

  await press('Food Log');
  await press(/^Porridge/);
  await type('Calories (kcal)', '350');
  await press('Save');
  await seeNo('Edit Meal');
  await press('Back');

  await see('No workouts today');
  expect(screen.getByLabelText(/^350 of [\d,]+ kcal/)).toBeOnTheScreen();
  await eventually(() => phone.synced('meal'), [{ totalKcal: 350, editedByUser: true }]);
});
