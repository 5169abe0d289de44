import { invert, resize, type GreyImage } from './greyImage';
import type { PhotoAndPaper } from './ground';
import { estimatePaper, findInk } from './ink';
import { hasWords, measurePrint, type Print } from './print';
import { eraseRules } from './rules';

/** The marks of one tone: dark on a light ground, or light on a dark one. */
export interface InkLayer extends PhotoAndPaper {
  /** A light layer's photo is a negative. */
  isLight: boolean;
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
const LARGEST_ENLARGEMENT = 1.5;
/** In pixels. Writing that sits on a ruled line would be one blob with it. */
const SHORTEST_RULE = 300;

export function findLayer(original: GreyImage, tone: 'dark' | 'light'): InkLayer {
  const isLight = tone === 'light';
  const photo = isLight ? invert(original) : original;
  const paper = estimatePaper(photo);
  const ink = findInk(photo, paper);
  eraseRules(ink, SHORTEST_RULE);
  return { isLight, photo, paper, ink, print: measurePrint(ink, { photo, paper }) };
}

export async function surveyPicture(picture: GreyImage): Promise<Survey> {
  const photo = await resize(
    picture,
    Math.min(LARGEST_ENLARGEMENT, Math.sqrt(LAYER_PIXELS / picture.pixels.length)),
  );
  const dark = findLayer(photo, 'dark');
  const light = findLayer(photo, 'light');
  const isLightOnDark = hasWords(light.print) && light.print.amount > dark.print.amount;
  const [main, reversed] = isLightOnDark ? [light, dark] : [dark, light];
  return { picture, scale: picture.width / photo.width, main, reversed };
}
