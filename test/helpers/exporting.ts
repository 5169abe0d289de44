import type { ImagePage } from '../../src/app/documents/records';
import { printedSize, sheetFor } from '../../src/lib/sheet';
import { inkBounds } from './pdfs';
import { setUpPrintJob } from './printJobs';
import { TestPhone } from './testPhone';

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
