import { PDFString, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

import { ASCENT, blankFontFile, DESCENT, EM, WIDTH } from './blankFontFile';

const NARROW_WIDTH = 290;

/** How far the baseline lies below the middle of a line, in font sizes. */
export const BASELINE_DROP = (ASCENT + DESCENT) / 2 / EM;

/** Two widths are enough to keep each word of a line near its place in the picture. */
const NARROW_CHARACTERS =
  " !'(),-.:;Ifijlrt’اأإآل،\u0902\u093e\u093f\u0940\u0941\u0942\u0947\u0948\u094b\u094d";
const NARROW_CODES = new Set([...NARROW_CHARACTERS].map((character) => character.charCodeAt(0)));

const CODE_COUNT = 0x10000;

/** Tells text readers that each code is the UTF-16 unit of the same number. */
const CODES_ARE_UNICODE = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <FFFF> endcodespacerange
1 beginbfrange <0000> <FFFF> <0000> endbfrange
endcmap CMapName currentdict /CMap defineresource pop end end`;

/**
 * Adds a font that takes any script and draws nothing. A real font would join and reorder Arabic and Hindi
 * letters, and a search would then no longer find them.
 */
export function embedBlankFont({ context }: PDFDocument): PDFRef {
  const name = 'DogearBlank';
  const file = blankFontFile();
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: 4,
    FontBBox: [0, DESCENT, WIDTH, ASCENT],
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: ASCENT,
    ItalicAngle: 0,
    StemV: 80,
    FontFile2: context.register(context.stream(file, { Length1: file.length })),
  });
  const glyphs = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
    FontDescriptor: context.register(descriptor),
    CIDToGIDMap: context.register(context.flateStream('\x00\x01'.repeat(CODE_COUNT))),
    DW: WIDTH,
    W: [...NARROW_CODES].flatMap((code) => [code, code, NARROW_WIDTH]),
  });
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(glyphs)],
    ToUnicode: context.register(context.stream(CODES_ARE_UNICODE)),
  });
  return context.register(font);
}

/** A text as a PDF string for this font, and its width in font sizes. */
export function encodeText(text: string): { literal: string; width: number } {
  const bytes: number[] = [];
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    bytes.push(code >> 8, code & 0xff);
    width += NARROW_CODES.has(code) ? NARROW_WIDTH : WIDTH;
  }
  const escaped = String.fromCharCode(...bytes)
    .replace(/[\\()]/g, '\\$&')
    .replace(/\r/g, '\\r');
  return { literal: `(${escaped})`, width: width / EM };
}
