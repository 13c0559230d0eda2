// What a user does and sees.
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { server } from './phone.jsx';

const user = userEvent.setup();

jest.spyOn(Alert, 'alert');
afterEach(() => Alert.alert.mockClear());

/** Waits for the text to be on screen. */
export async function see(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function seeNo(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Of several, the last is the one in front. */
export async function control(name, role = 'button') {
  return (await screen.findAllByRole(role, { name })).at(-1);
}

export async function press(name, role = 'button') {
  await user.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function openTab(name) {
  await user.press((await screen.findAllByText(name)).at(-1));
}

export async function field(label) {
  return (await screen.findAllByLabelText(label)).at(-1);
}

export async function type(label, text) {
  await user.paste(await field(label), text);
}

/** Gestures are measured natively, so this starts from the end of the swipe. */
export async function swipeAway(name) {
  const row = await control(name);
  fireEvent(row, 'swipeableOpen');
}

/** Taps a button of the system dialog, and gives the dialog's words. */
export async function answerDialog(label) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [title, message, buttons] = Alert.alert.mock.lastCall;
  Alert.alert.mockClear();
  buttons.find((button) => button.text === label).onPress();
  return `${title} ${message}`;
}

export async function openMicrophoneOf(phone) {
  const { open } = phone.services.microphone;
  await waitFor(() => expect(open.get()).not.toBeNull());
  return open.get();
}

/** Holds the mic, speaks, and lets go. */
export async function say(phone, words, { mic: label = 'Log by voice', ...how } = {}) {
  const mic = await control(label);
  fireEvent(mic, 'pressIn');
  const microphone = await openMicrophoneOf(phone);
  phone.services.clock.advance(1000);
  microphone.hear(words, how);
  fireEvent(mic, 'pressOut');
}

export function eventually(read, expected) {
  return waitFor(async () => expect({ value: await read() }).toMatchObject({ value: expected }));
}

export async function startEmptyWorkout() {
  await openTab('Workouts');
  await press('Start an empty workout');
}

export async function quickEnter(phrase) {
  await type('Quick entry', phrase);
  await press('Log typed sets');
}

export async function signInAs(email) {
  await type('E-mail address', email);
  await press('Send me a code');
  await field('Code');
  await type('Code', server.lastCodeFor(email));
}
