import './nativeLibraries.js';
import { AudioModule } from 'expo-audio';
import { File } from 'expo-file-system';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { microphone } from '../../app/src/device/microphone.js';

const recording = new File('file:///cache/speech.m4a');

beforeEach(() => {
  jest.clearAllMocks();
  recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: [] });
  recording.write('sound');
});

const listen = (how, options) =>
  microphone.listen({ until: Promise.resolve(how), onLevel: jest.fn(), ...options });

test('with no language pack, speech is recorded as mono m4a', async () => {
  expect((await listen('finish')).audio).toEqual({ base64: btoa('sound'), mimeType: 'audio/mp4' });
  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
  });
});

test('the recognizer never runs beside the recorder', async () => {
  await listen('finish');
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('a cancelled recording is neither sent nor kept', async () => {
  expect([(await listen('cancel')).audio, recording.exists]).toEqual([null, false]);
});

test('hands-free never records', async () => {
  await listen('finish', { isHandsFree: true });
  expect(AudioModule.AudioRecorder).not.toHaveBeenCalled();
});
