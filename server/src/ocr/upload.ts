import { OCR_LANGUAGES, ocrOptionsSchema, type OcrLanguage } from '@dogear/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../refusal';
import type { OcrLimits } from './limits';

export interface Upload {
  kind: 'image' | 'pdf';
  bytes: Uint8Array;
  language?: OcrLanguage;
  forceOcr?: boolean;
}

const ROOM_FOR_OPTIONS = 4096;
const DATA_URL_PREFIX = /^data:[^,]{0,100},/;

const fileSchema = z.union([
  z.instanceof(Buffer),
  z.string().transform((base64) => Buffer.from(base64.replace(DATA_URL_PREFIX, ''), 'base64')),
]);

/** The contract's request, widened for a form, where a file comes as bytes and a flag as text. */
const bodySchema = ocrOptionsSchema.extend({
  image: fileSchema.optional(),
  pdf: fileSchema.optional(),
  forceOcr: z.union([z.boolean(), z.stringbool()]).optional(),
});

/** Base64 takes four bytes for every three. */
export function maxBodyBytes(limits: OcrLimits): number {
  return Math.ceil((limits.fileBytes * 4) / 3) + ROOM_FOR_OPTIONS;
}

export function fileTooLarge(): Refusal {
  return new Refusal(413, 'That file is too large to read.');
}

async function readForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw fileTooLarge();
    throw new Refusal(400, 'Send a complete form with one file.');
  }
  return Object.fromEntries(fields);
}

export async function readUpload(request: FastifyRequest, limits: OcrLimits): Promise<Upload> {
  const { data, error } = bodySchema.safeParse(
    request.isMultipart() ? await readForm(request) : request.body,
  );
  if (error?.issues.some(({ path }) => path[0] === 'language')) {
    throw new Refusal(400, `The language must be one of ${OCR_LANGUAGES.join(', ')}.`);
  }

  const { image, pdf, ...options } = data ?? {};
  const bytes = image ?? pdf;
  if (!bytes || (image && pdf)) throw new Refusal(400, 'Send one image or one PDF page.');
  if (bytes.length === 0) throw new Refusal(400, 'That file is empty.');
  if (bytes.length > limits.fileBytes) throw fileTooLarge();
  return { kind: image ? 'image' : 'pdf', bytes, ...options };
}
