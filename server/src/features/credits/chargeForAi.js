// A request is inFlight, answered or refunded, and leaves the first state exactly once.
import { CREDIT_COSTS } from '@platespeak/rules/credits';
import { toTimestamp } from '@platespeak/rules/days';
import { ApiError } from '../../ApiError.js';

/** Inside the 20 s after which the app stops waiting. */
export const AI_DEADLINE_MS = 17_000;

/** A request that is still in flight this long after its debit has lost its process. */
const ABANDONED_AFTER_MS = 30_000;

/** Gives the earlier request with this id, or null after debiting for a new one. */
function debitOnce({ store, clock }, { userId, requestId, reason }) {
  return store.withUserLock(userId, async ({ aiRequests, ledger }) => {
    const earlier = await aiRequests.find(userId, requestId);
    const balance = await ledger.balance(userId);
    if (earlier) return { ...earlier, balance };

    const cost = CREDIT_COSTS[reason];
    if (balance < cost) throw new ApiError('out_of_credits');
    const createdAt = toTimestamp(clock.now());
    await aiRequests.add({ userId, requestId, reason, cost, createdAt });
    await ledger.add(userId, { delta: -cost, reason, refId: requestId, createdAt });
    return null;
  });
}

/** Ends a request and runs `alsoDo` with it, unless it has ended already. Gives it as it stands. */
function settle(store, { userId, requestId }, ending, alsoDo) {
  return store.withUserLock(userId, async (locked) => {
    let request = await locked.aiRequests.find(userId, requestId);
    if (request.state === 'inFlight') {
      await alsoDo(locked, request);
      await locked.aiRequests.end(userId, requestId, ending);
      request = { ...request, ...ending };
    }
    return { ...request, balance: await locked.ledger.balance(userId) };
  });
}

function refund({ store, clock }, request, { code, message }) {
  const ending = { state: 'refunded', outcome: { code, message } };
  return settle(store, request, ending, ({ ledger }, { userId, requestId, cost }) => {
    const createdAt = toTimestamp(clock.now());
    return ledger.add(userId, { delta: cost, reason: 'refund', refId: requestId, createdAt });
  });
}

function answerOf({ state, outcome, balance }) {
  if (state === 'inFlight') throw new ApiError('in_flight');
  if (state === 'refunded') throw new ApiError(outcome.code, { message: outcome.message });
  return { ...outcome, balance };
}

async function withinDeadline(ask) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), AI_DEADLINE_MS);
  const tooLate = new Promise((resolve, reject) => {
    deadline.signal.addEventListener('abort', () => reject(deadline.signal.reason));
  });
  try {
    return await Promise.race([ask(deadline.signal), tooLate]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Debits, runs `ask(signal)` with no lock held, then stores its answer or refunds.
 * `onAnswered(lockedStore, answer)` runs in the transaction that stores the answer.
 */
export async function chargeForAi(services, { onAnswered, ...request }, ask) {
  const earlier = await debitOnce(services, request);
  if (earlier && earlier.reason !== request.reason) {
    throw new ApiError('invalid_request', { message: 'That request id belongs to another call.' });
  }
  if (earlier) return answerOf(earlier);

  let settled;
  try {
    const answer = await withinDeadline(ask);
    const ending = { state: 'answered', outcome: answer };
    settled = await settle(services.store, request, ending, (locked) =>
      onAnswered?.(locked, answer),
    );
  } catch (cause) {
    const failure = cause instanceof ApiError ? cause : new ApiError('ai_failed', { cause });
    settled = await refund(services, request, failure);
    // It can be answered after all, when the commit went through and only its reply was lost.
    if (settled.state === 'refunded') throw failure;
  }
  return answerOf(settled);
}

export async function refundAbandonedRequests({ store, clock }) {
  const cutoff = toTimestamp(clock.now() - ABANDONED_AFTER_MS);
  for (const request of await store.aiRequests.inFlightBefore(cutoff)) {
    await refund({ store, clock }, request, new ApiError('ai_failed'));
  }
}
