import { PDFDict, PDFName, type PDFPage } from '@cantoo/pdf-lib';

import { dictsAt, valueAt } from './pdfFile';

/** What lies on top of a page: links, highlights, notes and the widgets that show a form's fields. */
export function annotationsOf(page: PDFPage): PDFDict[] {
  return dictsAt(page.node, 'Annots');
}

export function isFormWidget(annotation: PDFDict): boolean {
  return valueAt(annotation, 'Subtype') === PDFName.of('Widget');
}

export function removeAnnotations({ node }: PDFPage, shouldGo: (annotation: PDFDict) => boolean): void {
  const kept = (node.Annots()?.asArray() ?? []).filter((item) => {
    const annotation = node.context.lookup(item);
    return annotation instanceof PDFDict && !shouldGo(annotation);
  });
  node.set(PDFName.Annots, node.context.obj(kept));
}
