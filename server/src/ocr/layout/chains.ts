import { enclose, heightOf, levelness, overlapY, type Box } from '../box';
import { best, quantile } from '../numbers';
import type { Blob } from '../picture/blobs';

/** Letters in a row, still growing to the right. Its top and bottom are those of its last few letters. */
interface Chain extends Box {
  letters: Blob[];
  tallest: number;
}

const RECENT_LETTERS = 7;
// Against the height of the shorter of a chain and a letter.
const LEAST_OVERLAP = 0.45;
const MOST_TALLER = 3;
const WIDEST_GAP = 1.5;

function extend(chain: Chain, letter: Blob): void {
  chain.letters.push(letter);
  const recent = chain.letters.slice(-RECENT_LETTERS);
  const tops = recent.map(({ top }) => top);
  const bottoms = recent.map(({ bottom }) => bottom);
  chain.right = Math.max(chain.right, letter.right);
  chain.top = quantile(tops, 0.3);
  chain.bottom = quantile(bottoms, 0.7);
  chain.tallest = quantile(recent.map(heightOf), 0.85);
}

/** Two letters that touch across lines make a chain two lines high. It must go on along only one of them. */
function isOnAnotherLine(chain: Chain, letter: Blob): boolean {
  const isFullSize = (blob: Blob): boolean => heightOf(blob) > heightOf(chain) / 3;
  return (
    isFullSize(letter) &&
    chain.letters.slice(-2).some((last) => isFullSize(last) && overlapY(last, letter) < 0)
  );
}

function canFollow(chain: Chain, letter: Blob): boolean {
  if (letter.top > chain.bottom || letter.bottom < chain.top || isOnAnotherLine(chain, letter)) return false;
  const shorter = Math.min(heightOf(chain), heightOf(letter));
  const taller = Math.max(heightOf(chain), heightOf(letter));
  const widestGap = Math.min(Math.max(chain.tallest, heightOf(letter)), WIDEST_GAP * shorter);
  return (
    overlapY(chain, letter) > LEAST_OVERLAP * shorter &&
    taller < MOST_TALLER * shorter &&
    letter.left - chain.right < widestGap
  );
}

/** Strings together the letters of a flat page that follow each other closely on one line. */
export function chainLetters(letters: Blob[]): Blob[][] {
  const chains: Chain[] = [];
  let growing: Chain[] = [];
  for (const letter of letters.toSorted((a, b) => a.left - b.left)) {
    growing = growing.filter(({ top, right, bottom }) => letter.left - right < WIDEST_GAP * (bottom - top));
    const fitting = growing.filter((chain) => canFollow(chain, letter));
    if (fitting.length > 0) {
      const mostLevel = best(fitting, (chain) => levelness(chain, letter));
      extend(mostLevel, letter);
    } else {
      const chain = { ...enclose([letter]), letters: [letter], tallest: heightOf(letter) };
      chains.push(chain);
      growing.push(chain);
    }
  }
  return chains.map((chain) => chain.letters);
}
