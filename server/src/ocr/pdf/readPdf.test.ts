import { degrees, PDFDocument, PDFName, StandardFonts, type PDFDict, type PDFPage } from '@cantoo/pdf-lib';

import { startOcrServer, type OcrServer } from '../../../../test/helpers/ocrServer';
import { linesAt, printPage, SENTENCES } from '../../../../test/helpers/printedPages';

const TEXT = SENTENCES.en.join('\n');
const TEXT_STYLE = { x: 100, y: 400, size: 14, lineHeight: 18 };

let server: OcrServer;
beforeAll(async () => {
  server = await startOcrServer();
});
afterAll(() => server.stop());

async function buildPdf(draw: (page: PDFPage, pdf: PDFDocument) => unknown) {
  const pdf = await PDFDocument.create();
  await draw(pdf.addPage([800, 500]), pdf);
  return pdf.save();
}

const typePdf = (text: string) => buildPdf((page) => page.drawText(text, TEXT_STYLE));

function scanPdf(picture: Buffer, caption = '') {
  return buildPdf(async (page, pdf) => {
    page.drawImage(await pdf.embedPng(new Uint8Array(picture)), page.getSize());
    page.drawText(caption, { x: 20, y: 20, size: 10 });
  });
}

/** The page shows `TEXT`, but its font claims that the letters a to z are the 26 characters from `firstCode`. */
function garbledPdf(firstCode: string) {
  return buildPdf(async (page, pdf) => {
    const font = await pdf.embedFont(StandardFonts.Helvetica);
    page.drawText(TEXT, { ...TEXT_STYLE, font });
    await font.embed();
    const map = `begincmap 1 begincodespacerange <00> <ff> endcodespacerange 1 beginbfrange <61> <7a> <${firstCode}> endbfrange endcmap`;
    (pdf.context.lookup(font.ref) as PDFDict).set(
      PDFName.of('ToUnicode'),
      pdf.context.register(pdf.context.stream(map)),
    );
  });
}

test('a sound text layer is given as it is', async () => {
  expect(await server.read({ pdf: await typePdf(TEXT) })).toMatchObject({
    text: TEXT,
    language: 'en',
    confidence: 1,
  });
});

test('a text layer without ordinary words is kept when the page shows the same', async () => {
  const pdf = await typePdf('Mitosis: prophase, metaphase, anaphase');

  expect(await server.read({ pdf })).toMatchObject({
    text: 'Mitosis: prophase, metaphase, anaphase',
    confidence: 1,
  });
});

test('a text layer keeps its paragraphs', async () => {
  expect((await server.read({ pdf: await typePdf(`${TEXT}\n\n${TEXT}`) })).text).toBe(`${TEXT}\n\n${TEXT}`);
});

test('a line that ends in a hyphen keeps it', async () => {
  const text = 'The water cycle is a well-\nknown process.';

  expect((await server.read({ pdf: await typePdf(text) })).text).toBe(text);
});

test('a rotated, cropped page gives its turn, and boxes on the turned page', async () => {
  const pdf = await buildPdf((page) => {
    page.drawText(TEXT, TEXT_STYLE);
    page.setCropBox(50, 0, 500, 500);
    page.setRotation(degrees(90));
  });

  const { turn, lines } = await server.read({ pdf });

  expect(turn).toBe(270);
  expect(lines[0].box).toMatchObject({ x: expect.closeTo(0.1), y: expect.closeTo(0.175) });
});

test('text that is drawn sideways gives its turn', async () => {
  const pdf = await buildPdf((page) => page.drawText(TEXT, { ...TEXT_STYLE, y: 100, rotate: degrees(90) }));

  expect((await server.read({ pdf })).turn).toBe(90);
});

test('what was typed into a form is part of the text', async () => {
  const pdf = await buildPdf((page, form) => {
    page.drawText(TEXT, TEXT_STYLE);
    const field = form.getForm().createTextField('name');
    field.setText('Amina Idrissi');
    field.addToPage(page, { x: 100, y: 300 });
  });

  expect((await server.read({ pdf })).text).toContain('Amina Idrissi');
});

test('a scan without a text layer is read', async () => {
  const pdf = await scanPdf(await printPage(linesAt(80, 150, SENTENCES.en)));

  expect((await server.read({ pdf })).text).toBe(TEXT);
});

test('a scan whose only text is a stamp is read', async () => {
  const pdf = await scanPdf(await printPage(linesAt(80, 150, SENTENCES.en)), 'Scanned in the library');

  expect((await server.read({ pdf })).text).toContain(TEXT);
});

test('a slide’s backdrop does not make its text a stamp', async () => {
  const pdf = await scanPdf(await printPage([], '#cde'), 'The water cycle');

  expect(await server.read({ pdf })).toMatchObject({ text: 'The water cycle', confidence: 1 });
});

test.each([
  ['private characters', 'e000'],
  ['other letters', '0064'],
])('a page whose text layer is garbled into %s is read from its picture', async (_, firstCode) => {
  expect((await server.read({ pdf: await garbledPdf(firstCode) })).text).toBe(TEXT);
});

test('forceOcr reads what the page shows, and not its hidden text', async () => {
  const pdf = await buildPdf((page) => {
    page.drawText(TEXT, TEXT_STYLE);
    page.drawText('and the hidden words', { ...TEXT_STYLE, y: 100, opacity: 0 });
  });

  expect((await server.read({ pdf, forceOcr: true })).text).toBe(TEXT);
});

test('an empty page gives no text', async () => {
  expect((await server.read({ pdf: await typePdf('') })).text).toBe('');
});

test('a PDF that needs a password is refused', async () => {
  const pdf = await buildPdf((_, locked) =>
    locked.encrypt({ userPassword: 'secret', ownerPassword: 'owner' }),
  );

  expect(await server.refusalOf({ pdf })).toBe('422 That PDF needs a password.');
});

test('a damaged PDF is refused', async () => {
  const pdf = (await typePdf(TEXT)).slice(0, 200);

  expect(await server.refusalOf({ pdf })).toBe('422 That PDF is damaged.');
});
