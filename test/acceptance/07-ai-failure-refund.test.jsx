import { press, say, see } from '../support/app/gestures.js';
import { openApp, server } from '../support/app/phone.jsx';

test('when the AI fails, the user sees an error and keeps 5 credits', async () => {
  const phone = await openApp({ balance: 5 });
  server.aiClient.failWith();

  await say(phone, 'squat 3 sets of 5 at 100 kilos');

  await see(/The AI could not answer/);
  expect(await phone.balance()).toBe(5);
  await press('Save');
  await see('5 credits');
});
