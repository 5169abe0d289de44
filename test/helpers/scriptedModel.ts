import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const MODEL_KEY = 'sk-scripted-model-key';

type CompletionRequest = {
  model: string;
  messages: { role: string; content: string }[];
  response_format?: object;
};

export type ModelCall = {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: CompletionRequest;
  /** Settles when the call is answered, or when the server hangs up on it. */
  closed: Promise<unknown>;
};

export type ModelReply = { status: number; body: unknown; headers?: Record<string, string> };
export type Script = (call: ModelCall) => ModelReply | Promise<ModelReply>;

/** A successful completion. An object is sent as its JSON. */
export function completion(content: string | object | null, { finishReason = 'stop', refusal = '' } = {}) {
  const message = {
    role: 'assistant',
    content: content && typeof content === 'object' ? JSON.stringify(content) : content,
    refusal: refusal || null,
  };
  return { status: 200, body: { choices: [{ index: 0, message, finish_reason: finishReason }] } };
}

export function modelError(status: number, error: object = {}, headers: Record<string, string> = {}) {
  return { status, headers, body: { error: { message: 'The request failed.', ...error } } };
}

/** A chat-completions server on loopback that answers as its script says. */
export async function startScriptedModel(script: Script) {
  const calls: ModelCall[] = [];
  const server = createServer(async (request, response) => {
    const closed = once(response, 'close');
    const body = (await json(request)) as CompletionRequest;
    const call = { path: request.url, headers: request.headers, body, closed };
    calls.push(call);

    const reply = await script(call);
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    calls,
    /** The settings that point the real server at this model. */
    settings: {
      MODEL_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_API_KEY: MODEL_KEY,
      MODEL_NAME: 'scripted',
    },
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
