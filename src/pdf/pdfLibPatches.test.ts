import { PDFContext, PDFObjectParser, PDFRef, PDFString } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import { buildPdf, pageTextsOf } from '../../test/helpers/pdfs';

const parserOf = (text) => PDFObjectParser.forBytes(strToU8(text, true), PDFContext.create());

function parseStreamOfIndirectLength(contents, lineEnd = '\n') {
  const opening = lineEnd === '\r\n' ? 'stream\r\n' : 'stream\n';
  const parser = parserOf(`<< /Length 9 0 R >>\n${opening}${contents}${lineEnd}endstream\nendobj`);
  return strFromU8(parser.parseObject().getContents(), true);
}

test('a stream of indirect length ends in the right place, whatever its length', () => {
  const pieces = fc.array(fc.constantFrom('s', 'strea', 'tream', 'en', 'endstrea ', '\0', 'ÿ', ' '));
  const endsRight = fc.property(pieces, fc.constantFrom('', '\n', '\r', '\r\n'), (parts, lineEnd) => {
    expect(parseStreamOfIndirectLength(parts.join(''), lineEnd)).toBe(parts.join(''));
  });
  fc.assert(endsRight, { seed: 1 });
});

test('a stream keeps a last byte that looks like half of a line end', () => {
  expect(parseStreamOfIndirectLength('data\r')).toBe('data\r');
});

test('a stream can hold other streams', () => {
  const nested = '<< >>\r\nstream\n<< >>stream\ninner\nendstream\nendstream and more';

  expect(parseStreamOfIndirectLength(nested)).toBe(nested);
});

test('the word "stream" in a stream does not open another', () => {
  expect(parseStreamOfIndirectLength('(Fish swim upstream) Tj')).toBe('(Fish swim upstream) Tj');
});

test('a stream that never ends is refused', () => {
  expect(() => parserOf('<< /Length 9 0 R >>\nstream\ncut off').parseObject()).toThrow();
});

test('an AES-256 key that is derived without Node’s crypto, as on a phone, is one that PDFium accepts', async () => {
  jest.spyOn(process, 'getBuiltinModule').mockReturnValueOnce(undefined);

  const bytes = await buildPdf(['Secret notes'], (pdf) =>
    pdf.encrypt({ algorithm: 'AES-256', ownerPassword: 'owner' }),
  );

  expect(await pageTextsOf(bytes)).toEqual(['Secret notes']);
});

test('a decrypted string keeps its brackets and backslashes when it is written again', () => {
  const parser = parserOf('(ciphertext)');
  parser.cryptoFactory = { createCipherTransform: () => ({ decryptBytes: () => strToU8('1) C:\\new') }) };

  const written = parser.parseObject(PDFRef.of(1)).toString();

  expect((parserOf(written).parseObject() as PDFString).decodeText()).toBe('1) C:\\new');
});
