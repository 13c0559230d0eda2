import { billing } from '../../../app/src/device/billing.js';
import { press, see } from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';

async function openStore(options) {
  const phone = await openApp(options);
  await press('Settings');
  await press(/^Buy credits/);
  return phone;
}

test('an approved purchase adds its pack', async () => {
  await openStore();
  await press(/^150 credits/, 'radio');
  await press('Buy 150 credits');
  await see('160 credits left');
});

test('a cancelled purchase changes nothing', async () => {
  const phone = await openStore({ settings: { purchase: 'cancel' } });
  await press('Buy 50 credits');
  await press('Restore purchases');
  await see('Every purchase is already in your balance');
  expect(await phone.balance()).toBe(10);
});

test('a failed purchase says so and changes nothing', async () => {
  const phone = await openStore({ settings: { purchase: 'fail' } });
  await press('Buy 50 credits');
  await see('The payment was declined.');
  expect(await phone.balance()).toBe(10);
});

test('restore mends a purchase that was cut off', async () => {
  const phone = await openStore();
  phone.send = () => Promise.reject(new Error('No signal'));
  await press('Buy 50 credits');
  await see(/have not been added yet/);

  phone.send = outsideJest.fetch;
  await press('Restore purchases');
  await see('60 credits left');
});

test('the shipped Billing says that purchases are not open yet', async () => {
  await openStore({ services: { billing } });
  await press('Buy 50 credits');
  await see('Purchases are not open yet.');
});
