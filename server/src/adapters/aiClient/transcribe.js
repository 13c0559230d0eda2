import { toFile } from 'openai';
import { AUDIO_EXTENSIONS } from '../../features/trainer/uploads.js';
import { connect, failWithoutQuoting } from './provider.js';

// A speech model takes its prompt as earlier speech, and may repeat it when it hears only noise.
// So these hold the vocabulary, but nothing that could be logged as a set or a meal.
const VOCABULARY = {
  workout: 'Gym log: sets, reps, kilos, pounds, RPE. Squat, bench press, deadlift, row, curl.',
  meal: 'Food log: calories, grams, protein, carbs, fat.',
  coach: 'Training and nutrition: sets, reps, deload, macros.',
};

// Whisper reads only the last 224 tokens of a prompt.
const MOST_HINTS = 35;

export function createTranscriber(settings) {
  const provider = settings && connect(settings);

  return async function transcribe({ audio, topic, hints = [] }, signal) {
    if (!provider) throw new Error('Set AI_TRANSCRIPTION_MODEL to accept recordings.');
    // Providers tell the format by the file's name.
    const name = `speech.${AUDIO_EXTENSIONS[audio.mimeType]}`;
    const file = await toFile(Buffer.from(audio.base64, 'base64'), name, { type: audio.mimeType });
    const prompt = `${VOCABULARY[topic]} ${hints.slice(0, MOST_HINTS).join(', ')}`.trim();
    const { text } = await provider.audio.transcriptions
      .create({ file, model: settings.model, language: 'en', prompt }, { signal })
      .catch(failWithoutQuoting);
    if (typeof text !== 'string') throw new Error('The AI call failed: no transcript came back');
    return text.trim();
  };
}
