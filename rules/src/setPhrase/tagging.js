// Stage 2: words become tokens. A token has a `tag`, which is all that most later rules look at.
import { EXERCISE_WORDS, exerciseWithWords } from '../exercises.js';
import { nameWords } from '../exercises/nameWords.js';
import { MEANINGS, NUMBER_WORDS } from './vocabulary.js';

const LONGEST_NAME = 7;
const LONGEST_PHRASE = 4;

const tagsByPhrase = new Map(
  Object.entries(MEANINGS).flatMap(([tags, phrases]) =>
    phrases.map((phrase) => [phrase, tags.split(' ').filter(Boolean)]),
  ),
);

function numberToken(word) {
  if (NUMBER_WORDS.has(word)) return { tag: 'n', value: NUMBER_WORDS.get(word), isSpelled: true };
  if (/^\d*\.?\d+$/.test(word)) return { tag: 'n', value: Number(word) };
  if (/^\d+:/.test(word)) return { tag: 'clock', parts: word.split(':').map(Number) };
  return null;
}

function listedNameAt(words, start) {
  let match = null;
  const bareWords = [];
  for (const [index, word] of words.slice(start, start + LONGEST_NAME).entries()) {
    const parts = nameWords(word);
    // "one" is in "one arm row", but in "bench one fifty" it starts the weight.
    const isNew = (part) => EXERCISE_WORDS.has(part) && !bareWords.includes(part);
    if (parts.length === 0 || !parts.every(isNew)) break;
    bareWords.push(...parts);
    const listed = !numberToken(word) && exerciseWithWords(bareWords);
    if (listed) {
      const said = words.slice(start, start + index + 1);
      match = { length: said.length, tokens: [{ tag: 'word', said, listed }] };
    }
  }
  return match;
}

function phraseAt(words, start) {
  for (let length = Math.min(LONGEST_PHRASE, words.length - start); length > 0; length -= 1) {
    const tags = tagsByPhrase.get(words.slice(start, start + length).join(' '));
    if (tags) return { length, tokens: tags.map((tag) => numberToken(tag) ?? { tag }) };
  }
  return null;
}

function loneWord(word) {
  const other = /^\p{L}+$/u.test(word) ? { tag: 'word', said: [word] } : { tag: 'unsure' };
  return { length: 1, tokens: [numberToken(word) ?? other] };
}

export function tagWords(words) {
  const tokens = [];
  for (let index = 0; index < words.length;) {
    const name = listedNameAt(words, index);
    const phrase = phraseAt(words, index);
    const longest = name && !(phrase?.length > name.length) ? name : phrase;
    const match = longest ?? loneWord(words[index]);
    tokens.push(...match.tokens);
    index += match.length;
  }
  return tokens;
}
