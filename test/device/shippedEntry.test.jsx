import './nativeLibraries.js';
import { fireEvent, render, waitFor } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { AppRegistry } from 'react-native';
import { control, eventually, press, see, signInAs } from '../support/app/gestures.js';
import { server, signedInPhone } from '../support/app/phone.jsx';

function launchShippedApp() {
  process.env.EXPO_PUBLIC_BACKEND_URL = server.url;
  global.fetch = outsideJest.fetch;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../app/index.js');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
}

test('the shipped entry signs in, hears a set and answers aloud, on its real adapters', async () => {
  const account = await signedInPhone();
  launchShippedApp();
  await signInAs(account.session.user.email);

  const mic = await control('Log by voice');
  fireEvent(mic, 'pressIn');
  await waitFor(() => expect(recognizer.start).toHaveBeenCalled());
  recognizer.emit('result', { isFinal: true, results: [{ transcript: 'bench 80 for 5' }] });
  await see('bench 80 for 5');
  fireEvent(mic, 'pressOut');
  await press('Save');

  await eventually(
    () => speak.mock.calls.map(([words]) => words),
    ['Bench Press, 5 reps at 80 kilos.', expect.stringContaining('Strong work.')],
  );
  await eventually(() => account.synced('setEntry'), [{ weight: 80, reps: 5 }]);
});
