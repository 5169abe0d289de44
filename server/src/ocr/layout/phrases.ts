import { centreY, enclose, heightOf, overlapX, overlapY, widthOf, type Box } from '../box';
import { best, median, quantile, sum, weightedMedian } from '../numbers';
import type { Blob } from '../picture/blobs';
import type { Print } from '../picture/print';

/** Words that follow each other on one line, with no wide gap between them. */
export interface Phrase extends Box {
  blobs: Blob[];
}

/** A phrase that is still growing to the right. Its box covers only its last few letters. */
interface Chain extends Box {
  blobs: Blob[];
  tallest: number;
}

const RECENT_LETTERS = 7;
const SHORTEST_LETTER = 4;
/** Against the page's print. Writing that shows through from the back is fainter. */
const FAINTEST_PHRASE = 0.4;

function extend(chain: Chain, blob: Blob): void {
  chain.blobs.push(blob);
  const recent = chain.blobs.slice(-RECENT_LETTERS);
  chain.right = Math.max(chain.right, blob.right);
  chain.top = quantile(
    recent.map(({ top }) => top),
    0.3,
  );
  chain.bottom = quantile(
    recent.map(({ bottom }) => bottom),
    0.7,
  );
  chain.tallest = quantile(recent.map(heightOf), 0.85);
}

function canFollow(chain: Chain, blob: Blob): boolean {
  const shorter = Math.min(heightOf(chain), heightOf(blob));
  const taller = Math.max(heightOf(chain), heightOf(blob));
  return (
    overlapY(chain, blob) > 0.45 * shorter &&
    taller < 3 * shorter &&
    blob.left - chain.right < Math.min(Math.max(chain.tallest, heightOf(blob)), 1.5 * shorter)
  );
}

function chainLetters(letters: Blob[]): Blob[][] {
  const chains: Chain[] = [];
  let growing: Chain[] = [];
  for (const letter of letters.toSorted((a, b) => a.left - b.left)) {
    growing = growing.filter((chain) => letter.left - chain.right < 1.5 * (chain.bottom - chain.top));
    const fitting = growing.filter(
      (chain) => chain.top < letter.bottom && chain.bottom > letter.top && canFollow(chain, letter),
    );
    if (fitting.length > 0) {
      extend(
        best(fitting, (chain) => overlapY(chain, letter) / heightOf(enclose([chain, letter]))),
        letter,
      );
    } else {
      const chain = { ...enclose([letter]), blobs: [letter], tallest: heightOf(letter) };
      chains.push(chain);
      growing.push(chain);
    }
  }
  return chains.map((chain) => chain.blobs);
}

/** A letter that touches the next line would make the phrase two lines high, so it adds only its width. */
function toPhrase(blobs: Blob[]): Phrase {
  const usualHeight = quantile(blobs.map(heightOf), 0.7);
  const { top, bottom } = enclose(blobs.filter((blob) => heightOf(blob) <= 1.9 * usualHeight));
  return { ...enclose(blobs), top, bottom, blobs };
}

function isMarkOf(mark: Box, phrase: Box): boolean {
  const height = heightOf(phrase);
  const isInside =
    overlapX(mark, phrase) > 0.7 * widthOf(mark) && overlapY(mark, phrase) > 0.6 * heightOf(mark);
  const isSmallAndNear =
    heightOf(mark) < 0.5 * height &&
    widthOf(mark) < 2 * height &&
    overlapX(mark, phrase) > -0.6 * height &&
    Math.abs(centreY(mark) - centreY(phrase)) < 0.75 * height;
  return isInside || isSmallAndNear;
}

/** Gives dots, accents and punctuation to the phrase that they belong to. */
function attachMarks(phrases: Phrase[], specks: Blob[]): Phrase[] {
  const marksOf = new Map<Phrase, Blob[]>();
  const hosts: Phrase[] = [];
  const attach = (mark: Box, blobs: Blob[]): boolean => {
    const near = hosts.filter(
      (host) =>
        host.top - mark.bottom < host.bottom - host.top &&
        mark.top - host.bottom < host.bottom - host.top &&
        blobs.length <= host.blobs.length + 2 &&
        isMarkOf(mark, host),
    );
    if (near.length > 0)
      marksOf
        .get(best(near, (host) => overlapY(host, mark) + Math.min(0, overlapX(host, mark))))
        ?.push(...blobs);
    return near.length > 0;
  };
  for (const phrase of phrases.toSorted((a, b) => widthOf(b) * heightOf(b) - widthOf(a) * heightOf(a))) {
    if (attach(phrase, phrase.blobs)) continue;
    hosts.push(phrase);
    marksOf.set(phrase, []);
  }
  for (const speck of specks) attach(speck, [speck]);
  return [...marksOf].map(([host, marks]) => ({
    ...enclose([host, ...marks]),
    blobs: [...host.blobs, ...marks],
  }));
}

export function darknessOf({ blobs }: Phrase): number {
  return weightedMedian(blobs.map((blob) => [blob.darkness, blob.area]));
}

/** Groups the blobs of a flat sheet into phrases, and leaves out what is plainly not writing. */
export function findPhrases(blobs: Blob[], print: Print): Phrase[] {
  const isFrameOrRule = (blob: Blob): boolean =>
    heightOf(blob) > 4 * print.size &&
    (heightOf(blob) > 14 * print.size ||
      blob.darkness < 0.6 * print.darkness ||
      blob.area < 0.18 * widthOf(blob) * heightOf(blob) ||
      heightOf(blob) > 10 * widthOf(blob));
  const isLetter = (blob: Blob): boolean =>
    heightOf(blob) >= Math.max(SHORTEST_LETTER, Math.min(8, 0.5 * print.size));
  const writing = blobs.filter((blob) => blob.darkness > 0.3 * print.darkness && !isFrameOrRule(blob));
  const phrases = chainLetters(writing.filter(isLetter))
    .map(toPhrase)
    .filter((phrase) => darknessOf(phrase) > FAINTEST_PHRASE * print.darkness);
  return attachMarks(
    phrases,
    writing.filter((blob) => !isLetter(blob)),
  );
}
