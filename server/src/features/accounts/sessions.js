import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { toTimestamp } from '@platespeak/rules/days';
import { ApiError } from '../../ApiError.js';
import { giveSignupGift } from '../credits/addCredits.js';

const DAY_MS = 86_400_000;

/** A token ends after this long without use. */
const TOKEN_LIFETIME_MS = 180 * DAY_MS;

const hashOf = (token) => createHash('sha256').update(token).digest('hex');

function tokenHashOf(request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return hashOf(token);
}

/** Signs in the owner of an address, who has proved it. The first time, this opens the account. */
export async function startSession({ store, clock }, email) {
  const newUser = { id: randomUUID(), email, createdAt: toTimestamp(clock.now()) };
  const user = await store.users.findOrAdd(newUser);
  // Offered at each sign-in and kept once, so a crash just before this line loses no gift.
  await giveSignupGift({ store, clock }, user.id);

  const token = randomBytes(32).toString('base64url');
  const expiresAt = toTimestamp(clock.now() + TOKEN_LIFETIME_MS);
  await store.tokens.add({ tokenHash: hashOf(token), userId: user.id, expiresAt });
  return { token, user };
}

export async function endSession({ store }, request) {
  await store.tokens.remove(tokenHashOf(request));
}

async function openSession({ store, clock }, tokenHash) {
  const session = await store.tokens.find(tokenHash);
  const msLeft = session ? Date.parse(session.expiresAt) - clock.now() : 0;
  if (msLeft <= 0) throw new ApiError('unauthorized');

  // Renewed once a day at most, so that most calls write nothing here.
  if (msLeft < TOKEN_LIFETIME_MS - DAY_MS) {
    await store.tokens.renew(tokenHash, toTimestamp(clock.now() + TOKEN_LIFETIME_MS));
  }
  return session;
}

/** Sets `request.user` before the body is read. A route opts out with `config: { public: true }`. */
export function requireSignIn(app, services) {
  app.decorateRequest('user', null);
  app.decorateRequest('syncEpoch', null);
  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const { user, syncEpoch } = await openSession(services, tokenHashOf(request));
    request.user = user;
    request.syncEpoch = syncEpoch;
  });
}
