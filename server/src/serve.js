import { toTimestamp } from '@platespeak/rules/days';
import { loggable } from './answerError.js';
import { refundAbandonedRequests } from './features/credits/chargeForAi.js';

const UPKEEP_EVERY_MS = 10_000;

/** Safe to run in any number of processes at once. */
export async function runUpkeep({ store, clock }) {
  await refundAbandonedRequests({ store, clock });
  await store.signInCodes.removeExpired(toTimestamp(clock.now()));
  await store.tokens.removeExpired(toTimestamp(clock.now()));
}

/** Listens and runs the upkeep until SIGTERM or SIGINT, then finishes the calls in flight. */
export async function serve(app, services, { host, port }) {
  await app.listen({ host, port });

  const upkeep = () =>
    runUpkeep(services).catch((error) =>
      app.log.error({ error: loggable(error) }, 'upkeep failed'),
    );
  const timer = setInterval(upkeep, UPKEEP_EVERY_MS);

  const stopRequested = new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  stopRequested.then(async () => {
    app.log.info('finishing the calls in flight');
    clearInterval(timer);
    // A connection that was busy just now would otherwise be kept alive for another minute.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await services.store.close();
  });

  await upkeep();
}
