import { boardPrompt } from './prompts/board.js';
import { coachPrompt } from './prompts/coach.js';
import { mealPrompt } from './prompts/meal.js';
import { toPlanLines } from './prompts/movements.js';
import { advicePrompt, setsAndAdvicePrompt } from './prompts/workout.js';
import { complete, connect } from './provider.js';
import { createTranscriber } from './transcribe.js';

/**
 * The AiClient for any OpenAI-compatible provider. Each job takes structured input and an abort
 * signal. It checks an answer's shape; whether the values may be saved is the caller's to judge.
 */
export function createAiClient({ baseUrl, apiKey, model, visionModel = model, transcription }) {
  const provider = connect({ baseUrl, apiKey });

  return {
    transcribe: createTranscriber(transcription),

    /** Given `sets`, the phrase has been read already and the model only advises. */
    async readWorkout(input, signal) {
      if (input.sets) {
        const answer = await complete(provider, model, advicePrompt(input), signal);
        return { ...answer, sets: input.sets };
      }
      const prompt = setsAndAdvicePrompt(input);
      const { exercises, ...answer } = await complete(provider, model, prompt, signal);
      return { ...answer, sets: exercises.flatMap(({ sets, ...set }) => Array(sets).fill(set)) };
    },

    estimateMeal(input, signal) {
      return complete(provider, model, mealPrompt(input), signal);
    },

    async readBoard(input, signal) {
      const prompt = boardPrompt(input);
      const { movements, ...answer } = await complete(provider, visionModel, prompt, signal);
      return { ...answer, exercises: toPlanLines(movements) };
    },

    async replyAsTrainer(input, signal) {
      const answer = await complete(provider, model, coachPrompt(input), signal);
      if (answer.proposal?.kind !== 'workout') return answer;
      const { movements, ...workout } = answer.proposal;
      return { ...answer, proposal: { ...workout, exercises: toPlanLines(movements) } };
    },
  };
}
