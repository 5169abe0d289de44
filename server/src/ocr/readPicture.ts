import { UNREADABLE_MARK, type OcrLanguage, type OcrReply } from '@dogear/contract';

import { enclose, flip, heightOf, mirror, widthOf, type Box } from './box';
import { findWriting } from './findWriting';
import { joinIntoParagraphs } from './layout/paragraphs';
import { inReadingOrder } from './layout/readingOrder';
import { groupIntoRows } from './layout/rows';
import { weightedMean } from './numbers';
import type { GreyImage } from './picture/greyImage';
import { turnOver } from './picture/strip';
import { identifyScript } from './recognition/identify';
import { readStrips } from './recognition/readStrips';
import { confidenceOf, textOf } from './recognition/tesseract';
import { nearestTurn, toReplyBox } from './turn';

const BLANK_PAGE: OcrReply = { text: '', language: null, confidence: 1, turn: 0, lines: [] };

export async function readPicture(picture: GreyImage, hint: OcrLanguage = 'en'): Promise<OcrReply> {
  const t0 = process.cpuUsage();
  const writing = await findWriting(picture);
  (globalThis as any).prep = process.cpuUsage(t0).user / 1000;
  const runs = writing.runs.toSorted((a, b) => b.letters * b.darkness - a.letters * a.darkness);
  if (runs.length === 0) return BLANK_PAGE;
  const script = await identifyScript(
    runs.map((run) => run.strip),
    hint,
  );
  const strips = runs.map(({ strip }) => (script.isUpsideDown ? turnOver(strip) : strip));
  const { language, lines: words } = await readStrips(strips, script.language);
  const all = runs.map((run, index) => ({
    ...run,
    words: words[index],
    text: textOf(words[index]),
    confidence: confidenceOf(words[index]),
  }));
  (globalThis as any).dbg = { all, gutters: writing.gutters };
  const read = all.flatMap((run) => {
    if (run.confidence >= (run.text.length < 4 ? 0.75 : 0.45) && /[\p{L}\p{N}]/u.test(run.text)) return [run];
    return run.letters >= 6 && widthOf(run) > 6 * heightOf(run) && run.darkness > 0.6
      ? [{ ...run, text: UNREADABLE_MARK }]
      : [];
  });
  if (read.length === 0) return BLANK_PAGE;
  const face = <Item extends Box>(box: Item): Item => {
    const upright = script.isUpsideDown ? flip(mirror(box)) : box;
    return language === 'ar' ? mirror(upright) : upright;
  };
  const lines = inReadingOrder(
    groupIntoRows(read.map(face), Infinity, writing.gutters.map(face)).map((row) => ({
      ...enclose(row),
      text: row.map((run) => run.text).join(' '),
      inPicture: enclose(row.map((run) => run.inPicture)),
    })),
  );
  const turn = nearestTurn((script.isUpsideDown ? Math.PI : 0) - writing.angle);
  return {
    text: joinIntoParagraphs(lines),
    language,
    confidence: weightedMean(read.map((run) => [run.confidence, run.strip.width])),
    turn,
    lines: lines.map(({ text, inPicture }) => ({ text, box: toReplyBox(inPicture, turn) })),
  };
}
