import { UNREADABLE_MARK, type OcrLanguage, type OcrReply } from '@dogear/contract';

import { enclose, flip, mirror, type Box } from './box';
import { findWriting, type Writing } from './findWriting';
import { joinIntoParagraphs, type TextLine } from './layout/paragraphs';
import { inReadingOrder } from './layout/readingOrder';
import { groupIntoRows } from './layout/rows';
import { weightedMean } from './numbers';
import { findDirection, findMainAngle } from './picture/direction';
import type { GreyImage } from './picture/greyImage';
import { turnOver } from './picture/strip';
import { surveyPicture, type Survey } from './picture/survey';
import { dropNoise, type ReadRun } from './recognition/noise';
import { readRuns } from './recognition/readRuns';
import { CLEAR_LEAD, tryScripts, type Trial } from './recognition/trial';
import { nearestTurn, toReplyBox } from './turn';

interface UprightWriting extends Writing {
  /** How far the writing is turned in the picture, clockwise, in radians. */
  angle: number;
  trial: Trial;
}

const BLANK_PAGE: OcrReply = { text: '', language: null, confidence: 1, turn: 0, lines: [] };
/** A reading of less confidence says nothing about the page's language, or about which way is up. */
const TELLING = 0.6;

async function setUpright(survey: Survey, angle: number, hint: OcrLanguage): Promise<UprightWriting> {
  const { runs, gutters } = findWriting(survey, findDirection(survey.main, angle));
  const strips = runs.map((run) => run.strip);
  const trial = await tryScripts(strips, hint);
  if (!trial.isUpsideDown) return { runs, gutters, angle, trial };
  return {
    runs: runs.map((run) => ({ ...flip(mirror(run)), strip: turnOver(run.strip) })),
    gutters: gutters.map((gutter) => flip(mirror(gutter))),
    angle: angle + Math.PI,
    trial,
  };
}

async function findUprightWriting(survey: Survey, hint: OcrLanguage): Promise<UprightWriting> {
  const angle = findMainAngle(survey.main);
  const along = await setUpright(survey, angle, hint);
  if (along.trial.confidence >= TELLING) return along;

  // The columns of a table or a list can line up better than its rows.
  const across = await setUpright(survey, angle - Math.PI / 2, hint);
  return across.trial.confidence > Math.max(TELLING, along.trial.confidence + CLEAR_LEAD) ? across : along;
}

function joinRuns(row: ReadRun[]): string {
  const texts = row.map((run) => run.text);
  return texts.filter((text, index) => text !== UNREADABLE_MARK || texts[index - 1] !== text).join(' ');
}

function arrangeIntoLines(runs: ReadRun[], gutters: Box[]): (TextLine & { inPicture: Box })[] {
  const lines = groupIntoRows(runs, Infinity, gutters).map((row) => ({
    ...enclose(row),
    text: joinRuns(row),
    inPicture: enclose(row.map((run) => run.inPicture)),
  }));
  return inReadingOrder(lines);
}

export async function readPicture(picture: GreyImage, hint: OcrLanguage = 'en'): Promise<OcrReply> {
  const survey = await surveyPicture(picture);
  if (survey.main.print.letters.length === 0) return BLANK_PAGE;

  const { runs, gutters, angle, trial } = await findUprightWriting(survey, hint);
  const { language, read } = await readRuns(runs, trial.language);
  const writing = dropNoise(read);
  (globalThis as any).dbg = { all: read, gutters, kept: writing, survey }; // DEBUG
  if (writing.length === 0) return BLANK_PAGE;

  // In a mirror, an Arabic page is laid out like any other.
  const lines =
    language === 'ar'
      ? arrangeIntoLines(writing.map(mirror), gutters.map(mirror))
      : arrangeIntoLines(writing, gutters);
  const confidence = weightedMean(writing.map((run) => [run.confidence, run.strip.width]));
  const turn = confidence >= TELLING ? nearestTurn(-angle) : 0;
  return {
    text: joinIntoParagraphs(lines),
    language: confidence >= TELLING ? language : null,
    confidence,
    turn,
    lines: lines.map(({ text, inPicture }) => ({ text, box: toReplyBox(inPicture, turn) })),
  };
}
