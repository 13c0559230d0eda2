import { screen } from '@testing-library/react-native';
import {
  field,
  press,
  quickEnter,
  see,
  seeNo,
  startEmptyWorkout,
} from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';
import { daysAgo, mealOn, TODAY } from '../../support/records.js';

test('storage that cannot be read at launch gives an error with a retry, and loses nothing', async () => {
  const phone = await openApp({ records: [mealOn(TODAY, 'Porridge', 400)] });
  phone.setOnline(false);
  const reading = jest
    .spyOn(phone.services.storage, 'multiGet')
    .mockRejectedValue(new Error('I/O'));
  phone.restart();
  await see(/could not read its data/);

  reading.mockRestore();
  await press('Try again');
  expect(await screen.findByLabelText(/^400 of/)).toBeOnTheScreen();
});

test('full storage tells the user, and keeps what they typed', async () => {
  const phone = await openApp();
  await startEmptyWorkout();
  await field('Quick entry');
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await quickEnter('bench 80 for 5');
  await see(/Free up some space/);
  await seeNo('80 kg × 5');
  expect(screen.getByDisplayValue('bench 80 for 5')).toBeOnTheScreen();
});

test('a change that the server rejects is shown', async () => {
  const phone = await openApp({ records: [mealOn(daysAgo(1), 'Porridge', 400)] });
  phone.send = (url, { body, ...options }) =>
    outsideJest.fetch(url, { ...options, body: body?.replace('"kcal":400', '"kcal":9000') });
  await press('Food Log');
  await press('Log Porridge again');
  await press('Back');
  await see(`Porridge, ${TODAY}: Calories must be from 0 to 3000`);
});

test('after a crash, the error boundary offers a way back', async () => {
  const phone = await openApp();
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(phone.services, 'keepAwake').mockImplementation(() => {
    throw new Error('A bug');
  });
  await startEmptyWorkout();
  await press('Try again');
  await see('Today');
  logging.mockRestore();
});
