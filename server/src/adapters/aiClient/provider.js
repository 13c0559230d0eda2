import { OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';

export function connect({ baseUrl, apiKey }) {
  // Given no address, the library would send users' words to its vendor's host.
  if (!baseUrl) throw new Error('The AI provider needs an address.');
  return new OpenAI({
    baseURL: baseUrl,
    // The library insists on a key. A local server ignores it.
    apiKey: apiKey || 'none',
    // Its retries would outlive the caller's deadline.
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** A provider's or parser's message can quote the user's words or the key, and errors are logged. */
export function failWithoutQuoting(error) {
  const facts = [error.constructor.name, error.status, error.code, error.param].filter(Boolean);
  throw new Error(`The AI call failed: ${[...new Set(facts)].join(' ')}`);
}

/** Gives the model's answer to a prompt, checked against the prompt's schema. */
export async function complete(provider, model, prompt, signal) {
  const request = {
    model,
    messages: [
      { role: 'system', content: prompt.instructions },
      { role: 'user', content: prompt.content },
    ],
    response_format: zodResponseFormat(prompt.schema, 'answer'),
    max_completion_tokens: prompt.maxTokens,
  };
  const completion = await provider.chat.completions
    .parse(request, { signal })
    .catch(failWithoutQuoting);
  const answer = completion.choices[0]?.message.parsed;
  if (!answer) throw new Error('The AI call failed: the model refused or gave no answer');
  return answer;
}
