import { buildServer } from '../../server/src/buildServer';
import { readConfig } from '../../server/src/config';
import { createHttpAiClient } from '../../src/api/httpAiClient';
import { LESSON } from './modelAnswers';
import { startScriptedModel } from './scriptedModel';
import type { Script } from './scriptedModel';

export const NEVER_ABORTED = new AbortController().signal;

const stops: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(stops.splice(0).map((stop) => stop())));

/** The app's client, the real server and a scripted model, joined on loopback until the test ends. */
export async function connectToModel(script: Script, settings: Record<string, string> = {}) {
  const model = await startScriptedModel(script);
  const log: string[] = [];
  const clock = { now: new Date('2027-03-01T23:00:00Z') };
  const server = await buildServer(readConfig({ ...model.settings, ...settings }), {
    log: { write: (line) => log.push(line) },
    now: () => clock.now,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  stops.push(model.stop, () => server.close());

  const client = createHttpAiClient(url);
  return {
    client,
    model,
    url,
    log,
    clock,
    summarise: (signal = new AbortController().signal) =>
      client.summary({ text: LESSON, length: 'short' }, signal),
    /** For requests that the app's client would not make. */
    post: (route: string, body: object | string, headers: Record<string, string> = {}) =>
      fetch(url + route, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
  };
}
