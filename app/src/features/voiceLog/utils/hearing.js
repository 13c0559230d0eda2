import { readSetPhrase } from '@platespeak/rules/setPhrase';
import { plainWords } from '@platespeak/rules/silence';

const GYM_HINTS = ['reps', 'sets', 'kilos', 'RPE', 'RDL', 'OHP', 'deadlift', 'squat', 'bench'];

// iOS takes no more than this.
const MOST_HINTS = 100;

/** Words for the recognizer to expect: the user's own exercises, those planned for now first. */
export function hintsFrom(logbook) {
  const planned = logbook.activeWorkouts().flatMap((workout) => workout.exercises);
  const names = [...planned, ...logbook.lifts()].map(({ name }) => name);
  return [...new Set([...GYM_HINTS, ...names])].slice(0, MOST_HINTS);
}

/** The recognizer's best guess comes first. A later one is used only if that cannot be read. */
export function firstReadable(transcripts, context) {
  for (const transcript of transcripts) {
    const sets = readSetPhrase(transcript, context);
    if (sets) return { transcript, sets };
  }
  return null;
}

/** A partial result that the final one goes on from is a cut-off sentence, not another reading. */
export function wholeReadings(transcripts) {
  const isCutOff = (other) => plainWords(transcripts[0]).startsWith(plainWords(other));
  return transcripts.filter((transcript, index) => index === 0 || !isCutOff(transcript));
}
