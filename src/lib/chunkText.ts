import { MAX_REQUEST_CHARACTERS } from '@dogear/contract';

// Each matches up to the last break of its kind. They are tried from the best kind to the worst.
const UP_TO_LAST_BREAK = [
  /^[^]*\n\s*\n/, // a paragraph
  /^[^]*(?:[.!?…؟۔।]["'”’»)]?\s|[。！？])/, // a sentence
  /^[^]*\s/, // a word
];

/** What a reader sees as one character: a flag, or a letter or emoji with its marks and all joined to it. */
const CHARACTER =
  /\p{Regional_Indicator}{2}|[^](?:[\u094d\u200d]{1,2}[^]|[\p{M}\p{Emoji_Modifier}\u200c\u{e0020}-\u{e007f}]){0,30}/gu;

/** Cuts a text into pieces of at most `limit` code units which, joined, are the text again. */
export function chunkText(text: string, limit = MAX_REQUEST_CHARACTERS): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const room = text.slice(start, start + limit);
    const chunk = start + limit < text.length ? upToBestBreak(room) : room;
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

function upToBestBreak(room: string): string {
  for (const pattern of UP_TO_LAST_BREAK) {
    const match = pattern.exec(room);
    if (match) return match[0];
  }
  // The last character may be cut in half, and that half may belong to the character before it.
  return room.match(CHARACTER)?.slice(0, -2).join('') || room;
}
