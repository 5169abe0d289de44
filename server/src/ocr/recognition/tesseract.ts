import path from 'node:path';

import type { OcrLanguage } from '@dogear/contract';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import { weightedMean } from '../numbers';
import type { GreyImage } from '../picture/greyImage';

export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** In the strip's pixels. */
  left: number;
  right: number;
}

const MODELS: Record<OcrLanguage, string> = {
  en: 'eng',
  fr: 'fra',
  es: 'spa',
  de: 'deu',
  ar: 'ara',
  hi: 'hin',
};
const DIRECTION_MARKS = /[\u200e\u200f]/g;

const engines = new Map<OcrLanguage, Promise<Worker>>();

async function startEngine(model: string): Promise<Worker> {
  const dataPackage = path.dirname(require.resolve(`@tesseract.js-data/${model}/package.json`));
  // Left to its defaults, tesseract.js downloads the model and keeps a copy on disk.
  const engine = await createWorker(model, OEM.LSTM_ONLY, {
    langPath: path.join(dataPackage, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return engine;
}

/** An engine starts when its language is first met, and lasts as long as the process. */
function engineFor(language: OcrLanguage): Promise<Worker> {
  const engine = engines.get(language) ?? startEngine(MODELS[language]);
  engines.set(language, engine);
  return engine;
}

function toPgm({ width, height, pixels }: GreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** The words of one line, in reading order. */
export async function recognise(strip: GreyImage, language: OcrLanguage): Promise<Word[]> {
  const engine = await engineFor(language);
  const { data } = await engine.recognize(toPgm(strip), {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text: text.replace(DIRECTION_MARKS, '').trim(),
      confidence: confidence / 100,
      left: bbox.x0,
      right: bbox.x1,
    }))
    .filter((word) => word.text !== '');
}

export function recogniseAll(strips: GreyImage[], language: OcrLanguage): Promise<Word[][]> {
  return Promise.all(strips.map((strip) => recognise(strip, language)));
}

export function textOf(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

export function confidenceOf(words: Word[]): number {
  return weightedMean(words.map((word) => [word.confidence, word.text.length]));
}
