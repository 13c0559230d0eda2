import { createSignal } from './signal.js';

/** `way()` gives 'onDevice', 'recording' or 'denied'. `hear` speaks into it while it is open. */
export function createFakeMicrophone(way) {
  const open = createSignal(null);

  async function listen({ until, onWords, onLevel, ...options }) {
    if (way() === 'denied') return { transcripts: [], audio: null, ending: 'denied' };
    let heard = { transcripts: [], audio: null };
    const reason = await new Promise((resolve) => {
      function hear(words, { alternatives = [], ending } = {}) {
        onLevel?.(0.6);
        if (way() === 'recording') {
          heard = { ...heard, audio: { base64: btoa(words), mimeType: 'audio/mp4' } };
        } else if (words) {
          heard = { ...heard, transcripts: [words, ...alternatives] };
          onWords(words);
        }
        if (ending) resolve(ending);
      }
      open.set({ ...options, hear });
      until.then((how) => resolve(how === 'cancel' ? 'cancelled' : 'finished'));
    });
    open.set(null);
    return { ...heard, ending: reason };
  }

  return { open, listen, prepare: async () => way() };
}
