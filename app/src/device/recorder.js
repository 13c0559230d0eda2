import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { releaseAudio } from './releaseAudio.js';

// Mono AAC in m4a. The low-quality preset is AMR on Android, which speech models do not take.
const FORMAT = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  sampleRate: 16_000,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

const QUIETEST_DB = -50;
const SHORTEST_MS = 500;

async function recordUntil(recorder, { onLevel, until }) {
  await recorder.prepareToRecordAsync(FORMAT);
  recorder.record();
  const reportLevel = () =>
    onLevel(Math.max(0, 1 - (recorder.getStatus().metering ?? QUIETEST_DB) / QUIETEST_DB));
  const meter = setInterval(reportLevel, 100);
  const reason = await until;
  clearInterval(meter);
  const isWorthSending = reason === 'finish' && recorder.getStatus().durationMillis >= SHORTEST_MS;
  await recorder.stop();

  const file = new File(recorder.uri);
  const audio = isWorthSending ? { base64: await file.base64(), mimeType: 'audio/mp4' } : null;
  if (file.exists) file.delete();
  return { transcripts: [], audio, ending: reason === 'finish' ? 'finished' : 'cancelled' };
}

/** For a phone with no on-device recognition: the backend transcribes what this records. */
export async function record(options) {
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
  const recorder = new AudioModule.AudioRecorder({ ...FORMAT, ...FORMAT[Platform.OS] });
  try {
    return await recordUntil(recorder, options);
  } finally {
    recorder.release();
    await releaseAudio();
  }
}
