import { LOW_OCR_CONFIDENCE, type OcrReply } from '@dogear/contract';

import { readPdf } from './pdf/readPdf';
import { decodePicture } from './picture/decode';
import { resize, toSharp, type GreyImage } from './picture/greyImage';
import { readPicture } from './readPicture';
import type { Upload } from './upload';

export interface PageJob extends Upload {
  maxPixels: number;
  hasVisionModel: boolean;
}

export interface PageResult {
  reading: OcrReply;
  /** The upright page, when the vision model should look at it. */
  doubtfulJpeg?: Uint8Array;
}

const VISION_PIXELS = 3_000_000;

async function readImage(job: PageJob): Promise<{ reading: OcrReply; picture: GreyImage }> {
  const picture = await decodePicture(job.bytes, job.maxPixels);
  return { reading: await readPicture(picture, job.language), picture };
}

export async function readPage(job: PageJob): Promise<PageResult> {
  const { reading, picture } = job.kind === 'pdf' ? await readPdf(job) : await readImage(job);
  if (!job.hasVisionModel || !picture || reading.confidence >= LOW_OCR_CONFIDENCE) return { reading };

  const scale = Math.min(1, Math.sqrt(VISION_PIXELS / picture.pixels.length));
  const upright = toSharp(await resize(picture, scale)).rotate(reading.turn);
  return { reading, doubtfulJpeg: await upright.jpeg().toBuffer() };
}
