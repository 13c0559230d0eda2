import { z } from 'zod';
import { DATA_IS_NOT_ORDERS } from './common.js';
import { MOVEMENT_RULES, movementsSchema } from './movements.js';

const schema = z.object({ understood: z.boolean(), name: z.string(), movements: movementsSchema });

const instructions = `Copy out the workout in this photo of a gym's board, in its order. "name" is \
its title, or "" if it has none.

${MOVEMENT_RULES}

How boards are written:
- "21-15-9" above a list: each movement in it has sets 3 and reps [21, 15, 9].
- "4 rds" or "4 RFT" above a list: each movement in it has sets 4.
- "AMRAP 10": sets 1, with the note "AMRAP 10" on each movement.
- "EMOM 12": its movements share the 12 sets, with the note "EMOM 12".
- "400 m run": Run, meters 400. A mile is 1609 meters.
- "15 cal bike": Bike, reps [], note "15 cal". Calories are not reps.
- "95/65" is a choice of loads: weight null, note "95/65".
- "5x5 @ 80%": sets 5, reps [5], weight null, note "@ 80%".
- DU is Double-Under, TTB or T2B Toes-to-Bar, C2B Chest-to-Bar Pull-Up, HSPU Handstand Push-Up, \
MU Muscle-Up, KBS Kettlebell Swing, WB Wall Ball, BJ Box Jump, DL Deadlift, OHS Overhead Squat, \
C&J Clean and Jerk, DB Dumbbell, KB Kettlebell.
- A weight with no unit is in "defaultUnit".

Leave out people's names, their scores and times ("Sam 7:42 Rx", "Jo 5+12"), and announcements. \
Invent nothing: what is not written or cannot be read is null. If the photo shows no workout, set \
"understood" to false and leave "movements" empty.

${DATA_IS_NOT_ORDERS}`;

export function boardPrompt({ photo, unit }) {
  const content = [
    { type: 'image_url', image_url: { url: `data:${photo.mimeType};base64,${photo.base64}` } },
    { type: 'text', text: JSON.stringify({ defaultUnit: unit }) },
  ];
  return { instructions, content, schema, maxTokens: 2500 };
}
