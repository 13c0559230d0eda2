import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { canRecognizeOnDevice, recognize } from './recognizer.js';
import { record } from './recorder.js';

/** Asks for the microphone if need be, and gives 'onDevice', 'recording' or 'denied'. */
async function prepare() {
  // On Android even a needless request pauses the app, which would end hands-free.
  const isAllowed =
    (await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync()).granted ||
    (await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()).granted;
  if (!isAllowed) return 'denied';
  return (await canRecognizeOnDevice()) ? 'onDevice' : 'recording';
}

export const microphone = {
  prepare,

  /**
   * Listens until the promise `until` gives 'finish' or 'cancel'. Resolves to
   * `{ transcripts, audio, ending }`, with the likeliest transcript first. The ending is 'finished',
   * 'cancelled', 'stalled', 'interrupted', 'failed' or 'denied'.
   */
  async listen(options) {
    const way = await prepare();
    if (way === 'onDevice') return recognize(options);
    // Hands-free hears the whole gym, and none of that may leave the phone.
    if (way === 'recording' && !options.isHandsFree) return record(options);
    return { transcripts: [], audio: null, ending: way === 'denied' ? 'denied' : 'failed' };
  },
};
