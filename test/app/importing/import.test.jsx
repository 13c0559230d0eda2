import { screen } from '@testing-library/react-native';
import { sampleHistory } from '../../../dev/sampleHistory/index.js';
import { control, eventually, openTab, press, see } from '../../support/app/gestures.js';
import { openApp } from '../../support/app/phone.jsx';
import { TODAY } from '../../support/records.js';

const STRONG = `Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes
2025-01-06 18:00:00,Push,Bench Press (Barbell),1,80,5,0,0,
2025-01-06 18:00:00,Push,Bench Press (Barbell),2,80,500,0,0,
2025-02-03 18:00:00,Push,Bench Press (Barbell),1,85,5,0,0,`;

async function choose(phone, text, file) {
  phone.fileToPick = { name: 'export.csv', text, ...file };
  await press(/^Import history/);
  await press('Choose a file');
}

async function openAndChoose(text, file) {
  const phone = await openApp();
  await press('Settings');
  await choose(phone, text, file);
  return phone;
}

async function importAndClose() {
  await press('Import');
  await press('Done');
}

test('an imported file shows its records in Progress', async () => {
  const phone = await openApp();
  await openTab('Progress');
  await choose(phone, STRONG);
  await importAndClose();
  await see('Bench Press');
  await see('Est. 1RM 99.2 kg · 3 Feb 2025');
});

test('the preview shows the span of dates and what is skipped', async () => {
  await openAndChoose(STRONG);
  await see('6 Jan 2025 to 3 Feb 2025');
  await see('Line 3: Reps must be from 1 to 100');
});

test('a file that names no unit waits for the user to say', async () => {
  const phone = await openAndChoose(STRONG.replace('kg', 'Weight'));
  expect(await control('Import')).toBeDisabled();
  await press('lb', 'radio');
  await press('Import');
  await eventually(() => phone.synced('setEntry'), [{ weight: 80, unit: 'lb' }, { unit: 'lb' }]);
});

test('the same file a second time adds nothing', async () => {
  const phone = await openAndChoose(STRONG);
  await importAndClose();
  await choose(phone, STRONG);
  await see('Nothing new to import');
});

test('an import can be undone', async () => {
  const phone = await openAndChoose(STRONG);
  await press('Import');
  await eventually(async () => (await phone.synced('workout')).length, 2);
  await press('Undo import');
  await eventually(async () => (await phone.synced('workout')).length, 0);
});

test('an import works offline, and its workouts stay out of the health store', async () => {
  const phone = await openApp({ profile: { healthSyncEnabled: true } });
  phone.setOnline(false);
  await press('Settings');
  await choose(phone, STRONG);
  await importAndClose();
  phone.setOnline(true);
  await eventually(
    () => phone.synced('workout'),
    Array(2).fill({ status: 'finished', healthSyncState: 'off' }),
  );
});

test.each([
  ['that is no export', 'Dear diary', {}, /not an export from Strong/],
  ['over 20 MB', STRONG, { size: 21 * 1024 * 1024 }, /over 20 MB/],
])('a file %s is refused', async (_, text, file, message) => {
  await openAndChoose(text, file);
  await see(message);
});

test('an export restores into another account whole, without its credits', async () => {
  const history = sampleHistory({ today: TODAY, days: 10 });
  const source = await openApp({
    records: history.filter(({ type }) => type !== 'profile'),
    balance: 99,
  });
  await press('Settings');
  await press('Export data');
  await press('Export');
  await eventually(() => source.sharedFiles.length, 1);
  screen.unmount();

  const target = await openAndChoose(source.sharedFiles[0].text, { name: 'export.json' });
  await importAndClose();

  const byId = (records) => Object.fromEntries(records.map((each) => [each.id, each]));
  for (const type of [
    'workout',
    'workoutExercise',
    'setEntry',
    'meal',
    'template',
    'goal',
    'bodyWeight',
  ]) {
    await eventually(async () => byId(await target.synced(type)), byId(await source.synced(type)));
  }
  expect(await target.balance()).toBe(10);
});
