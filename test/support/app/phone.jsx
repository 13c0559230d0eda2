// A phone for a test: the whole app, with stand-in abilities, against the real server.
import { act, render, screen } from '@testing-library/react-native';
import { createBackend } from '../../../app/src/api/backend.js';
import { App } from '../../../app/src/shell/App.jsx';
import { createFakePhone } from '../../../dev/standIns/fakePhone.js';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { readAllAfter } from '../../../server/src/features/sync/exchangeChanges.js';
import { nextId, NOW, profileWith } from '../records.js';
import { see } from './gestures.js';

export let server;
const calls = [];

beforeAll(async () => {
  server = await outsideJest.startTestServer();
});
afterEach(async () => {
  // A call still on its way would otherwise reach the AI in the next test.
  await Promise.allSettled(calls.splice(0));
  server.aiClient.reset();
});
afterAll(() => server.close());

function createClock({ now = NOW, timeZone = 'UTC' }) {
  let offset = Date.parse(now) - Date.now();
  return {
    now: () => Date.now() + offset,
    timeZone: () => timeZone,
    advance: (ms) => (offset += ms),
    setTo: (timestamp) => (offset = Date.parse(timestamp) - Date.now()),
  };
}

/** `phone.send` may be replaced to tamper with calls, and `phone.fileToPick` is what the picker gives. */
export function createPhone({ session = null, services, settings, ...time } = {}) {
  const fake = createFakePhone({ sign: server.signReceipt, newId: nextId });
  const phone = { ...fake, session, send: outsideJest.fetch, fileToPick: null, sharedFiles: [] };
  Object.assign(phone.settings, settings);

  function fetch(...call) {
    if (!fake.services.network.get()) return Promise.reject(new Error('Offline'));
    calls.push(phone.send(...call));
    return calls.at(-1);
  }

  phone.services = {
    ...fake.services,
    storage: createMemoryStorage(),
    clock: createClock(time),
    backend: createBackend({ baseUrl: server.url, fetch }),
    sessionStore: {
      read: async () => phone.session,
      write: async (value) => (phone.session = value),
      clear: async () => (phone.session = null),
    },
    files: {
      pick: async () => ({
        size: phone.fileToPick.text.length,
        readText: async () => phone.fileToPick.text,
        ...phone.fileToPick,
      }),
      share: async (file) => phone.sharedFiles.push(file),
      clearShared: async () => (phone.sharedFiles = []),
    },
    ...services,
  };

  return Object.assign(phone, {
    launch: () => render(<App services={phone.services} />),
    restart() {
      screen.unmount();
      phone.launch();
    },
    setOnline: (isOnline) => act(() => fake.services.network.set(isOnline)),
    spoken: () => fake.seen.get().spoken.join(' '),
    balance: () => server.balanceOf((session ?? phone.session).user.id),

    /** The user's records of one type as the server has them, deleted ones aside. */
    async synced(type) {
      const { records } = await readAllAfter(server.store, (session ?? phone.session).user.id, 0);
      return records.filter((each) => each.type === type && !each.deletedAt);
    },
  });
}

/** A phone that is signed in to a new, onboarded account, and has not been launched. */
export async function signedInPhone({ records = [], profile, balance = 10, ...options } = {}) {
  const { token, user } = await server.signIn();
  await server.store.records.putIfNewer(user.id, [profileWith(profile), ...records.flat()]);
  await server.setBalance(user.id, balance);
  return createPhone({ session: { token, user }, ...options });
}

/** Opens the app on the Dashboard. */
export async function openApp(options) {
  const phone = await signedInPhone(options);
  phone.launch();
  await see(/^\d+ credits?$/);
  return phone;
}
