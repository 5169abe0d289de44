import { createHttpAiClient } from '../../src/api/httpAiClient';
import { completion, startScriptedModel } from '../helpers/scriptedModel';
import { startServer } from '../helpers/startServer';

test('a wrong setting stops the server at start, by name', async () => {
  await expect(startServer({ MODEL_CALLS_PER_DAY: 'many' })).rejects.toThrow(
    'MODEL_CALLS_PER_DAY must be a whole number above 0.',
  );
});

test('on SIGTERM a running request is answered before the server exits', async () => {
  let exitCode: Promise<number | null> | undefined;
  const model = await startScriptedModel(async () => {
    exitCode = server.stop();
    await server.printed('Stopping');
    return completion('Oxygen');
  });
  const server = await startServer(model.settings);

  const reply = await createHttpAiClient(server.url).improve(
    { text: '0xygen' },
    new AbortController().signal,
  );
  await model.stop();

  expect(reply).toEqual({ text: 'Oxygen' });
  expect(await exitCode).toBe(0);
});
