import { once } from 'node:events';
import { request } from 'node:http';

import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_PDF_BYTES } from '@dogear/contract';

import { startOcrServer, type OcrServer } from '../../../test/helpers/ocrServer';
import { linesAt, printPage, SENTENCES } from '../../../test/helpers/printedPages';
import type { OcrLimits } from './limits';

const TEXT = SENTENCES.en.join('\n');

let image: Buffer;
let server: OcrServer;
const limitedServers: OcrServer[] = [];
beforeAll(async () => {
  image = await printPage(linesAt(80, 150, SENTENCES.en));
  server = await startOcrServer();
});
afterEach(() => limitedServers.pop()?.stop());
afterAll(() => server.stop());

async function startLimited(limits: Partial<OcrLimits>) {
  const limited = await startOcrServer(limits);
  limitedServers.push(limited);
  return limited;
}

function postForm({ url }: OcrServer, fields: Record<string, string> = {}) {
  const body = new FormData();
  body.append('image', new Blob([new Uint8Array(image)]), 'page.png');
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  return fetch(`${url}/ocr`, { method: 'POST', body });
}

/** Takes a place with an upload that never ends. */
async function holdPlace({ url }: OcrServer, bytes = 100) {
  const headers = { 'content-type': 'application/json', 'content-length': bytes, expect: '100-continue' };
  const upload = request(`${url}/ocr`, { method: 'POST', headers });
  await once(upload, 'continue');
  return async function hangUp() {
    upload.socket?.end();
    await once(upload, 'close').catch(() => {});
  };
}

describe('requests', () => {
  test('a picture can come as a form, with its options', async () => {
    const response = await postForm(server, { language: 'en', forceOcr: 'false' });

    expect(await response.json()).toMatchObject({ text: TEXT });
  });

  test('a one-page PDF of 50 MB fits', async () => {
    const document = await PDFDocument.create();
    document.addPage().drawText('This is the page');
    document.context.register(document.context.stream(new Uint8Array(MAX_PDF_BYTES)));

    expect((await server.read({ pdf: await document.save() })).text).toBe('This is the page');
  });

  test('/health answers while a page is being read', async () => {
    const reading = server.read({ image }).then(() => 'page');
    const health = fetch(`${server.url}/health`).then(() => 'health');

    expect(await Promise.race([reading, health])).toBe('health');
    await reading;
  });

  test('a request without a file is refused', async () => {
    expect(await server.refusalOf({})).toBe('400 Send one image or one PDF page.');
  });

  test('a language that we do not read is refused', async () => {
    expect(await server.refusalOf({ image, language: 'ja' })).toBe(
      '400 The language must be one of en, fr, es, de, ar, hi.',
    );
  });
});

describe('bad files', () => {
  test.each([
    ['text', 'Dear diary'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('%s sent as a picture is refused', async (_, content) => {
    expect(await server.refusalOf({ image: Buffer.from(content) })).toMatch(/^415 That file is not a JPEG/);
  });

  test('a picture that is cut short is refused', async () => {
    expect(await server.refusalOf({ image: image.subarray(0, image.length / 2) })).toBe(
      '422 That picture is damaged.',
    );
  });

  test('the page after a bad file is read', async () => {
    await server.refusalOf({ pdf: Buffer.from('%PDF-1.7 and no more') });

    expect((await server.read({ image })).text).toBe(TEXT);
  });
});

describe('limits', () => {
  test('a file of too many bytes is refused', async () => {
    const limited = await startLimited({ fileBytes: 1000 });

    expect(await limited.refusalOf({ image })).toBe('413 That file is too large to read.');
  });

  test('a form with a file of too many bytes is refused', async () => {
    const limited = await startLimited({ fileBytes: image.length - 1 });

    expect((await postForm(limited)).status).toBe(413);
  });

  test('a picture of too many pixels is refused', async () => {
    const limited = await startLimited({ pixels: 100_000 });

    expect(await limited.refusalOf({ image })).toBe('413 That picture has more than 0.1 megapixels.');
  });

  test('a page that takes too long is refused', async () => {
    const limited = await startLimited({ pageMs: 1 });

    expect(await limited.refusalOf({ image })).toBe('422 That page took too long to read.');
  });

  test('a full queue says when to try again', async () => {
    const limited = await startLimited({ queueLength: 0 });
    const hangUp = await holdPlace(limited);

    const { status, headers } = await limited.post({ image });
    await hangUp();

    expect([status, headers.get('retry-after')]).toEqual([429, '2']);
  });

  test('a page that waits too long for a worker is told to try again', async () => {
    const limited = await startLimited({ waitMs: 1 });

    const responses = await Promise.all([limited.post({ image }), limited.post({ image })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
  });

  test('large uploads fill the queue sooner', async () => {
    const limited = await startLimited({ bytesInProgress: 100_000 });
    const hangUp = await holdPlace(limited, 99_000);

    const { status } = await limited.post({ image });
    await hangUp();

    expect(status).toBe(429);
  });

  test('a closed connection frees its place', async () => {
    const limited = await startLimited({ queueLength: 0 });
    const hangUp = await holdPlace(limited);

    await hangUp();

    expect((await limited.read({ image })).text).toBe(TEXT);
  });
});
