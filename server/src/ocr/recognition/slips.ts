import type { OcrLanguage } from '@dogear/contract';

import { heightOf, widthOf } from '../box';
import { findBlobs } from '../picture/blobs';
import type { GreyImage } from '../picture/greyImage';
import { sliceStrip, turnOver } from '../picture/strip';

const LONE_FIRST_SIGN = /^(\S|[^\p{L}\p{N}\s]{2}) /u;
const BAR_FOR_I = /(?<=^| )\|(?= \p{Ll})/gu;
/** The Arabic model has no Arabic comma, and writes the nearest sign that it knows. */
const FOR_ARABIC_COMMA = /(?<=[\u0621-\u0652])(,|(?<!«[^»]*)»)(?= |$)/gu;

function startsWithBullet(strip: GreyImage): boolean {
  const start = sliceStrip(strip, 0, strip.height);
  const blobs = findBlobs({ ...start, pixels: start.pixels.map((value) => (value < 128 ? 1 : 0)) });
  const first = blobs.sort((a, b) => a.left - b.left).at(0);
  if (!first) return false;
  const side = Math.max(widthOf(first), heightOf(first));
  return side > strip.height / 8 && side < strip.height / 2.5 && first.area > 0.68 * side ** 2;
}

/** Mends the few slips that Tesseract's models always make. */
export function mendSlips(text: string, strip: GreyImage, language: OcrLanguage): string {
  const isBulleted =
    LONE_FIRST_SIGN.test(text) && startsWithBullet(language === 'ar' ? turnOver(strip) : strip);
  const mended = (isBulleted ? text.replace(LONE_FIRST_SIGN, '• ') : text).replace(FOR_ARABIC_COMMA, '،');
  return language === 'en' ? mended.replace(BAR_FOR_I, 'I') : mended;
}
