// What a lifter may say hands-free, sets aside. A command must be the whole utterance.
import { exerciseKey } from './exercises.js';
import { readSetPhrase } from './setPhrase.js';
import { plainWords } from './silence.js';

const POLITE = /^((ok|okay|alright|hey|um|uh|please) )+| please$/g;

const PHRASES = {
  undo: [
    'undo',
    'undo that',
    'undo it',
    'scratch that',
    'delete that',
    'cancel that',
    'undo last set',
  ],
  done: ['done', 'set done', 'set complete', 'did it', 'done that', 'dun'],
  whatsNext: ['whats next', 'what is next', 'what next', 'whats up next', 'whats the next set'],
  skipRest: ['skip rest', 'skip the rest', 'skip my rest', 'end rest', 'stop the timer'],
  finish: [
    'finish workout',
    'finish the workout',
    'finish my workout',
    'end workout',
    'finished workout',
  ],
  stop: ['stop listening', 'hands free off', 'stop hands free'],
  yes: ['yes', 'yeah', 'yep', 'yes finish', 'confirm'],
  no: ['no', 'nope', 'not yet', 'cancel', 'keep going'],
};

const kindByPhrase = new Map(
  Object.entries(PHRASES).flatMap(([kind, phrases]) => phrases.map((phrase) => [phrase, kind])),
);

const MORE_REST =
  /^(?:give me )?(?:(.+) more|(?:add|another|plus)(.*)) (seconds?|minutes?)(?: of rest| rest)?$/;
const LONGEST_EXTRA_REST = 600;
const CORRECTION = /^(no|nope|sorry|actually|i mean|i meant|make that|make it|correction) /;

const commandWords = (text) => plainWords(text).replace(POLITE, '');

export const isCorrection = (text) => CORRECTION.test(commandWords(text));

function extraRestIn(words) {
  const match = MORE_REST.exec(words);
  if (!match) return null;
  // The set reader knows every way to say a length of time.
  const [hold] = readSetPhrase(`plank ${match[1] || match[2] || 'one'} ${match[3]}`) ?? [];
  return hold?.seconds <= LONGEST_EXTRA_REST ? { kind: 'moreRest', seconds: hold.seconds } : null;
}

/** "No, 185" is read as if it had been said in one breath with the set that it corrects. */
function correctionOf(set, text) {
  const numbers = [
    set.weight && `${set.weight} ${set.unit} for`,
    set.reps && `${set.reps} reps`,
    set.meters && `${set.meters} meters`,
    set.seconds && `${set.seconds} seconds`,
  ];
  const phrase = `${set.exercise} ${numbers.filter(Boolean).join(' ')}, ${text}`;
  const sets = readSetPhrase(phrase, { unit: set.unit, lastSet: set });
  if (sets?.length !== 1 || exerciseKey(sets[0].exercise) !== exerciseKey(set.exercise)) {
    return null;
  }
  const { exercise, rpe, warmup, ...change } = sets[0];
  return { kind: 'correct', change };
}

/** `{ kind }`, with `seconds` for 'moreRest' and `change` for 'correct'. Null for anything else. */
export function readVoiceCommand(text, { lastSet = null } = {}) {
  const words = commandWords(text);
  if (kindByPhrase.has(words)) return { kind: kindByPhrase.get(words) };
  if (isCorrection(text)) return lastSet && correctionOf(lastSet, text);
  return extraRestIn(words);
}
