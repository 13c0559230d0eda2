// The speaker and the microphone take turns, so the app never hears its own voice.
const LONGEST_LISTEN_MS = 60_000;

// Silence for this long after some words ends a hands-free utterance.
const PAUSE_MS = 1200;

const NOTHING_HEARD = { transcripts: [], audio: null, ending: 'cancelled' };

export function createConversation({ microphone, speaker }) {
  let lastTurn = Promise.resolve();
  let hushCount = 0;
  // The hands-free listening that is open or waiting for its turn.
  let handsFree = null;

  function takeTurn(task) {
    const result = lastTurn.then(task);
    lastTurn = Promise.allSettled([result]);
    return result;
  }

  function listen({ onWords, ...options }) {
    let stop;
    let isStopped = false;
    let pauseTimer = null;
    const until = new Promise((resolve) => {
      stop = (how) => {
        isStopped = true;
        resolve(how);
      };
    });
    const finish = () => stop('finish');
    const cancel = () => stop('cancel');

    function hearWords(words) {
      onWords(words);
      clearTimeout(pauseTimer);
      if (options.isHandsFree) pauseTimer = setTimeout(finish, PAUSE_MS);
    }

    // A mic that is held takes over from hands-free, which then waits for its next turn.
    handsFree?.cancel();
    const own = { cancel, hasWords: () => pauseTimer !== null, isOpen: () => !isStopped };
    handsFree = options.isHandsFree ? own : null;

    const heard = takeTurn(async () => {
      if (isStopped) return NOTHING_HEARD;
      const limitTimer = setTimeout(finish, LONGEST_LISTEN_MS);
      try {
        return await microphone.listen({ ...options, onWords: hearWords, until });
      } finally {
        clearTimeout(limitTimer);
        clearTimeout(pauseTimer);
      }
    });
    return { heard, finish, cancel };
  }

  return {
    /** Gives `{ heard, finish, cancel }`. `heard` is the promise of what the microphone gives. */
    listen,

    isHandsFree: () => handsFree?.isOpen() ?? false,

    say(words) {
      const hushCountThen = hushCount;
      // Someone who has begun to speak is heard out first.
      if (!handsFree?.hasWords()) handsFree?.cancel();
      return takeTurn(() => hushCount === hushCountThen && speaker.say(words));
    },

    /** Stops what is being said, and drops what was waiting to be. */
    hush() {
      hushCount += 1;
      return speaker.stop();
    },
  };
}
