import { control, openTab, press, see, seeNo } from '../../support/app/gestures.js';
import { openApp, server } from '../../support/app/phone.jsx';

async function openScan(options) {
  const phone = await openApp(options);
  await openTab('Workouts');
  await press(/^Scan a board/);
  return phone;
}

test('a scanned board starts as a workout, with its notes', async () => {
  await openScan();
  await press('Choose from gallery');
  await press('Start workout');
  await see('@ 80%');
  expect(await control('Squat set 5', 'checkbox')).not.toBeChecked();
});

test('a scanned board can be saved as a template', async () => {
  await openScan();
  await press('Choose from gallery');
  await press('Save as template');
  expect(await control('Start Monday board')).toBeOnTheScreen();
});

test('with the camera denied, only the gallery is offered', async () => {
  await openScan({ settings: { camera: 'denied' } });
  await press('Use the camera');
  await seeNo('Use the camera');
  expect(await control('Choose from gallery')).toBeEnabled();
});

test('a photo with no workout on it is refunded', async () => {
  const phone = await openScan();
  server.aiClient.answerWith('readBoard', { understood: false });
  await press('Choose from gallery');
  await see(/No workout was found/);
  expect(await phone.balance()).toBe(10);
});

test('one credit is too few, so the Store opens', async () => {
  await openScan({ balance: 1 });
  await press('Choose from gallery');
  await see('Store');
});

test('offline, a scan needs a connection', async () => {
  const phone = await openScan();
  phone.setOnline(false);
  await see('Needs connection');
  expect(await control('Choose from gallery')).toBeDisabled();
});
