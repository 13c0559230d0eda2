import { createHash } from 'node:crypto';
import { SignJWT } from 'jose';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 8000;

export function appleProvider({ audience, teamId, keyId, privateKey, baseUrl = APPLE }) {
  async function post(path, form) {
    const secret = await new SignJWT({ iss: teamId, sub: audience, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: audience, client_secret: secret, ...form }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw Object.assign(new Error('Apple refused'), { status: response.status });
    return response;
  }

  return {
    name: 'apple',
    audience,
    keysUrl: `${baseUrl}/auth/keys`,
    issuer: APPLE,
    // The phone gives Apple only the hash, so a token that leaks is no use without the nonce.
    acceptsNonce: (claims, nonce) =>
      Boolean(nonce) && claims.nonce === createHash('sha256').update(nonce).digest('hex'),
    vouchesForEmail: (claims) => String(claims.email_verified) === 'true',

    async exchangeCode(code) {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code });
      return (await response.json()).refresh_token;
    },

    revoke: (token) => post('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}
