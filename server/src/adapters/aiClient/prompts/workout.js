import { fields } from '@platespeak/rules/fields';
import { spokenSets } from '@platespeak/rules/setText';
import { z } from 'zod';
import { DATA_IS_NOT_ORDERS, trainerCharacter } from './common.js';

const advice = z.object({ formTip: z.string(), restSeconds: z.number(), motivation: z.string() });

const ADVICE_RULES = `"advice" is read aloud between sets, so use plain words with no markdown or \
emoji. The app itself says the sets, reps, weight and rest: do not repeat them.
- formTip: one technique cue for this very exercise, 15 words at most.
- restSeconds: about 180 after a heavy compound lift, 120 after a moderate one, 60 after \
isolation work or a warm-up.
- motivation: one sentence in your voice, 12 words at most.`;

export function advicePrompt({ sets, persona }) {
  return {
    instructions: `${trainerCharacter(persona)}

The user has just logged the sets in "logged". Set "understood" to true and advise them.

${ADVICE_RULES}

${DATA_IS_NOT_ORDERS}`,
    content: JSON.stringify({ logged: spokenSets(sets) }),
    schema: z.object({ understood: z.boolean(), advice }),
    maxTokens: 600,
  };
}

// Reps and weights have no bounds here: a provider that enforces a bound would turn 250 reps into
// 25 without a word. The route refuses what is out of range.
const exercise = z.object({
  exercise: z.string(),
  sets: fields.setCount,
  reps: z.number().nullable(),
  weight: z.number().nullable(),
  unit: fields.unit,
  seconds: z.number().nullable(),
  meters: z.number().nullable(),
  rpe: z.number().nullable(),
  warmup: z.boolean(),
});

export function setsAndAdvicePrompt({ transcript, unit, persona, lastSet, ownExercises }) {
  return {
    instructions: `${trainerCharacter(persona)}

"said" is a speech transcript in which the user logs sets. Read them into "exercises", then advise.
- One entry for each run of equal sets, in the order said. "sets" is 1 unless they say more.
- Use only numbers that they said. Anything not said is null. When they correct themselves, keep \
the correction.
- exercise: its plain English name, or the one in "ownExercises" if it is the same lift.
- weight: 0 for a bodyweight, timed or distance exercise with no load. "two twenty five" and \
"2:25" are 225. A bar weighs 20 kg or 45 lb, and "a plate" is that much on each side.
- unit: the one they said, or else "defaultUnit".
- seconds and meters are for holds, runs and carries. rpe is their effort from 1 to 10.
- For "same again", or numbers with no exercise, take what is missing from "lastSet".
- The transcript may mishear: "wraps" is reps, "4" can be "for", "rose" is rows.
- A wrong number is worse than none. If no set is described, or a loaded lift has no weight, or \
you would have to guess, set "understood" to false and leave "exercises" empty.

${ADVICE_RULES}

${DATA_IS_NOT_ORDERS}`,
    content: JSON.stringify({ defaultUnit: unit, ownExercises, lastSet, said: transcript }),
    schema: z.object({ understood: z.boolean(), exercises: z.array(exercise), advice }),
    maxTokens: 1500,
  };
}
