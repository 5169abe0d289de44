import { clamp } from '../numbers';
import { invert, resize, type GreyImage } from './greyImage';
import type { PhotoAndPaper } from './ground';
import { averageCells, estimatePaper, findInk } from './ink';
import { hasWords, measurePrint, type Print } from './print';
import { eraseRules } from './rules';

/** The photo as it is looked at for writing of one tone: dark on a light ground, or light on a dark one. */
export interface Layer extends PhotoAndPaper {
  /** A light layer's photo is a negative. */
  isLight: boolean;
}

export interface InkLayer extends Layer {
  ink: GreyImage;
  print: Print;
}

export interface Survey {
  picture: GreyImage;
  /** How many times larger the picture is than its layers. */
  scale: number;
  /** The tone of most of the writing. */
  main: InkLayer;
  /** The other tone, such as white headings on a coloured bar. */
  reversed: InkLayer;
}

/** Enough to keep the lines of small print apart. The letters are read from the picture itself. */
const LAYER_PIXELS = 4_000_000;
/** A small picture is enlarged, and a thumbnail the most, to about this size. */
const THUMBNAIL_PIXELS = 500_000;
const ENLARGEMENT = { least: 1.5, most: 3.5 };
/** In pixels. Writing that sits on a ruled line would be one blob with it. */
const SHORTEST_RULE = 300;

export function findLayer(original: GreyImage, tone: 'dark' | 'light'): InkLayer {
  const isLight = tone === 'light';
  const photo = isLight ? invert(original) : original;
  const paper = estimatePaper(averageCells(photo));
  const ink = findInk(photo, { paper, isLight });
  eraseRules(ink, SHORTEST_RULE);
  return { isLight, photo, paper, ink, print: measurePrint(ink, { photo, paper }) };
}

function usualScaleOf({ pixels }: GreyImage): number {
  const enlargement = clamp(Math.sqrt(THUMBNAIL_PIXELS / pixels.length), ENLARGEMENT.least, ENLARGEMENT.most);
  return Math.min(enlargement, Math.sqrt(LAYER_PIXELS / pixels.length));
}

/** `zoom` is against the size that suits ordinary print. */
export async function surveyPicture(picture: GreyImage, zoom = 1): Promise<Survey> {
  const photo = await resize(picture, zoom * usualScaleOf(picture));
  const dark = findLayer(photo, 'dark');
  const light = findLayer(photo, 'light');
  const isLightOnDark = hasWords(light.print) && light.print.amount > dark.print.amount;
  const [main, reversed] = isLightOnDark ? [light, dark] : [dark, light];
  return { picture, scale: picture.width / photo.width, main, reversed };
}
