// Measures are in thousandths of the font's size.
export const EM = 1000;
export const ASCENT = 800;
export const DESCENT = -200;
export const WIDTH = 560;

const VERSION_1 = [1, 0];
const BOX = [0, DESCENT, WIDTH, ASCENT];

/** One outline of two points, the corners of the box: it has a size, for selecting, and no area. */
const GLYPH = [1, ...BOX, 1, 0, 0x0101, 0, WIDTH, DESCENT, EM];

/**
 * The tables that a PDF needs of a TrueType font, as 16-bit words, in the order of the OpenType
 * specification. Glyph 0 is empty, and glyph 1 is `GLYPH`.
 */
const TABLES = {
  glyf: GLYPH,
  head: [...VERSION_1, ...VERSION_1, 0, 0, 0x5f0f, 0x3cf5, 3, EM, ...zeros(8), ...BOX, 0, 8, 2, 0, 0],
  hhea: [...VERSION_1, ASCENT, DESCENT, 0, WIDTH, 0, 0, WIDTH, 1, ...zeros(7), 2],
  hmtx: [WIDTH, 0, WIDTH, 0],
  loca: [0, 0, GLYPH.length],
  maxp: [...VERSION_1, 2, 2, 1, 0, 0, 1, ...zeros(8)],
};

const HEADER = [...VERSION_1, Object.keys(TABLES).length, 64, 2, 32];
const WORDS_PER_ENTRY = 8;

/** A TrueType font whose only glyph draws nothing. */
export function blankFontFile(): Uint8Array {
  const directory = [...HEADER];
  const directoryLength = HEADER.length + Object.keys(TABLES).length * WORDS_PER_ENTRY;
  const body: number[] = [];
  for (const [tag, words] of Object.entries(TABLES)) {
    const tagWords = [0, 2].map((index) => (tag.charCodeAt(index) << 8) | tag.charCodeAt(index + 1));
    const checksum = words.reduce(
      (sum, word, index) => (sum + ((word & 0xffff) << (index % 2 ? 0 : 16))) | 0,
      0,
    );
    const offset = directoryLength + body.length;
    directory.push(...tagWords, checksum >> 16, checksum, 0, offset * 2, 0, words.length * 2);
    body.push(...words, ...zeros(words.length % 2));
  }
  return Uint8Array.from([...directory, ...body].flatMap((word) => [word >> 8, word]));
}

function zeros(count: number): number[] {
  return Array<number>(count).fill(0);
}
