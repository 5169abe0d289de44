import { enclose, enclosePoints, heightOf, widthOf, type Box } from './box';
import { findGutters } from './layout/gutters';
import { removeLean } from './layout/lean';
import { darknessOf, findPhrases } from './layout/phrases';
import { groupIntoRows, WIDEST_SPACE } from './layout/rows';
import { steps, sum } from './numbers';
import { findBlobs } from './picture/blobs';
import { findDirection } from './picture/direction';
import { shrinkToPixels, type GreyImage } from './picture/greyImage';
import { estimatePaper, findInk } from './picture/ink';
import { measurePrint } from './picture/print';
import { flatten, toPhoto, traceSheet } from './picture/sheet';
import { cutStrip, type FlatPage } from './picture/strip';

/** A line of a column, or a cell of a table. Its box is on the flat page, where margins are vertical. */
export interface Run extends Box {
  strip: GreyImage;
  /** In fractions of the picture. */
  inPicture: Box;
  letters: number;
  darkness: number;
}

export interface Writing {
  runs: Run[];
  gutters: Box[];
  /** Of the lines in the picture, clockwise from level, in radians. */
  angle: number;
}

const LAYOUT_PIXELS = Number(process.env.LP ?? 4_000_000);

function locateInPicture({ picture, scale, sheet }: FlatPage, box: Box): Box {
  const outline = steps(box.left, box.right, widthOf(box) / 8).flatMap((x) => [
    toPhoto(sheet, x, box.top),
    toPhoto(sheet, x, box.bottom),
  ]);
  return enclosePoints(
    outline.map(({ x, y }) => ({ x: (x * scale) / picture.width, y: (y * scale) / picture.height })),
  );
}

export async function findWriting(picture: GreyImage): Promise<Writing> {
  const small = await shrinkToPixels(picture, LAYOUT_PIXELS);
  const paper = estimatePaper(small);
  const ink = findInk(small, paper);
  const print = measurePrint(findBlobs(ink));
  if (print.letters.length === 0) return { runs: [], gutters: [], angle: 0 };

  const direction = findDirection(ink, print);
  const sheet = traceSheet(small, direction);
  const page = { picture, scale: picture.width / small.width, paper, sheet };

  const phrases = removeLean(
    findPhrases(findBlobs(flatten(ink, sheet)), print).map((phrase) => ({ ...phrase, onSheet: phrase })),
  );
  const gutters = findGutters(phrases);
  const runs = groupIntoRows(phrases, WIDEST_SPACE, gutters).map((row) => {
    const onSheet = enclose(row.map((phrase) => phrase.onSheet));
    const blobs = row.flatMap((phrase) => phrase.blobs);
    return {
      ...enclose(row),
      strip: cutStrip(page, onSheet),
      inPicture: locateInPicture(page, onSheet),
      letters: blobs.filter((blob) => heightOf(blob) > 0.3 * heightOf(onSheet)).length,
      darkness: darknessOf({ ...onSheet, blobs }) / print.darkness,
    };
  });
  return { runs, gutters, angle: direction.angle };
}
