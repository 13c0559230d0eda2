import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  eventually,
  openTab,
  press,
  quickEnter,
  say,
  see,
  startEmptyWorkout,
  type,
} from '../../support/app/gestures.js';
import { openApp, server } from '../../support/app/phone.jsx';
import { CANNED_ANSWERS } from '../../support/fakeAiClient.js';

async function openCoach(options) {
  const phone = await openApp(options);
  await openTab('AI Coach');
  return phone;
}

async function ask(question) {
  await type('Message', question);
  await press('Send');
}

const replyWith = (more) =>
  server.aiClient.answerWith('replyAsTrainer', { ...CANNED_ANSWERS.replyAsTrainer, ...more });

const WORKOUT = {
  kind: 'workout',
  name: 'Quick legs',
  exercises: [{ name: 'squat', sets: 3, reps: 5, weight: 60, unit: 'kg' }],
};

test('a message gets a markdown reply for one credit', async () => {
  await openCoach();
  await ask('What next?');
  expect(await screen.findByText('2.5 kg')).toHaveStyle({ fontWeight: 'bold' });
  await see('9 credits');
});

test('a failed message is refunded, and its text is kept', async () => {
  const phone = await openCoach();
  server.aiClient.failWith();
  await ask('What next?');
  await see(/The AI could not answer/);
  expect(await screen.findByDisplayValue('What next?')).toBeOnTheScreen();
  expect(await phone.balance()).toBe(10);
});

test('dictation fills the message box', async () => {
  const phone = await openCoach();
  await say(phone, 'should I deload', { mic: 'Dictate' });
  expect(await screen.findByDisplayValue('should I deload')).toBeOnTheScreen();
});

test('the conversation can be read offline after a restart', async () => {
  const phone = await openCoach();
  await ask('What next?');
  await see('2.5 kg');
  phone.setOnline(false);
  phone.restart();
  await openTab('AI Coach');
  await see('2.5 kg');
  await see('Needs connection');
});

test('an old reply keeps the persona that wrote it', async () => {
  await openCoach({ profile: { persona: 'tough' } });
  await ask('What next?');
  await see('2.5 kg');
  await openTab('Dashboard');
  await press('Settings');
  await press(/^Friendly/, 'radio');
  await press('Back');
  await openTab('AI Coach');
  await ask('And then?');
  await see('Friendly');
  await see('Tough love');
});

test('a set that had not synced yet reaches the coach', async () => {
  const phone = await openApp();
  await startEmptyWorkout();
  phone.send = () => Promise.reject(new Error('No signal'));
  await quickEnter('squat 140 for 2');
  await press('Back');
  await openTab('AI Coach');
  await type('Message', 'How was that?');
  phone.send = outsideJest.fetch;
  await press('Send');
  await eventually(
    () => server.aiClient.calls[0].input.facts.days,
    [{ training: ['Squat: 140 kg × 2'] }],
  );
});

test('the user is told when a set could not be synced for the coach', async () => {
  const phone = await openApp();
  await startEmptyWorkout();
  phone.send = (url, options) =>
    url.endsWith('/sync')
      ? Promise.reject(new Error('No signal'))
      : outsideJest.fetch(url, options);
  await quickEnter('squat 140 for 2');
  await press('Back');
  await openTab('AI Coach');
  await ask('How was that?');
  await see(/may not see your latest changes/);
});

test('a proposed workout can be started', async () => {
  await openCoach();
  replyWith({ proposal: WORKOUT });
  await press('Plan a workout for today');
  await press('Start');
  await see('Done: 60 kg × 5');
});

test('a proposed workout can be saved as a template', async () => {
  const phone = await openCoach();
  replyWith({ proposal: WORKOUT });
  await press('Plan a workout for today');
  await press('Save as template');
  await eventually(() => phone.synced('template'), [{ name: 'Quick legs' }]);
});

test('proposed targets change nothing until they are applied', async () => {
  const phone = await openCoach();
  replyWith({ proposal: { kind: 'targets', targets: { calories: 2000, protein: 150, fat: 60 } } });
  await press('Set my targets for a slow cut');
  await see('Proposed daily targets');
  expect(await phone.synced('goal')).toHaveLength(0);

  await press('Apply');
  await eventually(
    () => phone.synced('goal'),
    [{ target: 2000 }, { target: 150 }, { target: 215 }, { target: 60 }],
  );
});

test('a reply loads no image', async () => {
  await openCoach();
  replyWith({ text: 'Look ![chart](https://example.com/chart.png)' });
  await ask('Show me');
  await see(/^Look/);
  expect(screen.root.findAllByType('Image')).toHaveLength(0);
});

test('only https links open', async () => {
  await openCoach();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  replyWith({ text: '[Guide](https://example.com/guide)\n\n[Call](tel:123)' });
  await ask('Any links?');
  fireEvent.press(await screen.findByText(/Call/));
  fireEvent.press(screen.getByText('Guide'));
  expect(openURL.mock.calls).toEqual([['https://example.com/guide']]);
});

test('"Buy credits" opens the Store', async () => {
  await openCoach();
  await press('Buy credits');
  await see('Store');
});
