import { replyAsTrainer } from './coach.js';
import { estimateMeal } from './meals.js';
import { readBoard } from './plans.js';
import { readWorkout } from './workouts.js';

/** An AiClient that answers from tables and from its input. It can neither hear nor see. */
export const scriptedAiClient = {
  transcribe: async () => '',
  readWorkout: async (input) => readWorkout(input),
  estimateMeal: async (input) => estimateMeal(input),
  readBoard: async (input) => readBoard(input),
  replyAsTrainer: async (input) => replyAsTrainer(input),
};
