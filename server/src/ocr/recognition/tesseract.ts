import type { OcrLanguage } from '@dogear/contract';
import type { Worker } from 'tesseract.js';

import { weightedMean } from '../numbers';
import type { GreyImage } from '../picture/greyImage';
import { engineFor, spareEngineFor } from './engines';

export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** In the strip's pixels. */
  left: number;
  right: number;
}

const DIRECTION_MARKS = /[\u200e\u200f]/g;
const FEWEST_STRIPS_TO_SHARE = 8;

function toPgm({ width, height, pixels }: GreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

async function readWords(engine: Worker, strip: GreyImage): Promise<Word[]> {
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

/** The words of one line, in reading order. */
export async function recognise(strip: GreyImage, language: OcrLanguage): Promise<Word[]> {
  return readWords(await engineFor(language), strip);
}

export async function recogniseAll(strips: GreyImage[], language: OcrLanguage): Promise<Word[][]> {
  const lines: Word[][] = [];
  const unread = strips.entries();
  async function readUnread(engine: Worker): Promise<void> {
    for (const [index, strip] of unread) lines[index] = await readWords(engine, strip);
  }

  const engines = [engineFor(language)];
  if (strips.length >= FEWEST_STRIPS_TO_SHARE) engines.push(spareEngineFor(language));
  await Promise.all(engines.map((engine) => engine.then(readUnread)));
  return lines;
}

export function textOf(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

export function confidenceOf(words: Word[]): number {
  return weightedMean(words.map((word) => [word.confidence, word.text.length]));
}
