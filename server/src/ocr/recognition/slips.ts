import type { OcrLanguage } from '@dogear/contract';

const BAR_FOR_I = /(?<=^| )\|(?= \p{Ll})/gu;
const BAR_FOR_DANDA = /(?<=\p{Script=Devanagari} ?)\|/gu;
/** The Arabic model has no Arabic comma, and writes the nearest sign that it knows. */
const FOR_ARABIC_COMMA = /(?<=[\u0621-\u0652])(,|(?<!«[^»]*)»)(?= |$)/gu;

/** A lone letter whose capital has the same shape comes out in both cases. */
const IN_BOTH_CASES = /^(Cc|cC|Oo|Ss|Vv|Ww|Xx|Zz)$/;

/** Mends the few slips that Tesseract's models always make. */
export function mendSlips(text: string, language: OcrLanguage): string {
  if (IN_BOTH_CASES.test(text)) return text[0].toUpperCase();
  const mended = text.replace(FOR_ARABIC_COMMA, '،');
  if (language === 'hi') return mended.replace(BAR_FOR_DANDA, '।');
  return language === 'en' ? mended.replace(BAR_FOR_I, 'I') : mended;
}
