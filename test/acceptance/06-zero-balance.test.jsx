import { press, see } from '../support/app/gestures.js';
import { openApp, server } from '../support/app/phone.jsx';

test('with no credits the mic opens the Store, and the AI is not called', async () => {
  await openApp({ balance: 0 });

  await press('Log by voice');

  await see('Store');
  expect(server.aiClient.calls).toHaveLength(0);
});
