import { createBackend } from '@platespeak/app/src/api/backend.js';
import { clock } from '@platespeak/app/src/device/clock.js';
import * as indexedDb from 'idb-keyval';
import { signAt } from '../standIns/fakeBilling.js';
import { createFakePhone } from '../standIns/fakePhone.js';

const SESSION_KEY = 'platespeak.session';

// AsyncStorage's browser version stops at 5 MB, which a long import would pass.
const storage = {
  getItem: async (key) => (await indexedDb.get(key)) ?? null,
  multiGet: async (keys) =>
    (await indexedDb.getMany(keys)).map((value, index) => [keys[index], value ?? null]),
  getAllKeys: indexedDb.keys,
  setItem: indexedDb.set,
  multiRemove: indexedDb.delMany,
};

const sessionStore = {
  read: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  write: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};

const files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, readText: () => file.text() });
      };
      input.click();
    }),

  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  clearShared: async () => {},
};

export function createBrowserPhone() {
  const serverUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
  const phone = createFakePhone({ sign: signAt(serverUrl), newId: () => crypto.randomUUID() });
  const { network, speaker } = phone.services;

  const fetchWhileOnline = (...call) =>
    network.get() ? fetch(...call) : Promise.reject(new Error('Offline'));
  const aloud = {
    say(words) {
      speechSynthesis.speak(new SpeechSynthesisUtterance(words));
      return speaker.say(words);
    },
    stop: async () => speechSynthesis.cancel(),
  };

  const backend = createBackend({ baseUrl: serverUrl, fetch: fetchWhileOnline });
  return {
    ...phone,
    services: {
      ...phone.services,
      storage,
      speaker: aloud,
      backend,
      clock,
      files,
      sessionStore,
    },
  };
}
