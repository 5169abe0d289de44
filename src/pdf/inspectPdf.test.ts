import { degrees, PDFBool, PDFName } from '@cantoo/pdf-lib';
import { strFromU8, strToU8 } from 'fflate';

import { buildPdf, pageTextsOf } from '../../test/helpers/pdfs';
import { inspectPdf, PasswordNeededError } from './inspectPdf';

const locked = (passwords) => buildPdf(['Secret notes'], (pdf) => pdf.encrypt(passwords));

async function rewritten(rewrite) {
  return strToU8(rewrite(strFromU8(await buildPdf(['One', 'Two']), true)), true);
}

function formWith(value, change = (_field, _pdf) => {}) {
  return buildPdf(['Name:'], (pdf) => {
    const field = pdf.getForm().createTextField('name');
    field.setText(value);
    field.addToPage(pdf.getPage(0), { x: 100, y: 530, width: 200, height: 24 });
    change(field, pdf);
  });
}

async function workingText(bytes, password?) {
  const { workingCopy } = await inspectPdf(bytes, password);
  return (await pageTextsOf(workingCopy)).join();
}

test('an ordinary PDF needs no working copy', async () => {
  expect(await inspectPdf(await buildPdf(['One']))).toEqual({
    pageSizes: [{ width: 400, height: 600 }],
    workingCopy: null,
  });
});

test('a page’s size follows its crop box and its rotation', async () => {
  const bytes = await buildPdf(['One'], (pdf) => {
    pdf.getPage(0).setCropBox(100, 100, 900, 200);
    pdf.getPage(0).setRotation(degrees(-90));
  });

  expect((await inspectPdf(bytes)).pageSizes).toEqual([{ width: 200, height: 300 }]);
});

test('stray bytes around a PDF do no harm', async () => {
  const bytes = await rewritten((text) => `\r\n${text}<html>Thank you</html>${'\0'.repeat(4000)}`);

  expect((await inspectPdf(bytes)).pageSizes).toHaveLength(2);
});

describe('an encrypted PDF', () => {
  test('gives a working copy that needs no password', async () => {
    expect(await workingText(await locked({ userPassword: 'sésame' }), 'sésame')).toBe('Secret notes');
  });

  test.each(['RC4-128', 'AES-128', 'AES-256'])(
    'just opens when it only has an owner password, with %s',
    async (algorithm) => {
      const bytes = await locked({ ownerPassword: 'owner', algorithm, allowWeakCryptography: true });

      expect(await workingText(bytes)).toBe('Secret notes');
    },
  );

  test('opens with a password whose letters PDF encodes in its own way', async () => {
    const bytes = await locked({ userPassword: 'c\x9cur\xa0', algorithm: 'AES-128' });

    expect(await workingText(bytes, 'cœur€')).toBe('Secret notes');
  });

  test('is not called damaged when it needs a certificate', async () => {
    const text = strFromU8(await locked({ ownerPassword: 'owner' }), true);
    const bytes = strToU8(text.replace('/Standard', '/Adobe.PubSec'), true);

    await expect(inspectPdf(bytes)).rejects.toThrow('certificate');
  });

  test.each(['', 'wrong'])('asks again when the password is "%s"', async (password) => {
    const bytes = await locked({ userPassword: 'sesame' });

    await expect(inspectPdf(bytes, password)).rejects.toBeInstanceOf(PasswordNeededError);
  });
});

describe('a form', () => {
  test('has its values drawn into the page', async () => {
    expect(await workingText(await formWith('Amina'))).toBe('Name: Amina');
  });

  test('has a value drawn that its maker left to the viewer', async () => {
    const bytes = await formWith('', (field, pdf) => {
      field.setText('Amina');
      pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
    });

    expect(await workingText(bytes)).toBe('Name: Amina');
  });

  test('keeps a hidden field hidden', async () => {
    const bytes = await formWith('Amina', (_field, pdf) => {
      const answer = pdf.getForm().createTextField('answer');
      answer.setText('42');
      answer.addToPage(pdf.getPage(0), { hidden: true });
    });

    expect(await workingText(bytes)).toBe('Name: Amina');
  });

  test('with a malformed field does not stop the import', async () => {
    const bytes = await formWith('Amina', (field) => field.acroField.dict.delete(PDFName.of('FT')));

    expect((await inspectPdf(bytes)).pageSizes).toHaveLength(1);
  });

  test('is left to the viewer when we have no letters for a value', async () => {
    const bytes = await formWith('', (field, pdf) => {
      field.setText('أمينة');
      pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
    });

    expect((await inspectPdf(bytes)).workingCopy).toBeNull();
  });
});

test.each([
  ['is empty', () => ''],
  ['is not a PDF', () => '<html>Please sign in</html>'],
  ['is cut off', (text) => text.slice(0, text.length / 2)],
  ['is damaged', (text) => text.slice(0, 300) + '\0'.repeat(900) + text.slice(1200)],
])('the message says that the file %s', async (cause, rewrite) => {
  await expect(inspectPdf(await rewritten(rewrite))).rejects.toThrow(cause);
});
