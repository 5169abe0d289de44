import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { nodeFontFiles } from '../../dev/node/fontFiles';
import { loadSkia } from '../../dev/node/skia';

export const PAGE = { width: 800, height: 500 };

export const SENTENCES = {
  en: ['The river carries water to the sea,', 'and the wind brings the rain back.'],
  fr: ['La rivière descend vers la mer,', 'et le vent ramène déjà les nuages.'],
  es: ['El río lleva el agua hasta el mar,', 'y los niños miran las montañas.'],
  de: ['Der große Strom zieht durch Wälder,', 'und die Vögel kehren wieder zurück.'],
  ar: ['يحمل النهر الماء من الجبل إلى البحر', 'ثم تعود الرياح بالمطر في الشتاء'],
  hi: ['नदी का पानी सागर तक जाता है', 'और हवा बादल को वापस लाती है'],
};

const FONTS = [
  'PlusJakartaSans_500Medium',
  'NotoSansArabic_400Regular',
  'NotoSansDevanagari_400Regular',
] as const;
const LINE_PITCH = 40;

/** `x` is where the text starts, which for Arabic is its right end. `degrees` turns it clockwise about there. */
type Text = { text: string; x: number; y: number; color?: string; size?: number; degrees?: number };
type Patch = { x: number; y: number; width: number; height: number; color: string };

export function linesAt(x: number, y: number, lines: string[], color = 'black'): Text[] {
  return lines.map((text, index) => ({ text, x, y: y + index * LINE_PITCH, color }));
}

async function loadFonts() {
  const skia = await loadSkia();
  const fonts = skia.TypefaceFontProvider.Make();
  for (const name of FONTS) {
    const bytes = fs.readFileSync(fileURLToPath(await nodeFontFiles.locate(name)));
    fonts.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes))!, name);
  }
  return fonts;
}

const loadingFonts = loadFonts();

/** A PNG of a small page, printed in the app's own fonts. */
export async function printPage(items: (Text | Patch)[], paper = 'white'): Promise<Buffer> {
  const [skia, fonts] = await Promise.all([loadSkia(), loadingFonts]);
  const surface = skia.Surface.Make(PAGE.width, PAGE.height)!;
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(paper));
  for (const item of items) {
    const color = skia.Color(item.color ?? 'black');
    if ('text' in item) {
      const style = { fontFamilies: [...FONTS], fontSize: item.size ?? 24, wordSpacing: 3, color };
      const paragraph = skia.ParagraphBuilder.Make({}, fonts).pushStyle(style).addText(item.text).build();
      paragraph.layout(PAGE.width);
      const isArabic = /\p{Script=Arabic}/u.test(item.text);
      canvas.save();
      canvas.rotate(item.degrees ?? 0, item.x, item.y);
      paragraph.paint(canvas, isArabic ? item.x - paragraph.getLongestLine() : item.x, item.y);
      canvas.restore();
    } else {
      const paint = skia.Paint();
      paint.setColor(color);
      canvas.drawRect(item, paint);
    }
  }
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes());
}

/** Draws a page again pixel by pixel. `at` gives the original's grey level. */
export async function redraw(
  page: Buffer,
  level: (x: number, y: number, at: (x: number, y: number) => number) => number,
): Promise<Buffer> {
  const original = await sharp(page).removeAlpha().greyscale().raw().toBuffer();
  const at = (x: number, y: number) => original[Math.round(y) * PAGE.width + Math.round(x)] ?? 255;
  const pixels = original.map((_, index) => level(index % PAGE.width, (index / PAGE.width) | 0, at));
  return sharp(pixels, { raw: { ...PAGE, channels: 1 } })
    .png()
    .toBuffer();
}
