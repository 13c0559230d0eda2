// Hands-free as a state machine: `respond(state, event, situation)` gives the next state and what
// to do. The situation is `{ context, nextSet, doubtAbout }`, where `context` is the reader's.
import { hasNumbers } from '@platespeak/rules/recordSchemas';
import { soundsLikeASet } from '@platespeak/rules/setPhrase';
import { spokenSets } from '@platespeak/rules/setText';
import { isCorrection, readVoiceCommand } from '@platespeak/rules/voiceCommand';
import { firstReadable, wholeReadings } from './hearing.js';

export const HANDS_FREE_START = { question: null, fragment: null, failures: 0 };

const MOST_FAILURES = 4;

// "Squat, 3 sets of 5" may be followed by "at 100 kilos" within this time.
const FRAGMENT_MS = 8000;

// After this long, a "yes" is more likely a neighbour's.
const QUESTION_MS = 30_000;

const say = (words) => ({ kind: 'say', words });
const stop = (words) => ({ kind: 'stop', words });

const STOPS = {
  background: stop(null),
  interrupted: stop(null),
  denied: stop('The microphone is not allowed, so hands-free is off.'),
  offline: stop('The connection dropped, so hands-free is off. Your sets are saved.'),
  outOfCredits: stop('You are out of credits, so hands-free is off. Your sets are saved.'),
};

function obey(command, { nextSet }) {
  switch (command.kind) {
    case 'whatsNext':
      return {
        actions: [say(nextSet ? `Next: ${spokenSets([nextSet])}` : 'Nothing more is planned.')],
      };
    case 'done':
      if (nextSet && hasNumbers(nextSet)) return { actions: [{ kind: 'tick', set: nextSet }] };
      return {
        actions: [
          say(
            nextSet ? 'Tell me the weight and reps.' : 'No set is planned. Tell me what you did.',
          ),
        ],
      };
    case 'finish':
      return { ask: command, actions: [say('Finish the workout? Say yes or no.')] };
    case 'stop':
      return { actions: [stop('Hands-free is off.')] };
    case 'yes':
    case 'no':
      return { actions: [] };
    default:
      return { actions: [command] };
  }
}

function understand(transcripts, { question, fragment }, situation) {
  const { context, doubtAbout } = situation;
  const command = readVoiceCommand(transcripts[0], context);
  if (question && command?.kind === 'yes') return { actions: [question.action] };
  if (question && (command?.kind === 'no' || command?.kind === 'undo')) {
    return { actions: [say('Okay, cancelled.')] };
  }

  // A correction now is about the set in question, which has not been saved.
  const doubted = question?.action.transcript;
  const correctsDoubted = doubted && isCorrection(transcripts[0]);
  if (command && !correctsDoubted) return obey(command, situation);

  const candidates = correctsDoubted ? [`${doubted}, ${transcripts[0]}`] : transcripts;
  const joined = fragment && !correctsDoubted ? [`${fragment.words} ${transcripts[0]}`] : [];
  const read = firstReadable([...joined, ...candidates], context);
  if (!read) return null;

  const log = { kind: 'log', ...read };
  const doubt = doubtAbout(read.sets);
  return doubt ? { ask: log, actions: [say(doubt)] } : { actions: [log] };
}

function hear(state, { transcripts, ending, at }, situation) {
  if (ending in STOPS) return { state, actions: [STOPS[ending]] };
  const failures = ending === 'failed' ? state.failures + 1 : 0;
  if (failures >= MOST_FAILURES) {
    return { state, actions: [stop('I cannot hear you, so hands-free is off.')] };
  }

  const calm = { ...state, failures };
  if (transcripts.length === 0) return { state: calm, actions: [] };
  if (ending !== 'finished') {
    const wasASet = firstReadable(transcripts, situation.context);
    return {
      state: calm,
      actions: wasASet ? [say("I didn't catch all of that. Say it again.")] : [],
    };
  }

  const recent = (kept, lifetime) => (kept && at - kept.at <= lifetime ? kept : null);
  const open = {
    question: recent(state.question, QUESTION_MS),
    fragment: recent(state.fragment, FRAGMENT_MS),
  };
  const understood = understand(wholeReadings(transcripts), open, situation);
  if (!understood) {
    // Reps counted aloud must not join the set that follows them.
    const fragment = soundsLikeASet(transcripts[0]) ? { words: transcripts[0], at } : null;
    return { state: { ...calm, fragment }, actions: [] };
  }

  const { ask, actions } = understood;
  return { state: { ...HANDS_FREE_START, question: ask ? { action: ask, at } : null }, actions };
}

export function respond(state, event, situation) {
  if (event.kind === 'heard') return hear(state, event, situation);
  if (event.kind === 'aiFailed') {
    return { state, actions: [say('The trainer could not answer. Your set is saved.')] };
  }
  return { state, actions: [STOPS[event.kind]] };
}
