import { fields } from '@platespeak/rules/fields';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../../ApiError.js';
import { appleProvider } from './apple.js';
import { googleProvider } from './google.js';

// The general code is what jose gives when the key server answers badly.
const OUTAGES = [errors.JWKSTimeout.code, errors.JOSEError.code];

function throwUnreachable(cause) {
  const message = 'That sign-in service cannot be reached. Try again, or use your e-mail.';
  throw new ApiError('unavailable', { message, cause });
}

async function claimsOf(token, { keys, issuer, audience }) {
  const checks = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['exp', 'sub'] };
  try {
    return (await jwtVerify(token, keys, checks)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError && !OUTAGES.includes(error.code)) return null;
    return throwUnreachable(error);
  }
}

/** A provider with no audience is off: without one, jose would accept any app's token. */
export function createPlatformIdentity({ apple, google } = {}) {
  const providers = new Map(
    [apple?.audience && appleProvider(apple), google?.audience && googleProvider(google)]
      .filter(Boolean)
      .map((each) => [each.name, { ...each, keys: createRemoteJWKSet(new URL(each.keysUrl)) }]),
  );

  return {
    providers: [...providers.keys()],

    /** Gives `{ provider, subject, vouchedEmail }`, or null for a token that proves nothing. */
    async verify({ provider: name, idToken, nonce }) {
      const provider = providers.get(name);
      const claims = provider && (await claimsOf(idToken, provider));
      if (!claims || !provider.acceptsNonce(claims, nonce)) return null;
      const email = provider.vouchesForEmail(claims) && fields.email.safeParse(claims.email).data;
      return { provider: name, subject: claims.sub, vouchedEmail: email || null };
    },

    async refreshTokenFor({ provider, authorizationCode }) {
      const { exchangeCode } = providers.get(provider);
      if (!exchangeCode || !authorizationCode) return null;
      return exchangeCode(authorizationCode).catch(throwUnreachable);
    },

    async revoke({ provider, refreshToken }) {
      if (refreshToken) await providers.get(provider)?.revoke(refreshToken);
    },
  };
}
