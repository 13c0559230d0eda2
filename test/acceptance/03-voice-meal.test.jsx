import { screen } from '@testing-library/react-native';
import { eventually, press, say, see } from '../support/app/gestures.js';
import { openApp } from '../support/app/phone.jsx';

test('a spoken breakfast is saved with its macros, and the Dashboard counts it', async () => {
  const phone = await openApp();

  await say(phone, 'two eggs and toast for breakfast');
  await press('Save');

  expect(await screen.findByLabelText(/^220 of [\d,]+ kcal/)).toBeOnTheScreen();
  await see('15 g');
  await eventually(
    () => phone.synced('meal'),
    [
      {
        mealType: 'breakfast',
        totalKcal: 220,
        items: [{ proteinG: 12, carbsG: 1, fatG: 10 }, { name: 'Toast' }],
      },
    ],
  );
});
