import type { AppStore } from '../../src/app/core/store';
import type { ImagePage } from '../../src/app/documents/records';
import { addSignature } from '../../src/app/signatures/saveSignature';
import { printedSize, sheetFor } from '../../src/lib/sheet';
import { inkBounds } from './pdfs';
import { setUpPrintJob } from './printJobs';
import { TestPhone } from './testPhone';
import { plainPhoto } from './testPhotos';

/** One Chromium serves every phone of a test file. */
const chromium = setUpPrintJob();

export function createPrintingPhone() {
  const phone = new TestPhone();
  const printToFile = jest.fn(async (html, sheet) => {
    const printed = await chromium.printer.printToFile(html, sheet);
    const uri = phone.disk.files.cacheUri(`Print/${printed.split('/').pop()}`);
    await phone.disk.files.move(printed, uri);
    return uri;
  });
  phone.overrides.printer = { printToFile };
  return { phone, printToFile };
}

/** Saves a signature that is blue up to its edges, so that its place can be measured. */
export async function addBlueSignature(store: AppStore) {
  const size = { width: 300, height: 100 };
  const { bytes } = await plainPhoto({ ...size, color: 'blue' });
  return store.dispatch(addSignature({ id: 'blue', createdAt: '2027-01-07T10:00:00.000Z', ...size }, bytes));
}

export function findBlueSignature(pdf: Uint8Array, pageNumber: number) {
  return inkBounds(pdf, pageNumber, (red, _green, blue) => red < 128 && blue > 128);
}

/** Where the page's first overlay belongs on A4, in points. */
export function placeOfOverlay(page: ImagePage) {
  const [{ x, y, w, h }] = page.edits.overlays;
  const { width, height } = printedSize(page);
  const sheet = sheetFor(page, 'a4');
  const left = (sheet.width - width) / 2 + x * width;
  const top = (sheet.height - height) / 2 + y * height;
  return { left, top, right: left + w * width, bottom: top + h * height };
}
