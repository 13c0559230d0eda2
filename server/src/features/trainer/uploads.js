// Recordings and photos arrive as base64. They are passed to the model and never stored.
import { z } from 'zod';

export const AUDIO_EXTENSIONS = {
  'audio/mp4': 'm4a',
  'audio/m4a': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
  'audio/ogg': 'ogg',
  'audio/flac': 'flac',
};

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Room for a file of 4 MB. A minute of speech or a shrunk photo takes under 1 MB. */
export const UPLOAD_BODY_LIMIT = 6 * 1024 * 1024;

function upload(label, mimeTypes) {
  return z.object(
    {
      base64: z.base64(`${label} is not valid base64`).min(1, `${label} is empty`),
      mimeType: z.enum(mimeTypes, `${label} must be one of ${mimeTypes.join(', ')}`),
    },
    `${label} is missing`,
  );
}

export const audioSchema = upload('The recording', Object.keys(AUDIO_EXTENSIONS));
export const photoSchema = upload('The photo', PHOTO_TYPES);
