import type { OcrLanguage } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import type { Run } from '../run';
import { guessLanguage, isLatin } from './languages';
import { splitLineStart } from './lineStart';
import { mayBeWord, type ReadRun } from './noise';
import { secondOpinion } from './secondOpinion';
import { mendSlips } from './slips';
import { confidenceOf, recognise, recogniseAll, textOf, type Word } from './tesseract';

const SAMPLE_STRIPS = 4;
/** A guess from a few words can be wrong. It is dropped when its model reads this much worse. */
const CLEARLY_WORSE = 0.02;
/** Below this the whole page is hard to read, and no other language will help a line. */
const LEGIBLE_PAGE = 0.45;

/** Any Latin model reads the others' words well enough to tell which language they are in. */
async function readSample(
  strips: GreyImage[],
  assumed: OcrLanguage,
): Promise<{ language: OcrLanguage; lines: Word[][] }> {
  const first = { language: assumed, lines: await recogniseAll(strips, assumed) };
  const guess = guessLanguage(textOf(first.lines.flat()));
  if (!guess || guess === assumed || !isLatin(guess)) return first;

  const second = { language: guess, lines: await recogniseAll(strips, guess) };
  return confidenceOf(second.lines.flat()) < confidenceOf(first.lines.flat()) - CLEARLY_WORSE
    ? first
    : second;
}

function toReadRun(run: Run, prefix: string, words: Word[], language: OcrLanguage): ReadRun {
  return { ...run, text: prefix + mendSlips(textOf(words), language), confidence: confidenceOf(words) };
}

/** Reads one more run of a page whose language is known. */
export async function readRun(run: Run, language: OcrLanguage): Promise<ReadRun> {
  const { prefix, rest } = splitLineStart(run.strip, language === 'ar');
  const words = await recognise(rest, language);
  return toReadRun(
    run,
    prefix,
    mayBeWord(run) ? await secondOpinion(rest, words, language) : words,
    language,
  );
}

/** Reads upright runs that are mostly in the script of `assumed`, and names their language. */
export async function readRuns(
  runs: Run[],
  assumed: OcrLanguage,
): Promise<{ language: OcrLanguage; read: ReadRun[] }> {
  const splits = runs.map(({ strip }) => splitLineStart(strip, assumed === 'ar'));
  const strips = splits.map(({ rest }) => rest);
  const { language, lines: sample } = await readSample(strips.slice(0, SAMPLE_STRIPS), assumed);
  const lines = [...sample, ...(await recogniseAll(strips.slice(SAMPLE_STRIPS), language))];
  const isLegible = confidenceOf(lines.flat()) >= LEGIBLE_PAGE;

  const read: ReadRun[] = [];
  for (const [index, run] of runs.entries()) {
    const { prefix, rest: strip } = splits[index];
    const words =
      isLegible && mayBeWord(run) ? await secondOpinion(strip, lines[index], language) : lines[index];
    read.push(toReadRun(run, prefix, words, language));
  }
  return { language, read };
}
