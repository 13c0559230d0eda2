import { speak, stop } from 'expo-speech';

// An engine that never reports back must not keep the microphone waiting for its turn.
const LONGEST_WAIT = { ms: 5000, msPerCharacter: 150 };

/** Resolves when the words have been said, or stopped. */
export function speakToTheEnd(words, options) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => resolve(stop()),
      LONGEST_WAIT.ms + words.length * LONGEST_WAIT.msPerCharacter,
    );
    speak(words, {
      ...options,
      language: 'en-US',
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  }).finally(() => clearTimeout(timer));
}
