import { enclosePoints, halfTurn, heightOf, widthOf, type Box } from './box';
import type { RemoveLean } from './layout/lean';
import type { Phrase } from './layout/phrases';
import { steps, sum } from './numbers';
import { darknessOf } from './picture/blobs';
import type { GreyImage } from './picture/greyImage';
import { toPhoto, type Sheet } from './picture/sheet';
import { cutStrip, turnOver } from './picture/strip';
import type { Survey } from './picture/survey';

/** A picture, and how to make its lines level and its margins vertical. */
export interface FlatPage {
  survey: Survey;
  sheet: Sheet;
  removeLean: RemoveLean;
}

/** A line of a column, or a cell of a table. Its box is on the flat page. */
export interface Run extends Box {
  strip: GreyImage;
  /** Before the page's lean was removed, and before the page was set upright. */
  onSheet: Box;
  /** In fractions of the picture. */
  inPicture: Box;
  /** Separate letters, or joined-up words. */
  letters: number;
  /** The share of its box that is ink. */
  fill: number;
  /** Against the page's ordinary print, which has 1. */
  darkness: number;
  /** How dark the ground around it is: 0 for bare paper, 1 for as dark as its ink. */
  shade: number;
}

export function locateInPicture({ picture, scale }: Survey, sheet: Sheet, box: Box): Box {
  const outline = steps(box.left, box.right, widthOf(box) / 8)
    .flatMap((x) => [toPhoto(sheet, x, box.top), toPhoto(sheet, x, box.bottom)])
    .map(({ x, y }) => ({ x: (x * scale) / picture.width, y: (y * scale) / picture.height }));
  return enclosePoints(outline);
}

export function cutRun(
  { survey, sheet, removeLean }: FlatPage,
  { blobs, layer, shade, ...onSheet }: Phrase,
): Run {
  return {
    ...removeLean(onSheet),
    strip: cutStrip(survey, layer, sheet, onSheet),
    onSheet,
    inPicture: locateInPicture(survey, sheet, onSheet),
    letters: blobs.filter((blob) => heightOf(blob) > 0.3 * heightOf(onSheet)).length,
    fill: sum(blobs.map((blob) => blob.area)) / (widthOf(onSheet) * heightOf(onSheet)),
    darkness: darknessOf(blobs) / survey.main.print.darkness,
    shade,
  };
}

/** The same run, once its page has been given half a turn. */
export function turnRunOver(run: Run): Run {
  return { ...halfTurn(run), strip: turnOver(run.strip) };
}
