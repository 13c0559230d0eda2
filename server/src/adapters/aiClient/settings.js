import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/ });

function address(name, value) {
  if (webAddress.safeParse(value).success) return value;
  throw new Error(`Set ${name} to an OpenAI-compatible address, such as http://127.0.0.1:8080/v1.`);
}

function transcriptionFrom(env, chat) {
  if (!env.AI_TRANSCRIPTION_MODEL) return null;
  const model = env.AI_TRANSCRIPTION_MODEL;
  const apiKey = env.AI_TRANSCRIPTION_API_KEY || null;
  // One provider's key is never sent to another's address.
  return env.AI_TRANSCRIPTION_BASE_URL
    ? {
        baseUrl: address('AI_TRANSCRIPTION_BASE_URL', env.AI_TRANSCRIPTION_BASE_URL),
        apiKey,
        model,
      }
    : { baseUrl: chat.baseUrl, apiKey: apiKey ?? chat.apiKey, model };
}

/** What `createAiClient` takes. Throws one sentence when a setting is missing or wrong. */
export function aiSettingsFrom(env) {
  const chat = { baseUrl: address('AI_BASE_URL', env.AI_BASE_URL), apiKey: env.AI_API_KEY || null };
  if (!env.AI_MODEL) throw new Error('Set AI_MODEL to the name of a model at AI_BASE_URL.');
  return {
    ...chat,
    model: env.AI_MODEL,
    visionModel: env.AI_VISION_MODEL || env.AI_MODEL,
    transcription: transcriptionFrom(env, chat),
  };
}
