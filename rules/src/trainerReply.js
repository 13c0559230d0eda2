import { spokenDuration, spokenSets } from './setText.js';

/**
 * What the trainer says after a log. The model supplies only `advice`, so every number comes from
 * the sets. Without advice, this is the brief reply.
 */
export function trainerReply(sets, advice = null) {
  const sentences = [
    spokenSets(sets),
    sets.some((set) => set.isPR) && 'That is a new personal record!',
    advice?.formTip,
    advice && `Rest ${spokenDuration(advice.restSeconds)}.`,
    advice?.motivation,
  ];
  return sentences.filter(Boolean).join(' ');
}
