import { readConfig } from '../../server/src/config';
import { connectModels } from '../../server/src/model/connectModels';
import { transcribe } from '../../server/src/model/transcribe';
import { completion } from '../helpers/scriptedModel';
import { connectToModel, NEVER_ABORTED } from '../helpers/studyServer';

const JPEG = Buffer.from([0xff, 0xd8, 0xff]);

async function connectWithVision(settings = {}) {
  const { model: scripted } = await connectToModel(() => completion('E = mc²'));
  const config = readConfig({ ...scripted.settings, MODEL_VISION_NAME: 'sighted', ...settings });
  const { model, vision } = connectModels(config, () => new Date(0));
  if (!model || !vision) throw new Error('Both models are set.');
  return { model, vision, calls: scripted.calls };
}

test('a page goes to the vision model as an image', async () => {
  const { vision, calls } = await connectWithVision();

  await transcribe(vision, JPEG, NEVER_ABORTED);

  expect(calls[0].body).toMatchObject({
    model: 'sighted',
    messages: [
      { role: 'system' },
      { role: 'user', content: [{ type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } }] },
    ],
  });
});

test('a vision call counts towards the daily cap', async () => {
  const { model, vision } = await connectWithVision({ MODEL_CALLS_PER_DAY: '1' });

  await transcribe(vision, JPEG, NEVER_ABORTED);

  await expect(model.complete({ instructions: 'Greet.', content: 'Hello' }, NEVER_ABORTED)).rejects.toThrow(
    'limit for today',
  );
});
