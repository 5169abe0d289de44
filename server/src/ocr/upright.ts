import { LOW_OCR_CONFIDENCE, type OcrLanguage } from '@dogear/contract';

import { halfTurn } from './box';
import { findWriting, type Writing } from './findWriting';
import { findDirection, findMainAngle } from './picture/direction';
import { turnOver } from './picture/strip';
import type { Survey } from './picture/survey';
import { CLEAR_LEAD, tryScripts, type Trial } from './recognition/trial';

interface UprightWriting extends Writing {
  /** How far the writing is turned in the picture, clockwise, in radians. */
  angle: number;
  trial: Trial;
}

async function setUpright(survey: Survey, angle: number, hint: OcrLanguage): Promise<UprightWriting> {
  const { runs, gutters } = findWriting(survey, findDirection(survey.main, angle));
  const strips = runs.map((run) => run.strip);
  const trial = await tryScripts(strips, hint);
  if (!trial.isUpsideDown) return { runs, gutters, angle, trial };
  return {
    runs: runs.map((run) => ({ ...halfTurn(run), strip: turnOver(run.strip) })),
    gutters: gutters.map(halfTurn),
    angle: angle + Math.PI,
    trial,
  };
}

/** Cuts out the page's lines, and learns from a trial reading which script they are in and which way is up. */
export async function findUprightWriting(survey: Survey, hint: OcrLanguage): Promise<UprightWriting> {
  const angle = findMainAngle(survey.main);
  const along = await setUpright(survey, angle, hint);
  if (along.trial.confidence >= LOW_OCR_CONFIDENCE) return along;

  // The columns of a table or a receipt can line up better than its rows.
  const across = await setUpright(survey, angle - Math.PI / 2, hint);
  const toBeat = Math.max(LOW_OCR_CONFIDENCE, along.trial.confidence + CLEAR_LEAD);
  return across.trial.confidence > toBeat ? across : along;
}
