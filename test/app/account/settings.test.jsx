import {
  answerDialog,
  control,
  eventually,
  field,
  press,
  see,
  signInAs,
  type,
} from '../../support/app/gestures.js';
import { openApp, server, signedInPhone } from '../../support/app/phone.jsx';
import { mealOn, TODAY } from '../../support/records.js';

async function openSettings(options) {
  const phone = await openApp(options);
  await press('Settings');
  return phone;
}

/** Changes the unit while sync cannot get through. */
async function makeUnsentChange(phone) {
  phone.send = (url, options) =>
    url.endsWith('/sync')
      ? Promise.reject(new Error('No signal'))
      : outsideJest.fetch(url, options);
  await press('lb', 'radio');
}

test('a lift goal can be added', async () => {
  const phone = await openSettings();
  await press('Goals');
  await press('Add a lift goal');
  await type('Exercise', 'deads');
  await type('Target weight (kg)', '200');
  await press('Save goals');
  await eventually(async () => (await phone.synced('goal')).at(-1), {
    kind: 'liftWeight',
    exerciseName: 'Deadlift',
    target: 200,
  });
});

test('a new calorie goal reaches the Dashboard', async () => {
  await openSettings();
  await press('Goals');
  await type('Calories (kcal)', '1800');
  await press('Save goals');
  await see('Sign out');
  await press('Back');
  await see('1,800 kcal left');
});

test('the export holds changes that have not been sent', async () => {
  const phone = await openSettings();
  await makeUnsentChange(phone);
  await press('Export data');
  await press('Export');
  await eventually(() => JSON.parse(phone.sharedFiles[0].text), {
    version: 1,
    records: [{ type: 'profile', weightUnit: 'lb' }],
    creditLedger: [{ delta: 10 }],
  });
});

test('meals export as CSV', async () => {
  const phone = await openSettings({ records: [mealOn(TODAY, 'Porridge', 400)] });
  await press('Export data');
  await press(/^Meals/, 'radio');
  await press('Export');
  await eventually(
    () => phone.sharedFiles,
    [{ name: 'platespeak-meals.csv', text: expect.stringContaining('Porridge,1 bowl,400') }],
  );
});

test('signing out clears the phone and the widget', async () => {
  const phone = await openSettings();
  await press('Sign out');
  await field('E-mail address');
  expect(await phone.services.storage.getAllKeys()).toEqual([]);
  await eventually(phone.seen.get, { widget: null });
});

test('signing out with unsent changes warns first', async () => {
  const phone = await openSettings();
  await makeUnsentChange(phone);
  await press('Sign out');
  expect(await answerDialog('Cancel')).toContain('1 change will stay only on this phone');
  expect(phone.session).not.toBeNull();
});

test('deleting the account names the credits, then wipes the server and the phone', async () => {
  const phone = await openSettings({ records: [mealOn(TODAY, 'Porridge', 400)] });
  await press('Delete account');
  expect(await answerDialog('Delete everything')).toContain('10 credits');
  await field('E-mail address');
  expect(await phone.synced('meal')).toHaveLength(0);
  expect(await phone.services.storage.getAllKeys()).toEqual([]);
  expect(phone.session).toBeNull();
});

describe('when the token expires with a change queued', () => {
  async function expireToken() {
    const phone = await openSettings();
    const { user } = phone.session;
    await server.database.query('DELETE FROM tokens WHERE user_id = $1', [user.id]);
    await press('lb', 'radio');
    await field('E-mail address');
    return { phone, user };
  }

  test('the same user gets it on signing in again', async () => {
    const { phone, user } = await expireToken();
    await signInAs(user.email);
    await eventually(() => phone.synced('profile'), [{ weightUnit: 'lb' }]);
  });

  test('another user sees none of it', async () => {
    await expireToken();
    const other = await signedInPhone();
    await signInAs(other.session.user.email);
    await press('Settings');
    expect(await control('kg', 'radio')).toBeChecked();
  });
});
