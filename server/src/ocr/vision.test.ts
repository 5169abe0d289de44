import { LOW_OCR_CONFIDENCE, UNREADABLE_MARK } from '@dogear/contract';
import sharp from 'sharp';

import { startOcrServer, type OcrServer } from '../../../test/helpers/ocrServer';
import { linesAt, printPage, SENTENCES } from '../../../test/helpers/printedPages';
import { completion, modelError, startScriptedModel } from '../../../test/helpers/scriptedModel';

const answer = jest.fn();
let model: Awaited<ReturnType<typeof startScriptedModel>>;
let server: OcrServer;
let sharpPage: Buffer;
let blurredPage: Buffer;

beforeAll(async () => {
  model = await startScriptedModel(answer);
  server = await startOcrServer({}, { ...model.settings, MODEL_VISION_NAME: 'eyes' });
  sharpPage = await printPage(linesAt(80, 150, SENTENCES.en));
  blurredPage = await sharp(sharpPage).blur(5).toBuffer();
});
beforeEach(() => {
  answer.mockReset().mockReturnValue(completion('What the model saw'));
});
afterAll(() => Promise.all([server.stop(), model.stop()]));

test('the vision model transcribes a page that was read with low confidence', async () => {
  expect(await server.read({ image: blurredPage })).toMatchObject({ text: 'What the model saw', lines: [] });
});

test('a page that was read well never reaches the model', async () => {
  await server.read({ image: sharpPage });

  expect(answer).not.toHaveBeenCalled();
});

test('a blank page never reaches the model', async () => {
  await server.read({ image: await printPage([]) });

  expect(answer).not.toHaveBeenCalled();
});

test('when the model fails, our own reading is given with its low confidence', async () => {
  answer.mockReturnValue(modelError(500));

  const { text, confidence } = await server.read({ image: blurredPage });

  expect(text).toContain(UNREADABLE_MARK);
  expect(confidence).toBeLessThan(LOW_OCR_CONFIDENCE);
});
