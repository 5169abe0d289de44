import { importFromFiles } from '../../../test/helpers/libraryActions';
import { buildPdf, pageTextsOf } from '../../../test/helpers/pdfs';
import { drawnPhoto } from '../../../test/helpers/pictures';
import { pageText } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { changeDocument } from '../documents/changeDocument';
import { openDocument } from '../documents/openDocument';
import type { PdfPage } from '../documents/records';
import { addAsImage, cutOutPdfPage } from './addAsImage';

const ONE_SMALL_WORD = '<rect x="30" y="30" width="8" height="1"/>';

async function launchWithPdf(bytes: Uint8Array) {
  const phone = new TestPhone();
  const store = await phone.launch();
  const id = (await importFromFiles(phone, store, { name: 'Form.pdf', bytes }))!;
  const [first] = (await store.dispatch(openDocument(id))).pages as PdfPage[];

  async function addFirstAsImage({ shouldKeepBoth = false, shapes = ONE_SMALL_WORD } = {}) {
    phone.camera.scenes = [await drawnPhoto(210, 297, shapes)];
    const uri = await phone.camera.takePhoto();
    await store.dispatch(addAsImage(id, { pdfPageId: first.id, uri, isScreenshot: true, shouldKeepBoth }));
    return store.dispatch(openDocument(id));
  }
  return { phone, store, id, first, addFirstAsImage };
}

test.each([
  { shouldKeepBoth: false, kinds: ['image', 'pdf'] },
  { shouldKeepBoth: true, kinds: ['pdf', 'image', 'pdf'] },
])('with Keep both $shouldKeepBoth, the pages are $kinds', async ({ shouldKeepBoth, kinds }) => {
  const { addFirstAsImage } = await launchWithPdf(await buildPdf(['One', 'Two']));

  const { pages } = await addFirstAsImage({ shouldKeepBoth });

  expect(pages.map(({ kind }) => kind)).toEqual(kinds);
});

test('a blank screenshot does not take the page’s place', async () => {
  const { store, id, first, addFirstAsImage } = await launchWithPdf(await buildPdf(['One']));

  await expect(addFirstAsImage({ shapes: '' })).rejects.toThrow('came out blank');

  expect((await store.dispatch(openDocument(id))).pages).toEqual([first]);
});

test('a page that really is blank can be added beside itself', async () => {
  const { addFirstAsImage } = await launchWithPdf(await buildPdf(['']));

  const { pages } = await addFirstAsImage({ shapes: '', shouldKeepBoth: true });

  expect(pages).toHaveLength(2);
});

test('the imported file is kept whole when its only page is replaced', async () => {
  const imported = await buildPdf(['One']);
  const { phone, addFirstAsImage } = await launchWithPdf(imported);

  const { pdfs } = await addFirstAsImage();

  expect(await phone.disk.files.read(phone.disk.files.libraryUri(pdfs[0].originalUri))).toEqual(imported);
});

test('the image takes over the text of the page that it replaces', async () => {
  const { store, id, first, addFirstAsImage } = await launchWithPdf(await buildPdf(['One']));
  await store.dispatch(changeDocument(id, ({ texts }) => (texts[first.id] = pageText('Mended by hand'))));

  const { pages, texts } = await addFirstAsImage();

  expect(texts).toEqual({ [pages[0].id]: expect.objectContaining({ rawText: 'Mended by hand' }) });
});

test('full storage leaves no file behind', async () => {
  const { phone, addFirstAsImage } = await launchWithPdf(await buildPdf(['One']));
  const filesBefore = phone.disk.listFiles();
  phone.disk.fillAfter(4);

  await expect(addFirstAsImage()).rejects.toThrow();

  expect(phone.disk.listFiles()).toEqual(filesBefore);
});

test('a form’s filled-in values are part of the page that the screenshot is taken of', async () => {
  const form = await buildPdf(['Name:'], (pdf) => {
    const field = pdf.getForm().createTextField('name');
    field.setText('Amina');
    field.addToPage(pdf.getPage(0));
  });
  const { phone, id, first } = await launchWithPdf(form);

  const uri = await cutOutPdfPage(await phone.createServices(), id, first);

  expect(await pageTextsOf(await phone.disk.files.read(uri))).toEqual(['Name: Amina']);
});
