import type { OcrLanguage } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import { cropMiddle, turnOver } from '../picture/strip';
import { guessLanguage, isLatin, oneLanguagePerScript } from './languages';
import { confidenceOf, recognise, textOf, type Word } from './tesseract';

/** How a page is to be read. */
export interface Manner {
  language: OcrLanguage;
  isUpsideDown: boolean;
}

const TRIAL_STRIPS = 3;
/** In pixels: three or four words. */
const TRIAL_WIDTH = 420;
/** The wrong script, or the right one upside down, does not read this well. */
const CONVINCING = 0.8;
const LANGUAGE_STRIPS = 5;

async function readAll(strips: GreyImage[], { language, isUpsideDown }: Manner): Promise<Word[]> {
  const upright = isUpsideDown ? strips.map(turnOver) : strips;
  return (await Promise.all(upright.map((strip) => recognise(strip, language)))).flat();
}

/** Reads a few words in each script and either way up, the likeliest first, until one reading convinces. */
export async function identifyScript(
  strips: GreyImage[],
  hint: OcrLanguage,
): Promise<Manner & { confidence: number }> {
  const samples = strips.slice(0, TRIAL_STRIPS).map((strip) => cropMiddle(strip, TRIAL_WIDTH));
  let winner = { language: hint, isUpsideDown: false, confidence: 0 };
  for (const isUpsideDown of [false, true]) {
    for (const language of oneLanguagePerScript(hint)) {
      const confidence = confidenceOf(await readAll(samples, { language, isUpsideDown }));
      if (process.env.DBG) console.log('trial', language, isUpsideDown, confidence);
      if (confidence > winner.confidence) winner = { language, isUpsideDown, confidence };
      if (confidence >= CONVINCING) return winner;
    }
  }
  return winner;
}
