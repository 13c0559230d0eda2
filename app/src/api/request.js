import { BackendError } from './BackendError.js';

const TIMEOUT_MS = 20_000;

async function send(fetch, url, options) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: timeout.signal });
    // What is not JSON came from a proxy or a Wi-Fi login page, not from our server.
    return { isOk: response.ok, answer: await response.json() };
  } catch (cause) {
    throw timeout.signal.aborted
      ? new BackendError('timeout', 'That took too long. Try again.', { cause })
      : new BackendError('unreachable', 'Needs connection', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** One JSON call. It rejects with a BackendError. */
export async function request(fetch, { method, url, token, body }) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const { isOk, answer } = await send(fetch, url, { method, headers, body: JSON.stringify(body) });
  if (!isOk) throw new BackendError(answer.code, answer.message);
  return answer;
}
