import { fields, listOf, optional } from '@platespeak/rules/fields';
import { PERSONAS } from '@platespeak/rules/profile';
import { mealItemSchema } from '@platespeak/rules/recordSchemas';
import { spokenSetSchema } from '@platespeak/rules/setPhrase';
import { z } from 'zod';
import { chargeForAi } from '../credits/chargeForAi.js';
import { coachReply } from './coachReply.js';
import { logMeal } from './logMeal.js';
import { logWorkout } from './logWorkout.js';
import { scanBoard } from './scanBoard.js';
import { spokenBody } from './spokenInput.js';
import { photoSchema, UPLOAD_BODY_LIMIT } from './uploads.js';

const MESSAGES_PER_PAGE = 50;

const unit = optional(fields.unit);
const persona = optional(z.enum(PERSONAS));

const workoutBody = spokenBody({
  unit,
  persona,
  lastSet: optional(spokenSetSchema),
  ownExercises: listOf(fields.name, { max: 100 }).default([]),
});
const mealBody = spokenBody({
  localTime: optional(fields.time),
  knownItems: listOf(mealItemSchema, { max: 20 }).default([]),
});
const boardBody = z.object({ requestId: fields.id, photo: photoSchema, unit });
const coachBody = spokenBody({ today: optional(fields.day), persona });
const messagesQuery = z.object({ before: z.uuid('Not a valid message id').optional() });

export async function trainerRoutes(app, services) {
  function paidRoute(path, { body, reason, answer, keep }) {
    app.post(path, { bodyLimit: UPLOAD_BODY_LIMIT, schema: { body } }, (request) => {
      const userId = request.user.id;
      const onAnswered = (store, answered) => keep?.(store, userId, answered);
      const charge = { userId, requestId: request.body.requestId, reason, onAnswered };
      return chargeForAi(services, charge, (signal) =>
        answer(services, { userId, body: request.body, signal }),
      );
    });
  }

  paidRoute('/v1/ai/workout', { body: workoutBody, reason: 'voiceWorkout', answer: logWorkout });
  paidRoute('/v1/ai/meal', { body: mealBody, reason: 'voiceMeal', answer: logMeal });
  paidRoute('/v1/ai/board', { body: boardBody, reason: 'photoScan', answer: scanBoard });
  paidRoute('/v1/ai/coach', {
    body: coachBody,
    reason: 'coach',
    answer: coachReply,
    keep: (store, userId, { messages }) => store.coachMessages.add(userId, messages),
  });

  app.get(
    '/v1/coach/messages',
    { schema: { querystring: messagesQuery } },
    async ({ user, query }) => {
      const wanted = { count: MESSAGES_PER_PAGE + 1, before: query.before };
      const found = await services.store.coachMessages.latest(user.id, wanted);
      return {
        messages: found.slice(-MESSAGES_PER_PAGE),
        hasEarlier: found.length > MESSAGES_PER_PAGE,
      };
    },
  );
}
