import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPreview } from '../../dev/previewDriver.js';
import { createTestDatabase } from '../support/testDatabase.js';

test('a new user signs in, says a set and a meal, reloads, and sees both', async (t) => {
  const database = await createTestDatabase();
  const preview = await startPreview({ databaseUrl: database.url });
  t.after(() => preview.close().then(database.drop));
  const { page, phone, press, say, signIn } = await preview.open();

  await signIn('new@example.com');
  for (let step = 1; step < 5; step += 1) await press('Skip');
  await press('Agree and start');
  await say('squat 3 sets of 5 at 100 kilos');
  await press('Save');
  await say('two eggs and toast');
  await press('Save');
  await phone.getByText('Voice Log').waitFor({ state: 'detached' });
  await page.reload();

  assert.match(await phone.getByText(/^\d+ sets/).innerText(), /^3 sets/);
  assert.match(await phone.getByLabel(/kcal left$/).innerText(), /^216/);
});
