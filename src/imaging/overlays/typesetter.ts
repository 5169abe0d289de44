import type { SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { FontName } from '../../device/fontFiles';
import { isRightToLeft } from '../../lib/textDirection';
import { withTemporaries } from '../disposal';
import type { TextOverlay } from '../edits';
import { TextAlign, TextDirection } from '../skiaEnums';
import type { ImagingTools } from '../tools';

export type StyledText = Pick<TextOverlay, 'text' | 'fontSize' | 'color'>;

/** Shapes text and breaks it into lines of at most `width` points. The caller disposes the paragraph. */
export type Typesetter = (text: StyledText, width: number) => SkParagraph;

/** Each character takes the first of these that has it. */
const FONTS: FontName[] = [
  'PlusJakartaSans_500Medium',
  'NotoSansArabic_400Regular',
  'NotoSansDevanagari_400Regular',
];
const LINE_HEIGHT = 1.4;

// On a phone a paragraph builder has no `dispose`, so the fonts and two builders are made once and reused.
const typesetters = new WeakMap<SkiaApi, Typesetter>();

export async function loadTypesetter(tools: ImagingTools): Promise<Typesetter> {
  const typesetter = typesetters.get(tools.skia) ?? createTypesetter(tools.skia, await loadFonts(tools));
  typesetters.set(tools.skia, typesetter);
  return typesetter;
}

async function loadFonts({ skia, files, fontFiles }: ImagingTools): Promise<SkTypefaceFontProvider> {
  const contents = await Promise.all(FONTS.map(async (name) => files.read(await fontFiles.locate(name))));
  const fonts = skia.TypefaceFontProvider.Make();
  withTemporaries((temporary) => {
    FONTS.forEach((name, index) => {
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
        temporary(skia.Data.fromBytes(contents[index])),
      );
      if (!typeface) throw new Error(`The font ${name} is damaged.`);
      fonts.registerFont(temporary(typeface), name);
    });
  });
  return fonts;
}

function createTypesetter(skia: SkiaApi, fonts: SkTypefaceFontProvider): Typesetter {
  const [leftToRight, rightToLeft] = [TextDirection.LTR, TextDirection.RTL].map((textDirection) =>
    skia.ParagraphBuilder.Make({ textDirection, textAlign: TextAlign.Start }, fonts),
  );
  return ({ text, fontSize, color }, width) => {
    const builder = isRightToLeft(text) ? rightToLeft : leftToRight;
    builder.reset();
    builder.pushStyle({
      fontFamilies: FONTS,
      fontSize,
      color: skia.Color(color),
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    });
    const paragraph = builder.addText(text).build();
    paragraph.layout(width);
    return paragraph;
  };
}
