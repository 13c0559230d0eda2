import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { releaseAudio } from './releaseAudio.js';

const LANGUAGE = 'en-US';

// The `end` event may never come, as when earbuds connect.
const LONGEST_WAIT_FOR_END_MS = 2500;

const OPTIONS = {
  lang: LANGUAGE,
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 3,
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  // The library's own category stops the user's music.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['duckOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    mode: 'default',
  },
};

// Hands-free listens for a whole workout, so the music stays up and ducks only for the trainer.
const HANDS_FREE_CATEGORY = {
  ...OPTIONS.iosCategory,
  categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
};

const ENDING_BY_ERROR = {
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  interrupted: 'interrupted',
  'not-allowed': 'denied',
};
const UNUSABLE = ['language-not-supported', 'service-not-allowed'];

// Null until it is known. A recognizer that claims to work and then refuses is not tried again.
let isUsable = null;

export async function canRecognizeOnDevice() {
  if (isUsable !== null) return isUsable;
  if (!recognizer.supportsOnDeviceRecognition()) return false;
  // Android rejects this where its speech service cannot list language packs, and recording serves.
  const [listing] = await Promise.allSettled([recognizer.getSupportedLocales({})]);
  if (listing.value?.installedLocales.includes(LANGUAGE)) isUsable = true;
  return isUsable === true;
}

/** A pause closes a segment, so one utterance arrives as several final results. */
function createTranscript() {
  const segments = [];
  let partial = '';
  const join = (parts) => parts.filter(Boolean).join(' ');
  const reading = (choose) =>
    join([...segments.map((segment) => choose(segment) || segment.finals[0]), partial]);

  return {
    add({ isFinal, results }) {
      const finals = results.map(({ transcript }) => transcript.trim());
      if (!finals[0]) return;
      if (isFinal) segments.push({ finals, partial });
      partial = isFinal ? '' : finals[0];
    },
    best: () => reading(({ finals }) => finals[0]),
    isSettled: () => partial === '',
    all() {
      const alternatives = [0, 1, 2].map((rank) => reading(({ finals }) => finals[rank]));
      const lastPartials = reading((segment) => segment.partial);
      return [...new Set([alternatives[0], lastPartials, ...alternatives])].filter(Boolean);
    },
  };
}

export async function recognize({ hints, isHandsFree, onWords, onLevel, until }) {
  const transcript = createTranscript();
  const subscriptions = [];
  const on = (name, listener) => subscriptions.push(recognizer.addListener(name, listener));
  let ending = null;
  let timer;

  on('result', (event) => {
    transcript.add(event);
    if (transcript.best()) onWords(transcript.best());
  });
  on('volumechange', ({ value }) => onLevel?.(Math.min(1, Math.max(0, value / 10))));
  on('error', ({ error }) => {
    if (UNUSABLE.includes(error)) isUsable = false;
    ending ??= ENDING_BY_ERROR[error] ?? 'failed';
  });
  const ended = new Promise((resolve) => on('end', () => resolve('ended')));

  try {
    recognizer.start({
      ...OPTIONS,
      ...(isHandsFree && { iosCategory: HANDS_FREE_CATEGORY }),
      contextualStrings: hints,
    });
    const reason = await Promise.race([ended, until]);
    if (reason === 'cancel') ending = 'cancelled';
    if (reason === 'cancel') recognizer.abort();
    if (reason === 'finish') recognizer.stop();

    const tooLong = new Promise(
      (resolve) => (timer = setTimeout(resolve, LONGEST_WAIT_FOR_END_MS)),
    );
    if ((await Promise.race([ended, tooLong])) !== 'ended') {
      ending ??= transcript.isSettled() ? 'finished' : 'stalled';
      recognizer.abort();
    }
    // An error that follows the final result, while stopping, has cost no words.
    if (reason === 'finish' && ending === 'failed' && transcript.isSettled()) ending = 'finished';
    return { transcripts: transcript.all(), audio: null, ending: ending ?? 'finished' };
  } finally {
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    await releaseAudio();
  }
}
