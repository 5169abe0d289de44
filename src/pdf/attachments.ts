import { PDFHexString, PDFName, PDFString, type PDFDocument } from '@cantoo/pdf-lib';

export type Attachment = { name: string; bytes: Uint8Array };

/** Attaches PDFs as they are. pdf-lib's own `attach` compresses them, which takes a phone a second a megabyte. */
export function attachPdfs({ context, catalog }: PDFDocument, attachments: Attachment[]): void {
  if (attachments.length === 0) return;

  // Readers look a file up by its name, in a list that they expect to be sorted.
  const sorted = [...attachments].sort((a, b) => (a.name < b.name ? -1 : 1));
  const namesAndFiles = sorted.flatMap(({ name, bytes }) => {
    const stream = context.stream(bytes, {
      Type: 'EmbeddedFile',
      Subtype: 'application/pdf',
      Params: { Size: bytes.length },
    });
    const file = context.obj({
      Type: 'Filespec',
      F: PDFString.of(name.replace(/[^\w .-]/g, '_')),
      UF: PDFHexString.fromText(name),
      EF: { F: context.register(stream) },
    });
    return [PDFHexString.fromText(name), context.register(file)];
  });
  catalog.set(PDFName.of('Names'), context.obj({ EmbeddedFiles: { Names: namesAndFiles } }));
}
