import { randomInt, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { toTimestamp } from '@platespeak/rules/days';
import { ApiError } from '../../ApiError.js';
import { startSession } from './sessions.js';

const CODE_MINUTES = 10;
const GUESSES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

const MINUTE_MS = 60_000;

// There are only a million codes, so a fast hash would hide none of them.
async function hashOf(code, salt) {
  const hash = await promisify(scrypt)(code, salt, 32);
  return hash.toString('hex');
}

/** Never looks for an account, so neither its answer nor its timing tells whether there is one. */
export async function sendCode({ store, mailer, clock }, email) {
  const inMinutes = (minutes) => toTimestamp(clock.now() + minutes * MINUTE_MS);

  const requests = await store.signInCodes.countRequest(email, {
    now: inMinutes(0),
    resetsAt: inMinutes(60),
  });
  if (requests > CODES_PER_HOUR) {
    const message = 'Too many codes were sent to this address. Use the last one, or wait an hour.';
    throw new ApiError('too_many_requests', { message });
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomUUID();
  const codeHash = await hashOf(code, salt);
  await store.signInCodes.replace(email, { codeHash, salt, expiresAt: inMinutes(CODE_MINUTES) });

  try {
    await mailer.sendSignInCode({ email, code, minutes: CODE_MINUTES });
  } catch (cause) {
    const message = 'The code could not be sent. Check the address, then try again.';
    throw new ApiError('unavailable', { message, cause });
  }
}

export async function signInWithCode({ store, clock }, { email, code }) {
  // A guess is counted before it is checked, so guesses sent together share one allowance.
  const sent = await store.signInCodes.countGuess(email);
  const isOpen =
    sent && sent.guesses <= GUESSES_PER_CODE && Date.parse(sent.expiresAt) > clock.now();
  const isRight = isOpen && (await store.signInCodes.take(email, await hashOf(code, sent.salt)));
  if (!isRight) throw new ApiError('wrong_code');
  return startSession({ store, clock }, email);
}
