import { PDFHexString, PDFName, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

export function setBookmarks(pdf: PDFDocument, bookmarks: { title: string; page: PDFPage }[]): void {
  const { context, catalog } = pdf;
  const refs = bookmarks.map(() => context.nextRef());
  const outline = context.register(
    context.obj({ Type: 'Outlines', First: refs[0], Last: refs[refs.length - 1], Count: refs.length }),
  );
  bookmarks.forEach(({ title, page }, index) => {
    const bookmark = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: [page.ref, 'Fit'],
      Parent: outline,
      Prev: refs[index - 1],
      Next: refs[index + 1],
    });
    context.assign(refs[index], bookmark);
  });
  catalog.set(PDFName.of('Outlines'), outline);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
}
