import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerDialog,
  control,
  eventually,
  field,
  openMicrophoneOf,
  press,
  quickEnter,
  say,
  see,
  startEmptyWorkout,
  type,
} from '../../support/app/gestures.js';
import { openApp, server } from '../../support/app/phone.jsx';
import { CANNED_ANSWERS } from '../../support/fakeAiClient.js';
import { daysAgo, workoutOn } from '../../support/records.js';

const SQUATS = 'squat 3 sets of 5 at 100 kilos';

/** Holds the AI's answer back until the returned function is called. */
function delayAnswer(job) {
  let release;
  const answer = new Promise((resolve) => (release = () => resolve(CANNED_ANSWERS[job])));
  server.aiClient.answerWith(job, () => answer);
  return release;
}

test('the reply is read aloud', async () => {
  const phone = await openApp();
  await say(phone, SQUATS);
  await press('Save');
  await eventually(
    phone.spoken,
    'Squat, 3 sets of 5 at 100 kilos. Keep your chest up. Rest 2 minutes. Strong work.',
  );
});

test('the words show while the mic is held', async () => {
  const phone = await openApp();
  fireEvent(await control('Log by voice'), 'pressIn');
  (await openMicrophoneOf(phone)).hear('squat three');
  await see('squat three');
});

test('a sure reading is saved without waiting for the AI, and the reply follows', async () => {
  const phone = await openApp();
  const answer = delayAnswer('readWorkout');
  await say(phone, SQUATS);
  await press('Save');
  await see(/^3 sets · /);

  answer();
  await see(/Keep your chest up/);
});

test('the numbers read back are the edited ones', async () => {
  const phone = await openApp();
  await say(phone, SQUATS);
  await type('Weight (kg)', '102,5');
  await press('Save');
  await eventually(phone.spoken, expect.stringContaining('3 sets of 5 at 102.5 kilos'));
});

test('words that the reader is unsure of are read by the model', async () => {
  const phone = await openApp();
  await say(phone, 'squats, the usual three sets');
  await see('3 sets of 100 kg × 5');
});

test('words that nobody understood stay in the field', async () => {
  const phone = await openApp();
  server.aiClient.answerWith('readWorkout', { understood: false });
  await say(phone, 'squat 3 somethings');
  await see("Couldn't understand, try again or type it");
  expect(screen.getByDisplayValue('squat 3 somethings')).toBeOnTheScreen();
});

test('a retry after a lost answer is charged once', async () => {
  const phone = await openApp();
  phone.send = (...call) =>
    outsideJest.fetch(...call).then(() => Promise.reject(new Error('Lost')));
  await say(phone, 'two eggs and toast');
  await see('Needs connection');

  phone.send = outsideJest.fetch;
  await press('Try again');
  await field('Meal name');
  expect(await phone.balance()).toBe(9);
});

test('a double tap on Save saves once', async () => {
  const phone = await openApp();
  await say(phone, SQUATS);
  const save = await control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await see(/Strong work/);
  await see(/^3 sets · /);
});

test('offline, the sheet says that it needs a connection', async () => {
  const phone = await openApp();
  phone.setOnline(false);
  await press('Log by voice');
  await see('Needs connection');
  expect(await control('Hold to talk')).toBeDisabled();
});

test('with the microphone denied, a set can be typed', async () => {
  await openApp({ settings: { microphone: 'denied' } });
  fireEvent(await control('Log by voice'), 'pressIn');
  await type('Type it', SQUATS);
  await press('Send');
  await see('3 sets of 100 kg × 5');
});

test('with no on-device recognition, the recording goes to the backend', async () => {
  const phone = await openApp({ settings: { microphone: 'recording' } });
  await startEmptyWorkout();
  await say(phone, SQUATS);
  await see('3 sets of 100 kg × 5');
  expect(server.aiClient.calls[0].job).toBe('transcribe');
});

test('the toggle outranks what the words sound like', async () => {
  await openApp();
  await press('Log by voice');
  await press('Meal', 'radio');
  await type('Hold the mic, or type', 'a dip');
  await press('Send');
  expect(await field('Meal name')).toBeOnTheScreen();
});

test('a readable partial is used when the final transcript is not', async () => {
  const phone = await openApp({ profile: { weightUnit: 'lb' } });
  await startEmptyWorkout();
  await quickEnter('deadlift 295 for 5');
  await say(phone, '310 543', { alternatives: ['315 for three'] });
  await press('Save');
  await eventually(phone.spoken, expect.stringContaining('Deadlift, 3 reps at 315 pounds.'));
});

test('the start of a longer sentence is not used in its place', async () => {
  const phone = await openApp();
  const sentence = 'squat 100 for 5, or maybe 6';
  await say(phone, sentence, { alternatives: ['squat 100 for 5'] });
  await eventually(() => server.aiClient.calls[0].input.transcript, sentence);
});

test('when the recognizer stalls, the words stay and nothing is charged', async () => {
  const phone = await openApp();
  await say(phone, 'squat 100 for 5', { ending: 'stalled' });
  expect(await screen.findByDisplayValue('squat 100 for 5')).toBeOnTheScreen();
  expect(server.aiClient.calls).toHaveLength(0);
});

test.each(['', 'you', 'Thank you for watching!'])(
  'silence heard as "%s" costs nothing',
  async (words) => {
    const phone = await openApp();
    await say(phone, words);
    await see("Couldn't understand, try again or type it");
    expect(server.aiClient.calls).toHaveLength(0);
  },
);

test('a weight far from history is asked about before it is saved', async () => {
  const phone = await openApp({ records: workoutOn(daysAgo(2), 'bench 80 for 5') });
  await say(phone, 'bench 280 for 5');
  await press('Save');
  expect(await answerDialog('Cancel')).toContain('far from your usual weight');
  expect(await phone.synced('setEntry')).toHaveLength(1);
});

test("the recognizer is given the user's exercises as hints", async () => {
  const phone = await openApp({ records: workoutOn(daysAgo(2), 'jefferson curl 2x8 at 20') });
  fireEvent(await control('Log by voice'), 'pressIn');
  expect((await openMicrophoneOf(phone)).hints).toContain('Jefferson Curl');
});

test('the Store opens when only the server knows that the credits are gone', async () => {
  const phone = await openApp();
  await server.setBalance(phone.session.user.id, 0);
  await say(phone, 'two eggs and toast');
  await see('Store');
});

test.each([
  ['brief', 'Squat, 3 sets of 5 at 100 kilos.'],
  ['off', ''],
])('spoken replies set to %s say "%s"', async (spokenReplies, spoken) => {
  const phone = await openApp({ profile: { spokenReplies } });
  await say(phone, SQUATS);
  await press('Save');
  await see(/Strong work/);
  expect(phone.spoken()).toBe(spoken);
});

test('closing the sheet on an unsaved card asks first', async () => {
  const phone = await openApp();
  await say(phone, SQUATS);
  await press('Close');
  await answerDialog('Keep editing');
  await see('3 sets of 100 kg × 5');
});
