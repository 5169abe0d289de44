import { strToU8 } from 'fflate';

/** File systems allow 255 bytes. The rest is room for a suffix, " (2)" and iOS's longer form of accents. */
const MAX_TITLE_BYTES = 140;

/** All but letters, digits and the punctuation that no file system, address or mail program minds. */
const UNSAFE = /[^\p{L}\p{M}\p{N},.'’()&+_–-]|[\uFE0F\u20E3]/gu;

const TIME_OR_DATE_MARK = /(\d)[:/](?=\d)/g;
const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that every system takes, such as "Biology - Study pack.pdf". */
export function pdfFileName(title: string, suffix?: string): string {
  const words = title.normalize().replace(TIME_OR_DATE_MARK, '$1.').replace(UNSAFE, ' ').replace(/ +/g, ' ');
  const stem =
    shorten(words)
      .replace(/^[ .]+|[ .]+$/g, '')
      .replace(RESERVED_ON_WINDOWS, '$&_') || 'Document';
  return suffix ? `${stem} - ${suffix}.pdf` : `${stem}.pdf`;
}

function shorten(text: string): string {
  const letters = text.match(LETTER_WITH_MARKS) ?? [];
  while (strToU8(letters.join('')).length > MAX_TITLE_BYTES) letters.pop();
  return letters.join('');
}
