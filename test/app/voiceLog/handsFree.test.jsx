import { screen } from '@testing-library/react-native';
import {
  control,
  eventually,
  openMicrophoneOf,
  openTab,
  press,
  see,
  seeNo,
  startEmptyWorkout,
} from '../../support/app/gestures.js';
import { openApp, server } from '../../support/app/phone.jsx';
import { templateOf } from '../../support/records.js';

async function startHandsFree(options) {
  const plan = templateOf('Legs', [
    ['Squat', 3, 5, 100],
    ['Leg Press', 1, 10, 180],
  ]);
  const phone = await openApp({ records: [plan], ...options });
  await openTab('Workouts');
  await press('Start Legs');
  await press('Hands-free', 'switch');
  await see(/^Mic is open/);
  return phone;
}

/** Says something, and waits for the trainer's answer to it. */
async function exchange(phone, words, answer) {
  const alreadySpoken = phone.spoken().length;
  (await openMicrophoneOf(phone)).hear(words, { ending: 'finished' });
  await eventually(() => phone.spoken().slice(alreadySpoken), expect.stringContaining(answer));
}

const isOff = () => screen.findByRole('switch', { name: 'Hands-free', checked: false });

test('a whole workout is logged with no touches', async () => {
  const phone = await startHandsFree();

  await exchange(phone, 'squat 100 for 5', 'Strong work.');
  phone.services.clock.advance(121_000);
  await eventually(
    phone.spoken,
    expect.stringContaining('Rest is over. Next: Squat, 5 reps at 100 kilos.'),
  );
  await exchange(phone, 'done', 'Squat, 5 reps at 100 kilos.');
  await exchange(phone, 'thirty more seconds', '30 seconds more.');
  await exchange(phone, 'skip rest', 'Rest skipped.');
  await exchange(phone, '115 for 4', 'Strong work.');
  await exchange(phone, 'no, 105', 'Changed to Squat, 4 reps at 105 kilos.');
  await exchange(phone, 'curls 20 for 10', 'Strong work.');
  await exchange(phone, 'undo', 'Undone');
  await exchange(phone, "what's next", 'Next: Leg Press, 10 reps at 180 kilos.');
  await exchange(phone, 'done', 'Leg Press');
  await exchange(phone, 'finish workout', 'Say yes or no.');
  await exchange(phone, 'yes', 'Workout finished.');

  await see('100 kg × 5 (2 sets), 105 kg × 4');
  await see('180 kg × 10');
  await seeNo(/^Dumbbell Bicep Curl$/);
  expect(await phone.balance()).toBe(7);
});

test('chatter never leaves the phone', async () => {
  const phone = await startHandsFree();
  phone.services.microphone.open.get().hear('are you using this bench', { ending: 'finished' });
  await see(/are you using this bench/);
  await exchange(phone, "what's next", 'Next:');
  expect(server.aiClient.calls).toHaveLength(0);
});

test('a form tip is given once for each exercise', async () => {
  const phone = await startHandsFree();
  await exchange(phone, 'squat 100 for 5', 'Strong work.');
  await exchange(phone, 'same again', 'Strong work.');
  expect(phone.spoken().match(/Keep your chest up/g)).toHaveLength(1);
});

test('when the AI fails it says so, and keeps the set', async () => {
  const phone = await startHandsFree();
  server.aiClient.failWith();
  await exchange(phone, 'squat 100 for 5', 'The trainer could not answer.');
  expect(await control('Squat set 1', 'checkbox')).toBeChecked();
});

test('it says when the credits have run out, and stops', async () => {
  const phone = await startHandsFree({ balance: 1 });
  await exchange(phone, 'squat 100 for 5', 'You are out of credits');
  expect(await isOff()).toBeOnTheScreen();
});

test('it says when the connection drops', async () => {
  const phone = await startHandsFree();
  phone.setOnline(false);
  await eventually(phone.spoken, expect.stringContaining('The connection dropped'));
});

test('it closes the microphone in the background', async () => {
  const phone = await startHandsFree();
  phone.services.appState.set(false);
  await isOff();
  expect(phone.services.microphone.open.get()).toBeNull();
});

test('without on-device recognition it says why it cannot start', async () => {
  await openApp({ settings: { microphone: 'recording' } });
  await startEmptyWorkout();
  await press('Hands-free', 'switch');
  await see(/needs on-device speech recognition/);
});
