import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFAnnotation,
  PDFDict,
  PDFDropdown,
  PDFForm,
  PDFName,
  PDFNumber,
  PDFOptionList,
  PDFRef,
  PDFStream,
  PDFTextField,
  popGraphicsState,
  pushGraphicsState,
  StandardFonts,
  type PDFDocument,
  type PDFField,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { Point, Size } from '../lib/geometry';
import { annotationsOf, isFormWidget, removeAnnotations } from './annotations';
import { deleteKeys, dictAt, itemsAt, valueAt } from './pdfFile';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
const LINE_HEIGHT = 12;
const AUTOMATIC_FONT_SIZE = 0;

/**
 * Draws a form's fields into its pages, because the phones' page renderers leave fields out. Returns whether
 * it did: a form with a value that we cannot draw is left as it is, for viewers that can.
 *
 * pdf-lib's own `flatten` draws hidden fields, and draws the empty pictures that LibreOffice stores for
 * filled ones.
 */
export function flattenForm(pdf: PDFDocument): boolean {
  const pages = pdf.getPages().filter((page) => annotationsOf(page).some(isFormWidget));
  const hasVisibleField = pages.some((page) => annotationsOf(page).some(isVisibleWidget));
  if (!hasVisibleField || !redrawStaleFields(pdf)) return false;

  for (const page of pages) {
    for (const widget of annotationsOf(page).filter(isVisibleWidget)) drawWidget(page, widget);
    removeAnnotations(page, isFormWidget);
  }
  deleteKeys(pdf.catalog, ['AcroForm', 'Perms']);
  return true;
}

function isVisibleWidget(dict: PDFDict): boolean {
  if (!isFormWidget(dict)) return false;
  const widget = PDFAnnotation.fromDict(dict);
  const { width, height } = widget.getRectangle();
  const isHidden = widget.hasFlag(AnnotationFlags.Hidden) || widget.hasFlag(AnnotationFlags.NoView);
  return width !== 0 && height !== 0 && !isHidden;
}

/** Gives each field a picture of its value. False when Helvetica lacks a letter that one of them needs. */
function redrawStaleFields(pdf: PDFDocument): boolean {
  const acroForm = pdf.catalog.getAcroForm();
  if (!acroForm) return true;

  const asksForRedraw = String(valueAt(acroForm.dict, 'NeedAppearances')) === 'true';
  const stale = PDFForm.of(acroForm, pdf)
    .getFields()
    .filter((field) => field.needsAppearancesUpdate() || (asksForRedraw && textOf(field) !== ''));
  if (stale.length === 0) return true;

  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const drawable = String.fromCodePoint(...font.getCharacterSet());
  const letters = stale.map(textOf).join('').replace(/\s/g, '');
  if (![...letters].every((letter) => drawable.includes(letter))) return false;

  for (const field of stale) {
    if (field instanceof PDFTextField) fitLowField(field);
    field.defaultUpdateAppearances(font);
  }
  return true;
}

/** Keeps a box that is lower than its own text from cutting the letters in half. */
function fitLowField(field: PDFTextField): void {
  const isLow = field.acroField.getWidgets().some((widget) => widget.getRectangle().height < LINE_HEIGHT);
  if (!isLow || !field.acroField.getDefaultAppearance()?.includes('Tf')) return;
  field.disableMultiline();
  field.setFontSize(AUTOMATIC_FONT_SIZE);
}

function textOf(field: PDFField): string {
  if (field instanceof PDFTextField) return field.acroField.getValue()?.decodeText() ?? '';
  return field instanceof PDFDropdown || field instanceof PDFOptionList ? field.getSelected().join('') : '';
}

/** Stretches the widget's picture over its rectangle, as section 12.5.5 of the PDF standard describes. */
function drawWidget(page: PDFPage, widget: PDFDict): void {
  const ref = pictureOf(widget);
  const picture = page.doc.context.lookup(ref);
  if (!ref || !(picture instanceof PDFStream)) return;

  const matrix = numbersAt(picture.dict, 'Matrix');
  const from = boundsOf(numbersAt(picture.dict, 'BBox'), matrix.length > 0 ? matrix : IDENTITY_MATRIX);
  const to = boundsOf(numbersAt(widget, 'Rect'), IDENTITY_MATRIX);
  const scaleX = to.width / from.width;
  const scaleY = to.height / from.height;
  if (!Number.isFinite(scaleX * scaleY)) return;

  picture.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, 0, 0, scaleY, to.x - from.x * scaleX, to.y - from.y * scaleY),
    drawObject(page.node.newXObject('Field', ref)),
    popGraphicsState(),
  );
}

/** A tick box or a radio button has one picture for each of its states. */
function pictureOf(widget: PDFDict): PDFRef | undefined {
  const appearances = dictAt(widget, 'AP');
  const states = valueAt(appearances, 'N');
  const state = valueAt(widget, 'AS');
  const hasStates = states instanceof PDFDict && state instanceof PDFName;
  const picture = hasStates ? states.get(state) : appearances?.get(PDFName.of('N'));
  return picture instanceof PDFRef ? picture : undefined;
}

function numbersAt(dict: PDFDict, key: string): number[] {
  return itemsAt(dict, key).map((item) => (item instanceof PDFNumber ? item.asNumber() : 0));
}

function boundsOf([left, bottom, right, top]: number[], [a, b, c, d, e, f]: number[]): Point & Size {
  const corners = [left, right].flatMap((x) => [bottom, top].map((y) => ({ x, y })));
  const xs = corners.map(({ x, y }) => a * x + c * y + e);
  const ys = corners.map(({ x, y }) => b * x + d * y + f);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
