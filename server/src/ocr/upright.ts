import { LOW_OCR_CONFIDENCE, type OcrLanguage } from '@dogear/contract';

import { halfTurn } from './box';
import { findWriting, type Writing } from './findWriting';
import { cutIntoPatches, findDirection, findMainAngle, type Direction } from './picture/direction';
import type { Survey } from './picture/survey';
import { CLEAR_LEAD, tryScripts, type Trial } from './recognition/trial';
import { turnRunOver } from './run';

interface UprightWriting extends Writing {
  /** How far the writing is turned in the picture, clockwise, in radians. */
  angle: number;
  trial: Trial;
}

async function setUpright(survey: Survey, direction: Direction, hint: OcrLanguage): Promise<UprightWriting> {
  const { angle } = direction;
  const writing = findWriting(survey, direction);
  const strips = writing.runs.map((run) => run.strip);
  const trial = await tryScripts(strips, hint);
  if (!trial.isUpsideDown) return { ...writing, angle, trial };
  return {
    page: writing.page,
    runs: writing.runs.map(turnRunOver),
    gutters: writing.gutters.map(halfTurn),
    rules: writing.rules.map(halfTurn),
    angle: angle + Math.PI,
    trial,
  };
}

/** Cuts out the page's lines, and learns from a trial reading which script they are in and which way is up. */
export async function findUprightWriting(survey: Survey, hint: OcrLanguage): Promise<UprightWriting> {
  const { print } = survey.main;
  const patches = cutIntoPatches(survey.main);
  const angle = findMainAngle(patches);
  const along = await setUpright(survey, findDirection(patches, print, angle), hint);
  if (along.trial.confidence >= LOW_OCR_CONFIDENCE) return along;

  // The columns of a table or a receipt can line up better than its rows.
  const across = await setUpright(survey, findDirection(patches, print, angle - Math.PI / 2), hint);
  const toBeat = Math.max(LOW_OCR_CONFIDENCE, along.trial.confidence + CLEAR_LEAD);
  return across.trial.confidence > toBeat ? across : along;
}
