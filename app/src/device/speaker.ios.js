import { stop } from 'expo-speech';
import { speakToTheEnd } from './speak.js';

export const speaker = {
  // In a session of its own, iOS ducks the music and brings it back.
  say: (words) => speakToTheEnd(words, { useApplicationAudioSession: false }),
  stop,
};
