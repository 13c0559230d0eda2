import { ApiError } from '../../ApiError.js';
import { startSession } from './sessions.js';

const refusal = (message) => new ApiError('invalid_request', { message });

export async function signInWithPlatform(services, credential) {
  const { store, identity } = services;
  const proved = await identity.verify(credential);
  if (!proved) throw refusal('That sign-in could not be verified. Try again, or use your e-mail.');

  // An address opens its account, so it counts only where the provider vouches for it.
  const email = (await store.identities.emailOf(proved)) ?? proved.vouchedEmail;
  if (!email) {
    throw refusal('That address is not confirmed. Sign in with an e-mailed code instead.');
  }

  const refreshToken = await identity.refreshTokenFor(credential);
  const session = await startSession(services, email);
  const { provider, subject } = proved;
  await store.identities.put(session.user.id, { provider, subject, refreshToken });
  return session;
}
