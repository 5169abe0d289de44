import type { OcrReply } from '@dogear/contract';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import { closedSignal } from '../closedSignal';
import { admitWithinLimits } from './admission';
import { DEFAULT_OCR_LIMITS, type OcrLimits } from './limits';
import { maxBodyBytes, readUpload } from './upload';
import { askVisionModel, type Transcribe } from './vision';
import { createWorkerPool } from './workerPool';

export interface OcrOptions {
  /** The vision model, where there is one. */
  transcribe?: Transcribe;
  /** Starts a worker with the server. Otherwise none starts until a page arrives. */
  startsWarm?: boolean;
  limits?: Partial<OcrLimits>;
}

export async function ocrRoutes(server: FastifyInstance, options: OcrOptions): Promise<void> {
  const { transcribe, startsWarm = false } = options;
  const limits = { ...DEFAULT_OCR_LIMITS, ...options.limits };
  const bodyLimit = maxBodyBytes(limits);

  const pool = createWorkerPool(limits, startsWarm);
  server.addHook('onClose', () => pool.close());
  await server.register(multipart, {
    limits: { files: 1, fields: 3, fileSize: limits.fileBytes, fieldSize: bodyLimit },
  });

  server.addHook('onRequest', admitWithinLimits(limits, pool));
  server.post('/ocr', { bodyLimit }, async (request, reply): Promise<OcrReply> => {
    const startedAt = Date.now();
    const signal = closedSignal(reply);
    const upload = await readUpload(request, limits);
    const job = { ...upload, maxPixels: limits.pixels, hasVisionModel: transcribe !== undefined };
    const { reading, doubtfulJpeg } = await pool.read(job, signal);
    if (!transcribe || !doubtfulJpeg) return reading;
    return askVisionModel(reading, doubtfulJpeg, { transcribe, signal, startedAt, log: request.log });
  });
}
