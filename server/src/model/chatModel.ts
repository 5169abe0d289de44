import { REQUEST_TIMEOUT_MS } from '@dogear/contract';
import { z } from 'zod';

import { Refusal } from '../refusal';
import { readAnswer } from './answers';
import type { DailyCap } from './dailyCap';
import { refusalForError } from './modelErrors';

export type Prompt = {
  /** Our words only. Whatever a user supplied goes in `content`, which the model is told is data. */
  instructions: string;
  content: string | { jpeg: Buffer };
  /** Asks for JSON of this shape, in place of plain text. */
  shape?: z.ZodType;
};

export interface ChatModel {
  /** The model's whole answer. One that is refused, cut off or empty throws a Refusal. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
}

type Endpoint = { baseUrl: string; apiKey?: string; name: string };

/** Speaks the chat-completions protocol, as OpenAI, Ollama and llama.cpp do. */
export function createChatModel(endpoint: Endpoint, dailyCap: DailyCap): ChatModel {
  return {
    async complete(prompt, signal) {
      signal.throwIfAborted();
      dailyCap.spendCall();
      const { response, body } = await post(endpoint, prompt, signal);
      if (!response.ok) throw refusalForError(response, body);
      return readAnswer(body, typeof prompt.content === 'string' ? prompt.content : '');
    },
  };
}

async function post(
  { baseUrl, apiKey, name }: Endpoint,
  prompt: Prompt,
  signal: AbortSignal,
): Promise<{ response: Response; body: string }> {
  const deadline = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(completionRequest(name, prompt)),
      // Documents go to the address that the operator set, and to no other.
      redirect: 'manual',
      signal: AbortSignal.any([signal, deadline]),
    });
    return { response, body: await response.text() };
  } catch {
    signal.throwIfAborted();
    throw deadline.aborted
      ? new Refusal(504, 'The AI service took too long to answer.', { note: 'The model timed out' })
      : new Refusal(502, 'The AI service could not be reached.', { note: 'MODEL_BASE_URL does not answer' });
  }
}

// Temperature and token limits are left to the model: providers disagree on their names and allowed values.
function completionRequest(model: string, { instructions, content, shape }: Prompt): object {
  return {
    model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: typeof content === 'string' ? content : [imagePart(content.jpeg)] },
    ],
    response_format: shape && {
      type: 'json_schema',
      json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(shape, { target: 'openapi-3.0' }) },
    },
  };
}

function imagePart(jpeg: Buffer): object {
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } };
}
