import './nativeLibraries.js';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { microphone } from '../../app/src/device/microphone.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

async function startListening(options) {
  let stop;
  const until = new Promise((resolve) => (stop = resolve));
  const heard = microphone.listen({
    hints: ['Zercher Squat'],
    onWords: jest.fn(),
    until,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { heard, stop };
}

function result(isFinal, ...transcripts) {
  recognizer.emit('result', {
    isFinal,
    results: transcripts.map((transcript) => ({ transcript })),
  });
}

test('it recognizes on the device, through pauses, with the hints', async () => {
  (await startListening()).stop('cancel');
  expect(recognizer.start.mock.lastCall[0]).toMatchObject({
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    contextualStrings: ['Zercher Squat'],
  });
});

test('segments on both sides of a pause make one transcript', async () => {
  const { heard, stop } = await startListening();
  result(true, 'squat 3 sets of 5');
  result(true, ' at 100 kilos');
  stop('finish');
  expect(await heard).toMatchObject({
    transcripts: ['squat 3 sets of 5 at 100 kilos'],
    ending: 'finished',
  });
});

test('the last partial and the alternatives follow the final transcript', async () => {
  const { heard, stop } = await startListening();
  result(false, '315 for three');
  result(true, '310 543', '315 43');
  stop('finish');
  expect((await heard).transcripts).toEqual(['310 543', '315 for three', '315 43']);
});

test('a partial result and then nothing ends as stalled, with its words', async () => {
  const { heard, stop } = await startListening();
  recognizer.stop.mockImplementationOnce(() => {});
  result(false, 'squat 100');
  stop('finish');
  await jest.advanceTimersByTimeAsync(2500);
  expect(await heard).toMatchObject({ transcripts: ['squat 100'], ending: 'stalled' });
});

test('an error while stopping does not spoil a final result', async () => {
  const { heard, stop } = await startListening();
  recognizer.stop.mockImplementationOnce(() => [
    recognizer.emit('error', { error: 'client' }),
    recognizer.emit('end'),
  ]);
  result(true, 'squat 100 for 5');
  stop('finish');
  expect((await heard).ending).toBe('finished');
});

test.each([
  ['no-speech', 'finished'],
  ['interrupted', 'interrupted'],
  ['audio-capture', 'failed'],
])('the error %s ends it as %s', async (error, ending) => {
  const { heard } = await startListening();
  recognizer.emit('error', { error });
  recognizer.emit('end');
  expect((await heard).ending).toBe(ending);
});

test.each([
  ['finishing', (stop) => stop('finish')],
  ['cancelling', (stop) => stop('cancel')],
  ['failing', () => [recognizer.emit('error', { error: 'busy' }), recognizer.emit('end')]],
])("%s gives up the audio session where there is one, which is iOS's", async (_, end) => {
  const { heard, stop } = await startListening();
  recognizer.setAudioSessionActiveIOS.mockClear();
  end(stop);
  await heard;
  const released = { ios: [[false, { notifyOthersOnDeactivation: true }]], android: [] };
  expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual(released[Platform.OS]);
});

test('a denied microphone is never opened', async () => {
  recognizer.getMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { heard } = await startListening();
  expect((await heard).ending).toBe('denied');
  expect(recognizer.start).not.toHaveBeenCalled();
});
