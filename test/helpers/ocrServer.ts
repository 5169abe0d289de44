import { ocrReplySchema } from '@dogear/contract';

import { buildServer } from '../../server/src/buildServer';
import { readConfig } from '../../server/src/config';
import type { OcrLimits } from '../../server/src/ocr/limits';

type Body = { image?: Uint8Array; pdf?: Uint8Array; language?: string; forceOcr?: boolean };

export type OcrServer = Awaited<ReturnType<typeof startOcrServer>>;

const toBase64 = (bytes?: Uint8Array) => bytes && Buffer.from(bytes).toString('base64');

/** The real server on loopback, with one OCR worker. */
export async function startOcrServer(limits: Partial<OcrLimits> = {}, settings: Record<string, string> = {}) {
  const server = await buildServer(readConfig(settings), { ocr: { limits: { workers: 1, ...limits } } });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const post = ({ image, pdf, ...options }: Body, signal?: AbortSignal) =>
    fetch(`${url}/ocr`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ image: toBase64(image), pdf: toBase64(pdf), ...options }),
      signal,
    });

  return {
    url,
    post,
    read: async (body: Body) => ocrReplySchema.parse(await (await post(body)).json()),
    /** The status and the reason, as one line. */
    async refusalOf(body: Body) {
      const response = await post(body);
      return `${response.status} ${(await response.json()).reason}`;
    },
    stop: () => server.close(),
  };
}
