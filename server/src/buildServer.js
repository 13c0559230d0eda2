import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { answerError } from './answerError.js';
import { ApiError } from './ApiError.js';
import { accountRoutes } from './features/accounts/accountRoutes.js';
import { requireSignIn } from './features/accounts/sessions.js';
import { signInRoutes } from './features/accounts/signInRoutes.js';
import { creditRoutes } from './features/credits/routes.js';
import { syncRoutes } from './features/sync/routes.js';
import { trainerRoutes } from './features/trainer/routes.js';

// Routes that take records, audio or a photo set a larger limit of their own.
const BODY_LIMIT = 16 * 1024;

// Every answer is private JSON.
const HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

async function healthRoutes(app, { store }) {
  app.get('/health', { config: { public: true } }, async () => {
    await store.ping();
    return { status: 'ok' };
  });
}

/** `services` is `{ store, aiClient, mailer, identity, receipts, clock }`. */
export function buildServer(services, { logger, trustProxy, signInCallsPerIp } = {}) {
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 60_000,
    frameworkErrors: answerError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(HEADERS);
  });
  app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  requireSignIn(app, services);

  app.register(healthRoutes, services);
  app.register(signInRoutes, { ...services, signInCallsPerIp });
  app.register(creditRoutes, services);
  app.register(syncRoutes, services);
  app.register(trainerRoutes, services);
  app.register(accountRoutes, services);
  return app;
}
