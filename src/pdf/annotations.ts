import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { Point, Size } from '../lib/geometry';
import { dictAt, dictsAt, itemsAt, valueAt, valuesIn } from './pdfFile';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

/** What lies on top of a page: links, highlights, notes and the widgets that show a form's fields. */
export function annotationsOf(page: PDFPage): PDFDict[] {
  return dictsAt(page.node, 'Annots');
}

export function isFormWidget(annotation: PDFDict): boolean {
  return valueAt(annotation, 'Subtype') === PDFName.of('Widget');
}

export function isVisible(annotation: PDFDict): boolean {
  const [flags = 0] = numbersAt(annotation, 'F');
  const isHidden = (flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView)) !== 0;
  const { width, height } = boundsOf(numbersAt(annotation, 'Rect'), IDENTITY_MATRIX);
  return width > 0 && height > 0 && !isHidden;
}

export function hasPicture(annotation: PDFDict): boolean {
  return pictureOf(annotation) !== undefined;
}

/** The annotation's pictures, for all of its states. */
export function picturesOf(annotation: PDFDict): PDFStream[] {
  return valuesIn(dictAt(annotation, 'AP'))
    .flatMap((appearance) => (appearance instanceof PDFDict ? valuesIn(appearance) : [appearance]))
    .filter((picture) => picture instanceof PDFStream);
}

/** Makes the chosen annotations part of the page itself. */
export function flattenAnnotations(page: PDFPage, isChosen: (annotation: PDFDict) => boolean): void {
  const chosen = annotationsOf(page).filter(isChosen);
  for (const annotation of chosen.filter(isVisible)) drawAnnotation(page, annotation);

  const { context } = page.doc;
  const flattened = new Set<unknown>(chosen);
  const kept = page.node
    .Annots()
    ?.asArray()
    .filter((item) => !flattened.has(context.lookup(item)));
  if (kept) page.node.set(PDFName.Annots, context.obj(kept));
}

/** Stretches the annotation's picture over its rectangle, as section 12.5.5 of the PDF standard describes. */
function drawAnnotation(page: PDFPage, annotation: PDFDict): void {
  const ref = pictureOf(annotation);
  const picture = page.doc.context.lookup(ref);
  if (!ref || !(picture instanceof PDFStream)) return;

  const matrix = numbersAt(picture.dict, 'Matrix');
  const from = boundsOf(numbersAt(picture.dict, 'BBox'), matrix.length > 0 ? matrix : IDENTITY_MATRIX);
  const to = boundsOf(numbersAt(annotation, 'Rect'), IDENTITY_MATRIX);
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
function pictureOf(annotation: PDFDict): PDFRef | undefined {
  const appearances = dictAt(annotation, 'AP');
  const states = valueAt(appearances, 'N');
  const state = valueAt(annotation, 'AS');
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
