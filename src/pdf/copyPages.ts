import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFRef,
  PDFString,
  type PDFDocument,
} from '@cantoo/pdf-lib';

import { annotationsOf, isFormWidget } from './annotations';
import { findInnerLinks } from './links';
import { deleteKeys, dictAt, valueAt } from './pdfFile';
import { pruneResources } from './pruneResources';

/** Entries that lead from a page to the rest of its PDF, or that only its maker can use. */
const PAGE_TIES = ['AA', 'B', 'DPart', 'PieceInfo', 'SeparationInfo', 'StructParents', 'Thumb'];
const ANNOTATION_TIES = ['AA', 'Dest', 'P', 'StructParent'];

const INHERITED_FIELD_KEYS = ['DA', 'Ff', 'FT', 'MaxLen', 'Opt', 'Q', 'V'];

/**
 * Copies pages into `target`, ready to be added to it, and nothing of the pages that stay behind. pdf-lib
 * copies whatever a page refers to, so the pages' ties to the rest of `source` are cut first. That changes
 * `source`, but not how its pages look.
 */
export function copyPages(target: PDFDocument, source: PDFDocument, indexes: number[]): PDFPage[] {
  const pages = indexes.map((index) => source.getPage(index));
  const annotations = pages.flatMap(annotationsOf);
  const links = pages.length > 1 ? findInnerLinks(source, annotations) : [];

  if (pages.length < source.getPageCount()) pages.forEach(pruneResources);
  for (const page of pages) deleteKeys(page.node, PAGE_TIES);
  annotations.forEach(detachAnnotation);

  const copier = PDFObjectCopier.for(source.context, target.context);
  const copies = pages.map((page) => {
    const node = copier.copy(page.node);
    return PDFPage.of(node, target.context.register(node), target);
  });

  for (const { annotation, pageRef, view } of links) {
    const index = pages.findIndex((page) => page.ref === pageRef);
    if (index < 0) continue;
    const place = target.context.obj([copies[index].ref, ...view.map(copier.copy)]);
    copier.copy(annotation).set(PDFName.of('Dest'), place);
  }
  copyLayers(target, source, copier);
  if (annotations.some(isFormWidget)) copyForm(target, source, copier, copies);
  return copies;
}

function detachAnnotation(annotation: PDFDict): void {
  deleteKeys(annotation, ANNOTATION_TIES);
  const opensWebPage = valueAt(dictAt(annotation, 'A'), 'S') === PDFName.of('URI');
  if (!opensWebPage) deleteKeys(annotation, ['A']);
  if (isFormWidget(annotation)) detachWidget(annotation);
}

/** Makes a widget a field of its own, since its parent field leads to the widgets of other pages. */
function detachWidget(widget: PDFDict): void {
  const ancestors = new Set<PDFDict>();
  let parent = dictAt(widget, 'Parent');
  while (parent && !ancestors.has(parent)) {
    ancestors.add(parent);
    parent = dictAt(parent, 'Parent');
  }
  for (const [key, value] of [...ancestors].flatMap((field) => field.entries())) {
    if (INHERITED_FIELD_KEYS.includes(key.decodeText()) && !widget.has(key)) widget.set(key, value);
  }
  // A digital signature refers to the whole PDF, and does not hold for a copy.
  const isSignature = valueAt(widget, 'FT') === PDFName.of('Sig');
  deleteKeys(widget, isSignature ? ['Parent', 'V'] : ['Parent']);
}

/** Without its entry in the catalogue, a hidden layer, such as a worksheet's answers, would show. */
function copyLayers(target: PDFDocument, source: PDFDocument, copier: PDFObjectCopier): void {
  const sourceLayers = dictAt(source.catalog, 'OCProperties');
  if (!sourceLayers) return;

  const both = [dictAt(target.catalog, 'OCProperties'), copier.copy(sourceLayers)];
  const all = both.flatMap((layers) => refsAt(layers, 'OCGs'));
  const hidden = both.flatMap((layers) => refsAt(dictAt(layers, 'D'), 'OFF'));
  target.catalog.set(PDFName.of('OCProperties'), target.context.obj({ OCGs: all, D: { OFF: hidden } }));
}

/** Viewers only draw the value of a field that the PDF's form lists. */
function copyForm(
  target: PDFDocument,
  source: PDFDocument,
  copier: PDFObjectCopier,
  copies: PDFPage[],
): void {
  const form = target.catalog.getOrCreateAcroForm();
  form.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);

  const sourceForm = dictAt(source.catalog, 'AcroForm');
  const textStyle = valueAt(sourceForm, 'DA');
  const fonts = dictAt(dictAt(sourceForm, 'DR'), 'Font');
  if (textStyle) form.dict.set(PDFName.of('DA'), copier.copy(textStyle));
  if (fonts) form.dict.set(PDFName.of('DR'), target.context.obj({ Font: copier.copy(fonts) }));

  for (const ref of copies.flatMap((page) => refsAt(page.node, 'Annots'))) {
    const annotation = target.context.lookup(ref);
    if (!(annotation instanceof PDFDict) || !isFormWidget(annotation)) continue;
    // Viewers show one value in all fields of the same name.
    annotation.set(PDFName.of('T'), PDFString.of(`Field ${ref.objectNumber}`));
    form.addField(ref);
  }
}

function refsAt(dict: PDFDict | undefined, key: string): PDFRef[] {
  const array = valueAt(dict, key);
  return array instanceof PDFArray ? array.asArray().filter((item) => item instanceof PDFRef) : [];
}
