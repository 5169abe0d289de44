import type { OcrLanguage } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import { sliceStrip, turnOver } from '../picture/strip';
import { oneLanguagePerScript } from './languages';
import { confidenceOf, recogniseAll, textOf, type Word } from './tesseract';

export interface Trial {
  /** A language of the page's script. */
  language: OcrLanguage;
  isUpsideDown: boolean;
  confidence: number;
}

const TRIAL_STRIPS = 3;
/** In pixels: three or four words. */
const TRIAL_WIDTH = 380;
const SHORTEST_WORD = 4;
/** What any model makes of anything. */
const CHANCE = 0.35;
/** The wrong script, or the right one upside down, does not read this well. */
const CONVINCING = 0.8;
/** What a less likely way of reading must win by, so that chance does not turn handwriting upside down. */
export const CLEAR_LEAD = 0.1;

export const firstWords = (strip: GreyImage): GreyImage => sliceStrip(strip, 0, TRIAL_WIDTH);

/** Any blot passes for a letter, so a reading of only a few letters counts for less. */
function weigh(lines: Word[][]): number {
  const lettersPerLine = textOf(lines.flat()).length / Math.max(1, lines.length);
  return confidenceOf(lines.flat()) * Math.min(1, lettersPerLine / SHORTEST_WORD);
}

/** Reads a few words in each script and either way up, the likeliest first, until one reading convinces. */
export async function tryScripts(strips: GreyImage[], hint: OcrLanguage): Promise<Trial> {
  const samples = strips.slice(0, TRIAL_STRIPS).map(firstWords);
  let winner = { language: hint, isUpsideDown: false, confidence: CHANCE };
  for (const isUpsideDown of [false, true]) {
    for (const language of oneLanguagePerScript(hint)) {
      const lines = await recogniseAll(isUpsideDown ? samples.map(turnOver) : samples, language);
      const confidence = weigh(lines);
      if (confidence > winner.confidence + CLEAR_LEAD) winner = { language, isUpsideDown, confidence };
      if (winner.confidence >= CONVINCING) return winner;
    }
  }
  return winner;
}
