export interface Glyph {
  text: string;
  /** A space or line break that PDFium inferred from a gap. */
  isInferred: boolean;
}

export const UNKNOWN_CHARACTER = '\ufffd';

/** Ligatures and Arabic presentation forms. Normalising everything would turn x² into x2. */
const GLYPH_FORMS = /[\ufb00-\ufdff\ufe70-\ufefc]+/g;
/** PDFium puts the sign of the Arabic ending "-an" before its letter, and after lam it repeats the ending. */
const MISPLACED_TANWIN = / \u064b\u0627(\u0644)\u064b\u0627|\u064b([\u0621-\u064a])\u0627/g;
/** Word and PowerPoint draw their bullets with private characters of symbol fonts. */
const SYMBOL_BULLET = /^\p{Co}(?!\p{Co})/u;

/** PDFium takes the room of a Devanagari vowel sign for a space. A line that has real spaces needs no others. */
function withoutFalseSpaces(line: Glyph[]): Glyph[] {
  const isDevanagari = line.some(({ text }) => /\p{Script=Devanagari}/u.test(text));
  const hasRealSpaces = line.some(({ text, isInferred }) => text === ' ' && !isInferred);
  return isDevanagari && hasRealSpaces ? line.filter(({ isInferred }) => !isInferred) : line;
}

/** A line of a text layer, as someone would type it. */
export function spell(line: Glyph[]): string {
  return withoutFalseSpaces(line)
    .map(({ text }) => text)
    .join('')
    .replace(GLYPH_FORMS, (forms) => forms.normalize('NFKC'))
    .replace(MISPLACED_TANWIN, '$1$2\u064b\u0627')
    .replace(/\s+/g, ' ')
    .replace(/\p{Cc}/gu, UNKNOWN_CHARACTER)
    .trim()
    .replace(SYMBOL_BULLET, '•')
    .normalize('NFC');
}
