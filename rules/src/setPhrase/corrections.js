// Stage 5: what follows "no" or "I mean" takes the place of what it corrects.
import { isOneOf, UNSURE } from './rewrite.js';

// Looking no further back than this keeps reading linear.
const REACH = 16;

const hasValue = (token) => token?.value !== undefined;
const isPause = (token) => isOneOf(token, ',|fix');

export const ratioBetween = (first, second) => Math.max(first, second) / Math.min(first, second);

function canReplace(token, old) {
  if (!token || !old || isPause(token)) return false;
  const eitherIsBare = token.tag === 'n' || old.tag === 'n';
  return token.tag === old.tag || (eitherIsBare && hasValue(token) && hasValue(old));
}

/** Each place where the correction could start, the likeliest first. */
function placesFor(correction, said) {
  const places = said.map((old, start) => {
    let length = 0;
    while (canReplace(correction[length], said[start + length])) length += 1;
    const distance = ratioBetween(old.value, correction[0].value) || 1;
    return { start, length, distance };
  });
  return places
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length || a.distance - b.distance || b.start - a.start);
}

/** Gives what was said, corrected, and how many tokens of the correction that took. */
function correct(said, correction) {
  const [first] = correction;
  if (isOneOf(first, 'kg|lb')) {
    const withUnit = (token) => (token.tag === 'weight' ? { ...token, unit: first.tag } : token);
    return said.some(({ unit }) => unit) ? { tokens: said.map(withUnit), used: 1 } : null;
  }

  const [best, rival] = first ? placesFor(correction, said) : [];
  if (!best) return null;
  // "12 for 10, no, 13" could mean either number.
  const isToss = rival?.length === best.length && rival.distance < 1.5 && rival.start > best.start;
  if (isToss) return null;

  const tokens = said.map((old, index) => {
    const token = index < best.start + best.length && correction[index - best.start];
    if (!token) return old;
    return token.tag === 'n' ? { tag: old.tag, unit: old.unit, value: token.value } : token;
  });
  return { tokens, used: best.length };
}

export function applyCorrections(tokens) {
  const output = [];
  for (let index = 0; index < tokens.length;) {
    if (tokens[index].tag !== 'fix') {
      output.push(tokens[index]);
      index += 1;
      continue;
    }
    while (isPause(tokens[index])) index += 1;
    while (isPause(output.at(-1))) output.pop();

    const corrected = correct(output.splice(-REACH), tokens.slice(index, index + REACH));
    if (!corrected) return [UNSURE];
    output.push(...corrected.tokens);
    index += corrected.used;
  }
  return output;
}
