import { colorString, StandardFonts, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

import { colors } from '../../styles/theme';
import { TEXT_MARGIN } from '../print/printText';

const FONT_SIZE = 8.5;

/** Writes "3 / 12" at the foot of some pages of a finished PDF. An iPhone's engine cannot count pages. */
export function numberPages(pdf: PDFDocument, pages: PDFPage[]): void {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const style = { font, size: FONT_SIZE, color: colorString(colors.muted).rgb };
  for (const page of pages) {
    const label = `${pdf.getPages().indexOf(page) + 1} / ${pdf.getPageCount()}`;
    const x = (page.getWidth() - font.widthOfTextAtSize(label, FONT_SIZE)) / 2;
    page.drawText(label, { ...style, x, y: TEXT_MARGIN / 2 });
  }
}
