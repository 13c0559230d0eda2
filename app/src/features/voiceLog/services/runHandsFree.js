import { HANDS_FREE_START, respond } from '../utils/handsFree.js';

// A recognizer that has just failed, as when earbuds connect, needs a moment before it starts again.
const RESTART_DELAY_MS = 600;

/**
 * Listens, responds and listens again, until an action stops it or the caller does.
 * Gives `{ send(event), stop() }`.
 */
export function runHandsFree({ listen, situation, perform, now }) {
  let state = HANDS_FREE_START;
  let listening = null;
  let isRunning = true;

  function stop() {
    isRunning = false;
    listening?.cancel();
  }

  async function send(event) {
    if (!isRunning) return;
    const response = respond(state, event, situation());
    state = response.state;
    for (const action of response.actions) {
      if (action.kind === 'stop') stop();
      await perform(action, send);
    }
  }

  async function loop() {
    while (isRunning) {
      listening = listen();
      const heard = await listening.heard;
      await send({ kind: 'heard', ...heard, at: now() });
      if (heard.ending === 'failed') {
        await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
      }
    }
  }

  return { send, stop, ended: loop() };
}
