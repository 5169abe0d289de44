import type { OcrLanguage, OcrReply } from '@dogear/contract';

import { mirror } from './box';
import { arrangeIntoLines } from './layout/lines';
import { joinIntoParagraphs } from './layout/paragraphs';
import { weightedMean } from './numbers';
import type { GreyImage } from './picture/greyImage';
import { readWriting } from './readWriting';
import { nearestTurn, toReplyBox } from './turn';

const BLANK_PAGE: OcrReply = { text: '', language: null, confidence: 1, turn: 0, lines: [] };
/** A reading of less confidence says nothing about the page's language, or about which way is up. */
const TELLING_CONFIDENCE = 0.6;

/** docs/ocr.md walks through the steps. */
export async function readPicture(picture: GreyImage, hint: OcrLanguage = 'en'): Promise<OcrReply> {
  const { writing, gutters, rules, language, angle } = await readWriting(picture, hint);
  if (writing.length === 0) return BLANK_PAGE;

  // In a mirror, an Arabic page is laid out like any other.
  const lines =
    language === 'ar'
      ? arrangeIntoLines(writing.map(mirror), gutters.map(mirror), rules.map(mirror))
      : arrangeIntoLines(writing, gutters, rules);
  const confidence = weightedMean(writing.map((run) => [run.confidence, run.strip.width]));
  const isTelling = confidence >= TELLING_CONFIDENCE;
  const turn = isTelling ? nearestTurn(-angle) : 0;
  return {
    text: joinIntoParagraphs(lines),
    language: isTelling ? language : null,
    confidence,
    turn,
    lines: lines.map(({ text, inPicture }) => ({ text, box: toReplyBox(inPicture, turn) })),
  };
}
