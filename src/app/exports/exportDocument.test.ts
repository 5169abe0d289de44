import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { locatePdfText, readPdf } from '../../../dev/node/pdfium';
import { addBlueSignature } from '../../../test/helpers/editing';
import { createPrintingPhone, findBlueSignature, placeOfOverlay } from '../../../test/helpers/exporting';
import { importFromFiles } from '../../../test/helpers/libraryActions';
import { attachmentsOf, bookmarksOf, buildPdf, largestOffset, pageTextsOf } from '../../../test/helpers/pdfs';
import { addDocument, pageText } from '../../../test/helpers/testDocuments';
import { plainPhoto } from '../../../test/helpers/testPhotos';
import { NO_EDITS } from '../../imaging/edits';
import { changeDocument } from '../documents/changeDocument';
import { openDocument } from '../documents/openDocument';
import { deletePage, renameDocument } from '../documents/organise';
import { savePageEdits } from '../editing/pageChanges';
import { settingsChanged } from '../settings/settingsSlice';
import { deleteSignature } from '../signatures/deleteSignature';
import { exportDocument } from './exportDocument';

const LINE = { text: 'Salary 90000', box: { x: 0.1, y: 0.1, w: 0.3, h: 0.03 } };
const LOWER_HALF = { x: 0, y: 0.5, w: 1, h: 0.5 };

const pack = (...parts) => ({ kind: 'pack', parts });

async function launch(options = {}) {
  const { phone, printToFile } = createPrintingPhone();
  const store = await phone.launch();
  const { id, pages } = await addDocument(store, options);
  const controller = new AbortController();

  async function run(request = { kind: 'pdf' }, onProgress = () => {}) {
    const [file] = await store.dispatch(
      exportDocument(id, request, { signal: controller.signal, onProgress }),
    );
    return { ...file, bytes: await phone.disk.files.read(file.uri) };
  }
  function readFirstPage() {
    const text = pageText(LINE.text);
    text.reading.lines = [LINE];
    return store.dispatch(changeDocument(id, ({ texts }) => (texts[pages[0].id] = text)));
  }
  async function importPdf(name = 'Slides.pdf') {
    const bytes = await buildPdf(['Slide one', 'Slide two']);
    await importFromFiles(phone, store, { name, bytes }, { documentId: id });
  }
  const edit = (edits, page = pages[0]) =>
    store.dispatch(savePageEdits(id, page.id, { ...NO_EDITS, ...edits }));
  const saved = () => store.dispatch(openDocument(id));

  return { phone, printToFile, store, id, pages, controller, run, readFirstPage, importPdf, edit, saved };
}

function signedWith(signature) {
  return [{ id: 'overlay', type: 'signature', signatureId: signature.id, x: 0.6, y: 0.8, w: 0.3, h: 0.1 }];
}

describe('a signature', () => {
  test('is within 2 points of its place at every rotation', async () => {
    const photo = await plainPhoto({ width: 300, height: 400 });
    const { store, pages, run, edit, saved } = await launch({ photos: Array(4).fill(photo) });
    const overlays = signedWith(await addBlueSignature(store));
    for (const [index, page] of pages.entries()) await edit({ rotation: index * 90, overlays }, page);

    const { bytes } = await run();

    for (const [index, page] of (await saved()).pages.entries()) {
      expect(largestOffset(await findBlueSignature(bytes, index + 1), placeOfOverlay(page))).toBeLessThan(2);
    }
  });

  test('that was deleted is in no kept PDF', async () => {
    const { phone, store, run, edit } = await launch();
    const signature = await addBlueSignature(store);
    await edit({ overlays: signedWith(signature) });
    await run(pack('pages'));

    await store.dispatch(deleteSignature(signature));

    expect(phone.disk.listFiles().filter((name) => name.endsWith('.pdf'))).toEqual([]);
  });
});

describe('a page’s text', () => {
  test('turns with the page', async () => {
    const { run, readFirstPage, edit } = await launch();
    await readFirstPage();
    await edit({ rotation: 90 });

    const place = await locatePdfText((await run()).bytes, 1, LINE.text);

    expect(largestOffset(place, { x: 702.7, y: 69.1, w: 22.8, h: 171.3 })).toBeLessThan(1);
  });

  test('is nowhere in a pack once it may have been cropped away', async () => {
    const { run, readFirstPage, edit } = await launch();
    await readFirstPage();
    await edit({ crop: LOWER_HALF });

    const { bytes } = await run(pack('pages', 'text'));

    const [attached] = await attachmentsOf(bytes);
    expect([await pageTextsOf(bytes), await pageTextsOf(attached.data)].join()).not.toContain('Salary');
  });
});

