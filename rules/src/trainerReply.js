// What the trainer says after a log. The model supplies only `advice`, so every number that is
// read back comes from the sets.
import { spokenDuration, spokenSets } from './setText.js';

export function readBack(sets) {
  const record = sets.some((set) => set.isPR) ? ' That is a new personal record!' : '';
  return spokenSets(sets) + record;
}

export function adviceText({ formTip, restSeconds, motivation }) {
  return [formTip, `Rest ${spokenDuration(restSeconds)}.`, motivation].filter(Boolean).join(' ');
}

export function trainerReply(sets, advice) {
  return `${readBack(sets)} ${adviceText(advice)}`;
}
