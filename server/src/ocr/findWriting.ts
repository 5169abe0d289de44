import { enclose, enclosePoints, grow, heightOf, widthOf, type Box } from './box';
import { findGutters } from './layout/gutters';
import { removeLean } from './layout/lean';
import { darknessOf, findPhrases, type Phrase } from './layout/phrases';
import { groupIntoRows, WIDEST_SPACE } from './layout/rows';
import { steps } from './numbers';
import { clutterAround, eraseRules } from './picture/clutter';
import type { Direction } from './picture/direction';
import { levelAt, type GreyImage } from './picture/greyImage';
import type { Print } from './picture/print';
import { flatten, toPhoto, traceSheet, type Sheet } from './picture/sheet';
import { cutStrip } from './picture/strip';
import type { InkLayer, Survey } from './picture/survey';

/** A line of a column, or a cell of a table. Its box is on the flat page, where margins are vertical. */
export interface Run extends Box {
  strip: GreyImage;
  /** In fractions of the picture. */
  inPicture: Box;
  /** Separate letters, or joined-up words. */
  letters: number;
  /** Against the page's ordinary print, which has 1. */
  darkness: number;
  /** The share of ink just outside it. */
  clutter: number;
  isReversed: boolean;
}

export interface Writing {
  /** The likeliest to be whole lines come first. */
  runs: Run[];
  gutters: Box[];
}

interface PlacedPhrase extends Phrase {
  layer: InkLayer;
  flatInk: GreyImage;
  /** Its box before the page's lean was removed. */
  onSheet: Box;
}

/** In letters. The bar that joins a Devanagari word is shorter. */
const SHORTEST_RULE = 12;
/** As a share of a strip. Even bold writing covers less. */
const MOST_INK = 0.27;

function findLayerPhrases(layer: InkLayer, sheet: Sheet, print: Print): PlacedPhrase[] {
  const flatInk = flatten(layer.ink, sheet);
  eraseRules(flatInk, SHORTEST_RULE * print.size);
  return findPhrases(flatInk, print).map((phrase) => ({ ...phrase, layer, flatInk, onSheet: phrase }));
}

/** The holes and gaps in ordinary letters look like writing of the other tone, but no ground surrounds them. */
function hasOwnGround(survey: Survey, sheet: Sheet, phrase: PlacedPhrase): boolean {
  const surroundings = cutStrip(survey, phrase.layer, sheet, grow(phrase, heightOf(phrase) / 4));
  return levelAt(surroundings, MOST_INK) > 128;
}

function findPhrasesOfBothTones(survey: Survey, sheet: Sheet): PlacedPhrase[] {
  const { main, reversed } = survey;
  const ordinary = findLayerPhrases(main, sheet, main.print);
  const headings = findLayerPhrases(reversed, sheet, main.print).filter(
    (phrase) =>
      widthOf(phrase) > heightOf(phrase) &&
      darknessOf(phrase.blobs) > main.print.darkness / 2 &&
      hasOwnGround(survey, sheet, phrase),
  );
  return [...ordinary, ...headings];
}

function locateInPicture({ picture, scale }: Survey, sheet: Sheet, box: Box): Box {
  const outline = steps(box.left, box.right, widthOf(box) / 8)
    .flatMap((x) => [toPhoto(sheet, x, box.top), toPhoto(sheet, x, box.bottom)])
    .map(({ x, y }) => ({ x: (x * scale) / picture.width, y: (y * scale) / picture.height }));
  return enclosePoints(outline);
}

function toRun(survey: Survey, sheet: Sheet, phrases: PlacedPhrase[]): Run {
  const [{ layer, flatInk }] = phrases;
  const onSheet = enclose(phrases.map((phrase) => phrase.onSheet));
  const blobs = phrases.flatMap((phrase) => phrase.blobs);
  return {
    ...enclose(phrases),
    strip: cutStrip(survey, layer, sheet, onSheet),
    inPicture: locateInPicture(survey, sheet, onSheet),
    letters: blobs.filter((blob) => heightOf(blob) > 0.3 * heightOf(onSheet)).length,
    darkness: darknessOf(blobs) / survey.main.print.darkness,
    clutter: clutterAround(flatInk, onSheet, heightOf(onSheet) / 8),
    isReversed: layer !== survey.main,
  };
}

/** Presses the page flat and cuts out its lines, without knowing their script or which way is up. */
export function findWriting(survey: Survey, direction: Direction): Writing {
  const sheet = traceSheet(survey.main.ink, direction);
  const phrases = removeLean(findPhrasesOfBothTones(survey, sheet));
  const gutters = findGutters(phrases);
  const runs = [survey.main, survey.reversed]
    .map((layer) => phrases.filter((phrase) => phrase.layer === layer))
    .flatMap((ofOneTone) => groupIntoRows(ofOneTone, WIDEST_SPACE, gutters))
    .map((row) => toRun(survey, sheet, row));
  return { runs: runs.sort((a, b) => b.letters * b.darkness ** 2 - a.letters * a.darkness ** 2), gutters };
}
