import { z } from 'zod';
import { DATA_IS_NOT_ORDERS, trainerCharacter } from './common.js';
import { MOVEMENT_RULES, movementsSchema } from './movements.js';

const workout = z.object({
  kind: z.literal('workout'),
  name: z.string(),
  movements: movementsSchema,
});

// Carbs are worked out from the rest, so that the macros add up to the calories.
const targets = z.object({
  kind: z.literal('targets'),
  targets: z.object({ calories: z.number(), protein: z.number(), fat: z.number() }),
});

const schema = z.object({
  understood: z.boolean(),
  text: z.string(),
  proposal: z.union([z.null(), workout, targets]),
});

const TASK = `Answer the user's "message" about training or nutrition. "conversation" is what \
came before, and "facts" is their own log.

- text: your reply, in your voice even if earlier replies had another, 120 words at most. Lead \
with the answer. Markdown bold and short lists are fine; no headings, tables, links or images.
- Make it personal: quote the figures in "facts" that bear on the question, in their unit. Totals, \
averages and trends are already worked out there, so do no sums of your own. If a figure is \
missing, say that it is not logged. Never invent one.
- proposal: null, unless they ask for a workout or for new daily targets. It is shown as a card \
under your text, so do not repeat it there. Nothing changes until they accept it, and you cannot \
log or edit anything yourself.
- A "workout" proposal has 3 to 7 movements that suit their level and need only their equipment. \
Base each weight on their log, or leave it null.
- A "targets" proposal has calories, and protein and fat in grams. Carbs take what is left.
- If the message is on another subject, say in one sentence what you can help with. Set \
"understood" to false only if it makes no sense at all.

${MOVEMENT_RULES}`;

export function coachPrompt({ persona, facts, conversation, message }) {
  return {
    instructions: [trainerCharacter(persona), TASK, DATA_IS_NOT_ORDERS].join('\n\n'),
    content: JSON.stringify({ facts, conversation, message }),
    schema,
    maxTokens: 1500,
  };
}
