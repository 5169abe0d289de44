import { enclose, enclosePoints, heightOf, typicalHeight, widthOf, type Box } from './box';
import { findGutters } from './layout/gutters';
import { removeLean } from './layout/lean';
import { groupWithMarks } from './layout/marks';
import { darknessOf, findPhrases, type Phrase } from './layout/phrases';
import { groupIntoRows, WIDEST_SPACE } from './layout/rows';
import { crossesRuledRows } from './layout/ruledRows';
import { steps, weightedMean } from './numbers';
import type { Direction } from './picture/direction';
import type { GreyImage } from './picture/greyImage';
import { toPhoto, traceSheet, type Sheet } from './picture/sheet';
import { cutStrip } from './picture/strip';
import type { Survey } from './picture/survey';

/** A line of a column, or a cell of a table. Its box is on the flat page, where margins are vertical. */
export interface Run extends Box {
  strip: GreyImage;
  /** In fractions of the picture. */
  inPicture: Box;
  /** Separate letters, or joined-up words. */
  letters: number;
  /** Against the page's ordinary print, which has 1. */
  darkness: number;
  /** How dark the ground around it is: 0 for bare paper, 1 for as dark as its ink. */
  shade: number;
}

/** A phrase whose box has moved, because the page's lean was removed. */
interface MovedPhrase extends Phrase {
  onSheet: Box;
}

function join(phrases: MovedPhrase[]): MovedPhrase {
  return {
    ...enclose(phrases),
    onSheet: enclose(phrases.map((phrase) => phrase.onSheet)),
    blobs: phrases.flatMap((phrase) => phrase.blobs),
    layer: phrases[0].layer,
    shade: weightedMean(phrases.map((phrase) => [phrase.shade, widthOf(phrase)])),
  };
}

function locateInPicture({ picture, scale }: Survey, sheet: Sheet, box: Box): Box {
  const outline = steps(box.left, box.right, widthOf(box) / 8)
    .flatMap((x) => [toPhoto(sheet, x, box.top), toPhoto(sheet, x, box.bottom)])
    .map(({ x, y }) => ({ x: (x * scale) / picture.width, y: (y * scale) / picture.height }));
  return enclosePoints(outline);
}

function toRun(survey: Survey, sheet: Sheet, { onSheet, blobs, layer, ...phrase }: MovedPhrase): Run {
  return {
    ...phrase,
    strip: cutStrip(survey, layer, sheet, onSheet),
    inPicture: locateInPicture(survey, sheet, onSheet),
    letters: blobs.filter((blob) => heightOf(blob) > 0.3 * heightOf(onSheet)).length,
    darkness: darknessOf(blobs) / survey.main.print.darkness,
  };
}

function lineLikeness({ letters, darkness, shade }: Run): number {
  return letters * (darkness * (1 - 2 * shade)) ** 2;
}

export interface Writing {
  /** The likeliest to be whole lines come first. */
  runs: Run[];
  gutters: Box[];
}

/** Presses the page flat and cuts out its lines, without knowing their script or which way is up. */
export function findWriting(survey: Survey, direction: Direction): Writing {
  const sheet = traceSheet(survey.main.ink, direction);
  const phrases = removeLean(findPhrases(survey, sheet).map((phrase) => ({ ...phrase, onSheet: phrase })));
  const gutters = findGutters(phrases).filter(
    (gutter) => !crossesRuledRows(gutter, phrases, survey.main, sheet),
  );
  const speckSize = Math.min(typicalHeight(phrases) / 2, survey.main.print.size);
  const runs = [survey.main, survey.reversed]
    .map((layer) => phrases.filter((phrase) => phrase.layer === layer))
    .flatMap((ofOneTone) =>
      groupWithMarks(groupIntoRows(ofOneTone, WIDEST_SPACE, gutters).map(join)).map(join),
    )
    .filter((run) => Math.max(widthOf(run) / 3, heightOf(run)) > speckSize)
    .map((run) => toRun(survey, sheet, run));
  return { runs: runs.sort((a, b) => lineLikeness(b) - lineLikeness(a)), gutters };
}
