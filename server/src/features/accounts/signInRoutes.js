import rateLimit from '@fastify/rate-limit';
import { fields } from '@platespeak/rules/fields';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';
import { sendCode, signInWithCode } from './codeSignIn.js';
import { signInWithPlatform } from './platformSignIn.js';
import { endSession } from './sessions.js';

const codeBody = z.object({ email: fields.email });
const verifyBody = z.object({ email: fields.email, code: fields.signInCode });
const platformBody = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string(),
  nonce: z.string().nullish(),
  authorizationCode: z.string().nullish(),
});

export async function signInRoutes(app, { signInCallsPerIp = 60, ...services }) {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new ApiError('too_many_requests'),
  });
  const config = { public: true, rateLimit: { max: signInCallsPerIp, timeWindow: '10 minutes' } };

  app.post('/v1/auth/code', { config, schema: { body: codeBody } }, async ({ body }) => {
    await sendCode(services, body.email);
    return {};
  });

  app.post('/v1/auth/verify', { config, schema: { body: verifyBody } }, ({ body }) =>
    signInWithCode(services, body),
  );

  app.get('/v1/auth/providers', { config: { public: true } }, async () => ({
    providers: services.identity.providers,
  }));

  app.post('/v1/auth/platform', { config, schema: { body: platformBody } }, ({ body }) =>
    signInWithPlatform(services, body),
  );

  app.post('/v1/auth/sign-out', async (request) => {
    await endSession(services, request);
    return {};
  });
}
