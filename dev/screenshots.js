// Makes the README's pictures, from the test login.
import { startPreview } from './previewDriver.js';
import { TEST_LOGIN } from './server/testLogin.js';

const preview = await startPreview();
try {
  const { page, phone, press, say, signIn } = await preview.open();
  const openTab = (name) => phone.getByRole('tab', { name }).click();

  async function shoot(name) {
    // Long enough for a sheet to rise and a ring to fill.
    await page.waitForTimeout(1200);
    await page.locator('iframe').screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await signIn(TEST_LOGIN);
  await say('two eggs and toast for breakfast');
  await shoot('voice-log');
  await press('Save');
  await say('chicken breast, 300 g rice, avocado and a protein shake for lunch');
  await press('Save');

  await openTab('Workouts');
  await press('Start Upper A');
  await press(/^Done/);
  await say('bench 90 for 5');
  await press('Save');
  await phone.getByText(/shoulder blades/).waitFor();
  await press('Dismiss message');
  await shoot('session');
  await press('Finish');
  await press('Finish workout');
  await press('Done');

  await openTab('Progress');
  await phone.getByText('Trends').evaluate((heading) => heading.scrollIntoView());
  await shoot('progress');
  await openTab('Dashboard');
  await shoot('dashboard');
} finally {
  await preview.close();
}