describe('the kept PDF', () => {
  test('is used again without printing', async () => {
    const { printToFile, run } = await launch();
    await run();

    await run();

    expect(printToFile).toHaveBeenCalledTimes(1);
  });

  test('takes the document’s new title', async () => {
    const { store, id, run } = await launch();
    const { bytes } = await run();
    await store.dispatch(renameDocument(id, 'Cells 1/2'));

    expect(await run()).toMatchObject({ name: 'Cells 1.2.pdf', bytes });
  });

  test('is built again once a page has been read', async () => {
    const { run, readFirstPage } = await launch();
    await run();
    await readFirstPage();

    expect(await pageTextsOf((await run()).bytes)).toEqual([LINE.text]);
  });

  test('is built again for another paper', async () => {
    const { store, run } = await launch();
    await run();
    store.dispatch(settingsChanged({ paper: 'letter' }));

    expect(await readPdf((await run()).bytes)).toMatchObject([{ width: 612, height: 792 }]);
  });
});

describe('no file stays behind', () => {
  test('when the export is cancelled during a print', async () => {
    const { phone, printToFile, controller, run } = await launch();
    const before = phone.disk.listFiles();
    const lateFile = phone.disk.files.cacheUri('Print/late.pdf');
    await phone.disk.files.write(lateFile, new Uint8Array(1));
    printToFile.mockImplementationOnce(async () => {
      controller.abort();
      return lateFile;
    });

    await expect(run()).rejects.toThrow();

    while ((await phone.disk.files.sizeOf(lateFile)) !== null) await setImmediate();
    expect(phone.disk.listFiles()).toEqual(before);
  });

  test('when storage fills up at the last write', async () => {
    const { phone, run } = await launch();
    const before = phone.disk.listFiles();
    phone.disk.intercept = ({ kind, target }) => {
      if (kind === 'write' && target.endsWith('/Biology.pdf')) throw new Error('ENOSPC');
    };

    await expect(run(pack('pages'))).rejects.toThrow('ENOSPC');

    expect(phone.disk.listFiles()).toEqual(before);
  });

  test('when a page is deleted during the export', async () => {
    const { phone, store, id, run, importPdf, saved } = await launch({ pageCount: 0 });
    await importPdf();
    const before = phone.disk.listFiles();
    const [first] = (await saved()).pages;

    const exporting = run({ kind: 'pdf' }, () => store.dispatch(deletePage(id, first.id)));

    await expect(exporting).rejects.toThrow('The pages changed');
    expect(phone.disk.listFiles()).toEqual(before);
  });
});

describe('a study pack', () => {
  const attachedNames = async ({ bytes }) => (await attachmentsOf(bytes)).map(({ name }) => name);

  test('holds only the parts that were ticked', async () => {
    const { run, importPdf } = await launch({ texts: ['Cells divide.'] });
    await importPdf();

    const file = await run(pack('text'));

    expect(await bookmarksOf(file.bytes)).toEqual({ Cover: 1, Text: 2 });
    expect(await attachedNames(file)).toEqual([]);
  });

  test('attaches the exported PDF beside an original of the same name', async () => {
    const { run, importPdf } = await launch();
    await importPdf('Biology.pdf');

    expect(await attachedNames(await run(pack('pages', 'originals')))).toEqual([
      'Biology (2).pdf',
      'Biology.pdf',
    ]);
  });

  test('does not attach an exported PDF that only repeats an original', async () => {
    const { run, importPdf } = await launch({ pageCount: 0 });
    await importPdf();

    expect(await attachedNames(await run(pack('pages', 'originals')))).toEqual(['Slides.pdf']);
  });

  test('is refused before anything is printed when it would pass 200 MB', async () => {
    const { phone, printToFile, run, importPdf, saved } = await launch();
    await importPdf();
    fs.truncateSync(new URL(phone.disk.files.libraryUri((await saved()).pdfs[0].originalUri)), 70_000_000);

    await expect(run(pack('pages', 'originals'))).rejects.toThrow(
      'Untick Pages (140 MB) or Original PDFs (70 MB).',
    );
    expect(printToFile).not.toHaveBeenCalled();
  });
});
