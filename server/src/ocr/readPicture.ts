import { UNREADABLE_MARK, type OcrLanguage, type OcrReply } from '@dogear/contract';

import { enclose, mirror, type Box } from './box';
import { joinIntoParagraphs, type TextLine } from './layout/paragraphs';
import { inReadingOrder } from './layout/readingOrder';
import { groupIntoRows } from './layout/rows';
import { weightedMean } from './numbers';
import type { GreyImage } from './picture/greyImage';
import { surveyPicture } from './picture/survey';
import { dropNoise, type ReadRun } from './recognition/noise';
import { readRuns } from './recognition/readRuns';
import { nearestTurn, toReplyBox } from './turn';
import { findUprightWriting } from './upright';

interface Line extends TextLine {
  inPicture: Box;
}

const BLANK_PAGE: OcrReply = { text: '', language: null, confidence: 1, turn: 0, lines: [] };
/** A reading of less confidence says nothing about the page's language, or about which way is up. */
const TELLING_CONFIDENCE = 0.6;

function toLine(row: ReadRun[]): Line {
  const texts = row.map((run) => run.text);
  const withoutRepeatedMarks = texts.filter(
    (text, index) => text !== UNREADABLE_MARK || texts[index - 1] !== text,
  );
  return {
    ...enclose(row),
    text: withoutRepeatedMarks.join(' '),
    inPicture: enclose(row.map((run) => run.inPicture)),
  };
}

function arrangeIntoLines(runs: ReadRun[], gutters: Box[], language: OcrLanguage): Line[] {
  // In a mirror, an Arabic page is laid out like any other.
  const rows =
    language === 'ar'
      ? groupIntoRows(runs.map(mirror), Infinity, gutters.map(mirror))
      : groupIntoRows(runs, Infinity, gutters);
  return inReadingOrder(rows.map(toLine));
}

/** docs/ocr.md walks through the steps. */
export async function readPicture(picture: GreyImage, hint: OcrLanguage = 'en'): Promise<OcrReply> {
  const survey = await surveyPicture(picture);
  if (survey.main.print.letters.length === 0) return BLANK_PAGE;

  const { runs, gutters, angle, trial } = await findUprightWriting(survey, hint);
  const { language, read } = await readRuns(runs, trial.language);
  const writing = dropNoise(read);
  if (writing.length === 0) return BLANK_PAGE;

  const lines = arrangeIntoLines(writing, gutters, language);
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
