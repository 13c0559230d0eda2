import { useEffect, useEffectEvent } from 'react';
import { createFakeBilling } from './fakeBilling.js';
import { createFakeMicrophone } from './fakeMicrophone.js';
import { createSignal } from './signal.js';

// One grey pixel.
const PHOTO = {
  mimeType: 'image/png',
  base64:
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNwAAAAQgBBKTf07wAAAABJRU5ErkJggg==',
};

function Viewfinder({ onReady }) {
  const announce = useEffectEvent(() => onReady(async () => PHOTO));
  useEffect(() => announce(), []);
  return null;
}

/**
 * Stand-ins for a phone's abilities, for the browser preview and the tests. `settings` says how they
 * behave, and `seen` collects what the app has done with them.
 */
export function createFakePhone({ sign, newId }) {
  const settings = {
    microphone: 'onDevice',
    camera: 'granted',
    health: 'granted',
    purchase: 'approve',
  };
  const seen = createSignal({
    spoken: [],
    haptics: [],
    healthStore: {},
    widget: null,
    isAwake: false,
  });
  const note = (changes) => seen.set({ ...seen.get(), ...changes });
  const append = (list, item) => note({ [list]: [...seen.get()[list], item] });

  const services = {
    newId,
    network: createSignal(true),
    appState: createSignal(true),
    links: createSignal(''),
    microphone: createFakeMicrophone(() => settings.microphone),
    billing: createFakeBilling({ nextOutcome: () => settings.purchase, sign, newId }),
    speaker: { say: async (words) => append('spoken', words), stop: async () => {} },
    haptics: Object.fromEntries(
      ['saved', 'personalRecord', 'restOver'].map((kind) => [kind, () => append('haptics', kind)]),
    ),
    photos: {
      Viewfinder,
      requestCamera: async () => settings.camera === 'granted',
      pick: async () => PHOTO,
    },
    platformSignIn: { isAvailable: async () => false },
    widget: { show: async (snapshot) => note({ widget: snapshot }) },

    health: {
      name: 'Health',
      access: async () => (settings.health === 'failing' ? 'granted' : settings.health),
      requestAccess: () => services.health.access(),
      async writeWorkout({ id, startedAt, endedAt }) {
        if (settings.health === 'failing') throw new Error('The health store is busy');
        note({ healthStore: { ...seen.get().healthStore, [id]: { startedAt, endedAt } } });
      },
    },

    keepAwake() {
      note({ isAwake: true });
      return () => note({ isAwake: false });
    },
  };

  return { settings, seen, services };
}
