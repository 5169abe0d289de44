import { PDFName, PDFString } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

import { buildPdf, inkBounds, pageTextsOf } from '../../test/helpers/pdfs';
import { annotationsOf } from './annotations';
import { copyPages } from './copyPages';
import { openForCutting } from './cutPage';
import { createPdf, openPdf, savePdf, valueAt } from './pdfFile';

async function copied(bytes, indexes) {
  const target = await createPdf();
  for (const page of copyPages(target, await openPdf(bytes), indexes)) target.addPage(page);
  return savePdf(target);
}

/** Each page shows one drawing. All pages and drawings share one list of resources, as TCPDF writes it. */
function withSharedResources(words, changeFirstPage = (_node, _Resources) => {}) {
  return buildPdf(words, (pdf) => {
    const { context } = pdf;
    const drawings = context.obj({});
    const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
    const Resources = context.register(context.obj({ XObject: drawings, Font: { F: font } }));
    pdf.getPages().forEach(({ node }, index) => {
      const form = { Subtype: 'Form', BBox: [0, 0, 400, 600], Resources };
      const drawing = context.stream(`BT /F 12 Tf 9 9 Td (${words[index]}) Tj ET`, form);
      drawings.set(PDFName.of(`D:${index}`), context.register(drawing));
      node.set(PDFName.Resources, Resources);
      node.set(PDFName.Contents, context.register(context.flateStream(`/D#3a${index} Do`)));
    });
    changeFirstPage(pdf.getPage(0).node, Resources);
  });
}

function withLinkToLastPage() {
  return buildPdf(['Contents', 'Middle', 'Last'], (pdf) => {
    const { context, catalog } = pdf;
    const names = [PDFString.of('last'), [pdf.getPage(2).ref, 'Fit']];
    catalog.set(PDFName.of('Names'), context.obj({ Dests: { Kids: [{ Names: names }] } }));
    for (const place of names) {
      const link = { Subtype: 'Link', Rect: [0, 0, 9, 9], A: { S: 'GoTo', D: place } };
      pdf.getPage(0).node.addAnnot(context.register(context.obj(link)));
    }
  });
}

test('pages are copied in the order asked for', async () => {
  const bytes = await copied(await buildPdf(['One', 'Two', 'Three']), [2, 0]);

  expect(await pageTextsOf(bytes)).toEqual(['Three', 'One']);
});

describe('nothing of a page that stays behind comes along through resources that it shares', () => {
  function addPattern(node, Resources) {
    const { context } = node;
    const pattern = context.register(context.stream('', { PatternType: 1, Resources }));
    node.Resources().set(PDFName.of('Pattern'), context.obj({ P: pattern }));
    node.set(PDFName.Contents, context.register(context.stream('/Pattern cs /P scn')));
  }

  function addStamp(node, Resources) {
    const { context } = node;
    const picture = context.register(context.stream('', { Resources }));
    node.set(PDFName.Annots, context.obj([{ Subtype: 'Stamp', AP: { N: picture } }]));
  }

  function addField(node, Resources) {
    const { context } = node;
    context.lookup(context.trailerInfo.Root).set(PDFName.of('AcroForm'), context.obj({ DR: Resources }));
    node.set(PDFName.Annots, context.obj([{ Subtype: 'Widget' }]));
  }

  test.each([
    ['a copied page', undefined],
    ['a background pattern', addPattern],
    ['a stamp', addStamp],
    ['the form', addField],
  ])('with %s', async (_sharer, change) => {
    const bytes = await copied(await withSharedResources(['Public', 'Private'], change), [0]);

    expect(strFromU8(bytes, true).includes('Private')).toBe(false);
  });
});

test('a link does not bring along the page that it leads to', async () => {
  const bytes = await copied(await withLinkToLastPage(), [0, 1]);

  expect(strFromU8(bytes, true).match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('links between copied pages still work', async () => {
  const pdf = await openPdf(await copied(await withLinkToLastPage(), [2, 0]));

  const targets = annotationsOf(pdf.getPage(1)).map((link) => valueAt(link, 'Dest').get(0));
  expect(targets).toEqual([pdf.getPage(0).ref, pdf.getPage(0).ref]);
});

test('a hidden layer stays hidden', async () => {
  const original = await buildPdf([''], ({ context, catalog }) => {
    const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Answers') }));
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
    const page = catalog.Pages().Kids().lookup(0);
    page.set(PDFName.Resources, context.obj({ Properties: { L: layer } }));
    page.set(PDFName.Contents, context.register(context.stream('/OC /L BDC 0 0 99 99 re f EMC')));
  });

  expect(await inkBounds(await copied(original, [0]), 1, (red) => red < 128)).toBeNull();
});

describe('form fields that were not drawn into their page', () => {
  async function copiedFields() {
    const original = await buildPdf(['Names:'], (pdf) => {
      for (const [name, value] of Object.entries({ 'pupil.name': 'أمينة', 'parent.name': 'يوسف' })) {
        const field = pdf.getForm().createTextField(name);
        field.addToPage(pdf.getPage(0));
        field.setText(value);
      }
    });
    return (await openPdf(await copied(original, [0]))).getForm().getFields();
  }

  test('keep their values', async () => {
    expect((await copiedFields()).map((field) => field.getText())).toEqual(['أمينة', 'يوسف']);
  });

  test('do not come to share a name', async () => {
    const [pupil, parent] = await copiedFields();

    expect(pupil.getName()).not.toBe(parent.getName());
  });
});

describe('cutting', () => {
  test('one page leaves the others whole', async () => {
    const cutPage = await openForCutting(await withSharedResources(['First', 'Second']));

    expect(await pageTextsOf(await cutPage(2))).toEqual(['Second']);
    expect(await pageTextsOf(await cutPage(1))).toEqual(['First']);
  });

  test('makes a typed note part of the page', async () => {
    const original = await buildPdf(['Question'], (pdf) => {
      const { context } = pdf;
      const Resources = { Font: { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } };
      const picture = context.stream('BT /F 12 Tf 2 5 Td (Answer) Tj ET', {
        BBox: [0, 0, 90, 20],
        Resources,
      });
      const note = { Subtype: 'FreeText', Rect: [40, 400, 130, 420], AP: { N: context.register(picture) } };
      pdf.getPage(0).node.addAnnot(context.register(context.obj(note)));
    });

    const cutPage = await openForCutting(original);

    expect(await pageTextsOf(await cutPage(1))).toEqual(['Question Answer']);
  });
});
