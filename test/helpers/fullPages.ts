import sharp from 'sharp';

import type { Rotation } from '../../src/lib/geometry';
import { linesAt, PAGE, printPage } from './printedPages';
import type { TestFile } from './testPhotos';

const SHEET = { width: 1320, height: 1500 };

export const PROSE = {
  en: [
    'The river carries water to the sea, and the wind brings it back.',
    'In spring the fields lie under a thin sheet of silver light, while',
    'children wait beside the old bridge for the first boats to arrive.',
  ],
  ar: [
    'تنزل الأمطار في فصل الشتاء فتمتلئ الأنهار وتخضر الحقول من جديد',
    'وعندما تشرق الشمس يخرج الفلاحون إلى أرضهم قبل أن تشتد الحرارة',
    'ثم تنتقل القوارب بين القرى وهي تحمل القمح والفاكهة إلى سوق المدينة',
  ],
  hi: [
    'नदियां पहाड़ों से निकलती हैं और मैदानों में बहती हुई सागर तक जाती हैं',
    'वसंत में खेतों पर सुनहरी धूप फैलती है और किसान अपने काम में लग जाते हैं',
    'बच्चे पुराने पुल के पास बैठकर गांव की पहली नावों का इंतजार करते हैं',
  ],
};

/** The three lines, printed four times over. */
export function printedBlock(lines = PROSE.en) {
  return printPage(linesAt(lines === PROSE.ar ? PAGE.width : 0, 10, Array(4).fill(lines).flat()));
}

/** A sheet that is covered in copies of the block, and needs this clockwise turn to show them upright. */
export async function sheetOf(block: Buffer, needing: Rotation = 0) {
  const sheet = await sharp({ create: { ...SHEET, channels: 3, background: 'white' } })
    .composite([{ input: block, tile: true, gravity: 'northwest' }])
    .jpeg({ quality: 95 })
    .toBuffer();
  return new Uint8Array(await sharp(sheet).rotate(-needing).toBuffer());
}

export async function photoNeeding(turn: Rotation): Promise<TestFile> {
  const sheet = sharp(await sheetOf(await printedBlock(), turn));
  return {
    name: 'page.jpg',
    bytes: new Uint8Array(await sheet.resize(900, 900, { fit: 'inside' }).toBuffer()),
  };
}
