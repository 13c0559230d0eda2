import { fields, fitText, TRANSCRIPT_LIMIT } from '@platespeak/rules/fields';
import { isSilence } from '@platespeak/rules/silence';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';
import { audioSchema } from './uploads.js';

/** The body of a call that takes the user's words, as text or as a recording. */
export function spokenBody(shape) {
  return z
    .object({
      requestId: fields.id,
      transcript: fields.transcript.nullish(),
      audio: audioSchema.nullish(),
      ...shape,
    })
    .refine(
      ({ transcript, audio }) => typeof transcript === 'string' || audio,
      'Send a transcript or a recording',
    );
}

export async function wordsIn({ transcript, audio }, { aiClient, signal, ...about }) {
  const words = audio ? await aiClient.transcribe({ audio, ...about }, signal) : transcript;
  if (isSilence(words)) throw new ApiError('not_understood');
  return fitText(words, TRANSCRIPT_LIMIT);
}
