import {
  PDFDropdown,
  PDFForm,
  PDFOptionList,
  PDFTextField,
  StandardFonts,
  type PDFDocument,
  type PDFField,
} from '@cantoo/pdf-lib';

import { annotationsOf, flattenAnnotations, isFormWidget, isVisible } from './annotations';
import { deleteKeys, valueAt } from './pdfFile';

const LINE_HEIGHT = 14;

/**
 * Draws a form's fields into its pages, because the phones' page renderers leave fields out. Returns whether
 * it did: a form that we cannot read or draw is left as it is, for viewers that can.
 *
 * pdf-lib's own `flatten` draws hidden fields, and draws the empty pictures that LibreOffice stores for
 * filled ones.
 */
export function flattenForm(pdf: PDFDocument): boolean {
  const widgets = pdf.getPages().flatMap(annotationsOf).filter(isFormWidget);
  if (!widgets.some(isVisible)) return false;
  try {
    redrawStaleFields(pdf);
  } catch {
    return false;
  }

  for (const page of pdf.getPages()) flattenAnnotations(page, isFormWidget);
  deleteKeys(pdf.catalog, ['AcroForm', 'Perms']);
  return true;
}

/** Gives each field a picture of its value. Throws when Helvetica lacks a letter that one of them needs. */
function redrawStaleFields(pdf: PDFDocument): void {
  const acroForm = pdf.catalog.getAcroForm();
  if (!acroForm) return;

  const asksForRedraw = String(valueAt(acroForm.dict, 'NeedAppearances')) === 'true';
  const stale = PDFForm.of(acroForm, pdf)
    .getFields()
    .filter((field) => field.needsAppearancesUpdate() || (asksForRedraw && textOf(field) !== ''));
  if (stale.length === 0) return;

  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const drawable = String.fromCodePoint(...font.getCharacterSet());
  const letters = stale.map(textOf).join('').replace(/\s/g, '');
  if (![...letters].every((letter) => drawable.includes(letter))) throw new Error('A value cannot be drawn.');

  for (const field of stale) {
    if (field instanceof PDFTextField) growToOneLine(field);
    field.defaultUpdateAppearances(font);
  }
}

/** A field's box can be lower than its own letters, and would then cut them in half. */
function growToOneLine(field: PDFTextField): void {
  for (const widget of field.acroField.getWidgets()) {
    const box = widget.getRectangle();
    if (box.height <= 0 || box.height >= LINE_HEIGHT) continue;
    widget.setRectangle({ ...box, y: box.y + (box.height - LINE_HEIGHT) / 2, height: LINE_HEIGHT });
    field.disableMultiline();
  }
}

function textOf(field: PDFField): string {
  if (field instanceof PDFTextField) return field.acroField.getValue()?.decodeText() ?? '';
  return field instanceof PDFDropdown || field instanceof PDFOptionList ? field.getSelected().join('') : '';
}
