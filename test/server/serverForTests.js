import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { NOW } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

/** One server for a test file, with a clock that a test can move. */
export async function serverForTests(overrides) {
  const clock = { offset: 0, now: () => Date.parse(NOW) + clock.offset };
  const server = await startTestServer({ clock, ...overrides });
  after(server.close);
  beforeEach(() => {
    clock.offset = 0;
    server.aiClient.reset?.();
  });
  return server;
}

export const spoken = (transcript, more) => ({ requestId: randomUUID(), transcript, ...more });

export async function sync(account, changes, cursor = 0) {
  return (await account.call('POST /v1/sync', { cursor, changes })).body;
}
