import { LOG_LINK } from '@platespeak/rules/widget';
import { see, signInAs } from '../../support/app/gestures.js';
import { createPhone, openApp, server, signedInPhone } from '../../support/app/phone.jsx';

test("the widget's link opens the Voice Log sheet in a running app", async () => {
  const phone = await openApp();
  phone.services.links.set(LOG_LINK);
  await see('Voice Log');
});

test('the link opens the sheet from a cold start, through sign-in', async () => {
  const { session } = await signedInPhone();
  const phone = createPhone();
  phone.services.links.set(LOG_LINK);
  phone.launch();
  await signInAs(session.user.email);
  await see('Voice Log');
});

test('a link alone neither opens the microphone nor spends a credit', async () => {
  const phone = await openApp();
  phone.services.links.set(`${LOG_LINK}?heard=squat+100+for+5`);
  await see('Voice Log');
  expect(phone.services.microphone.open.get()).toBeNull();
  expect(server.aiClient.calls).toHaveLength(0);
});
