import type { OcrLanguage } from '@dogear/contract';

import type { Box } from './box';
import { addOverlooked } from './overlooked/secondLook';
import type { GreyImage } from './picture/greyImage';
import { surveyPicture, type Survey } from './picture/survey';
import { countSureCharacters, dropNoise, isSurelyText, type ReadRun } from './recognition/noise';
import { readRuns } from './recognition/readRuns';
import { findUprightWriting } from './upright';

interface Reading {
  /** In no particular order. */
  writing: ReadRun[];
  gutters: Box[];
  rules: Box[];
  language: OcrLanguage;
  /** How far the writing is turned in the picture, clockwise, in radians. */
  angle: number;
}

const CLOSE_ZOOM = 2;
const FAR_ZOOM = 1 / 5;
/** In characters. Pieces of giant letters can pass for fewer than this. */
const A_FEW_WORDS = 8;
/** In pixels, at the usual zoom. */
const GIANT_PRINT = 60;

async function readSurvey(survey: Survey, hint: OcrLanguage): Promise<Reading> {
  if (survey.main.print.letters.length === 0)
    return { writing: [], gutters: [], rules: [], language: hint, angle: 0 };

  const { page, runs, gutters, rules, angle, trial } = await findUprightWriting(survey, hint);
  const { language, read } = await readRuns(runs, trial.language);
  const ordinary = dropNoise(read);
  const writing = ordinary.some(isSurelyText)
    ? await addOverlooked(ordinary, { page, language, isUpsideDown: trial.isUpsideDown })
    : ordinary;
  return { writing, gutters, rules, language, angle };
}

/** A page of tiny letters is looked at from closer, and one that seems to say next to nothing from further away. */
export async function readWriting(picture: GreyImage, hint: OcrLanguage): Promise<Reading> {
  const usual = await surveyPicture(picture);
  const survey = usual.main.print.isTiny ? await surveyPicture(picture, CLOSE_ZOOM) : usual;
  const near = await readSurvey(survey, hint);
  if (countSureCharacters(near.writing) >= A_FEW_WORDS) return near;

  const distant = await surveyPicture(picture, FAR_ZOOM);
  if (distant.main.print.size < GIANT_PRINT * FAR_ZOOM) return near;
  const far = await readSurvey(distant, hint);
  return countSureCharacters(far.writing) > countSureCharacters(near.writing) ? far : near;
}
