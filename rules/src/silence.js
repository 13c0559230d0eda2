// What speech models write down when they hear only noise.
const PHANTOM_PHRASES = new Set([
  '',
  'you',
  'bye',
  'thank you',
  'thanks',
  'thank you very much',
  'thank you for watching',
  'thanks for watching',
  'please subscribe',
  'blank audio',
  'silence',
  'music',
]);

/** Lowercase words with single spaces, and no punctuation. */
export function plainWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  ).join(' ');
}

export function isSilence(transcript) {
  return PHANTOM_PHRASES.has(plainWords(transcript));
}
