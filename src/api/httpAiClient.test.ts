import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createHttpAiClient } from './httpAiClient';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function clientOf(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpAiClient(`http://127.0.0.1:${server.address().port}/`);
}

async function improveWith(status, body, headers = {}) {
  const client = await clientOf((_, response) => response.writeHead(status, headers).end(body));
  return client.improve({ text: 'tbe cell' }, new AbortController().signal);
}

test('a request is posted to its route as JSON', async () => {
  const client = await clientOf(async (request, response) => {
    const { language } = await json(request);
    response.end(JSON.stringify({ text: `${request.method} ${request.url} ${language}` }));
  });

  const reply = await client.translate({ text: 'Hello', language: 'العربية' }, new AbortController().signal);

  expect(reply).toEqual({ text: 'POST /translate العربية' });
});

test('a refusal carries the service’s reason', async () => {
  await expect(improveWith(422, '{"reason":"The model declined."}')).rejects.toMatchObject({
    kind: 'refused',
    message: 'The model declined.',
    retryAfterMs: null,
  });
});

test('Retry-After is passed on', async () => {
  const failing = improveWith(429, '{"reason":"Busy."}', { 'Retry-After': '7' });

  await expect(failing).rejects.toMatchObject({ retryAfterMs: 7000 });
});

test('the malformed code is passed on', async () => {
  const failing = improveWith(502, '{"reason":"No quiz.","code":"malformed"}');

  await expect(failing).rejects.toMatchObject({ kind: 'malformed' });
});

test('a proxy’s error page is not shown to the user', async () => {
  await expect(improveWith(502, '<h1>Bad Gateway</h1>')).rejects.toMatchObject({
    kind: 'unavailable',
    message: 'The AI service is not available right now.',
  });
});

test('a Wi-Fi sign-in page is not taken for an answer', async () => {
  await expect(improveWith(200, '<h1>Campus Wi-Fi</h1>')).rejects.toMatchObject({ kind: 'malformed' });
});

test('a dropped connection means that the service is unreachable', async () => {
  const client = await clientOf((request) => request.socket.destroy());

  const failing = client.improve({ text: 'tbe cell' }, new AbortController().signal);

  await expect(failing).rejects.toMatchObject({ kind: 'unreachable' });
});

test('aborting closes the connection', async () => {
  const client = await clientOf(() => {});
  const controller = new AbortController();
  client.improve({ text: 'tbe cell' }, controller.signal).catch(() => {});
  const [request, response] = await once(server, 'request');

  controller.abort();
  await once(response, 'close');

  expect(request.socket.destroyed).toBe(true);
});
