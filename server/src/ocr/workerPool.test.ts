import { linesAt, printPage, SENTENCES } from '../../../test/helpers/printedPages';
import { DEFAULT_OCR_LIMITS } from './limits';
import { createWorkerPool } from './workerPool';

const pool = createWorkerPool({ ...DEFAULT_OCR_LIMITS, workers: 1 }, false);
afterAll(() => pool.close());

test('a page that waits behind a cancelled one is still read', async () => {
  const bytes = await printPage(linesAt(80, 150, SENTENCES.en));
  const job = { kind: 'image', bytes, maxPixels: Infinity, hasVisionModel: false } as const;
  const cancelling = new AbortController();
  const cancelled = pool.read(job, cancelling.signal);
  const waiting = pool.read(job, new AbortController().signal);

  cancelling.abort();

  await expect(cancelled).rejects.toMatchObject({ name: 'CancellationError' });
  expect((await waiting).reading.text).toBe(SENTENCES.en.join('\n'));
});
