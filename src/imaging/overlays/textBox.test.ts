import { drawnPhoto, isBlue, isDark, renderPhoto } from '../../../test/helpers/pictures';
import { TestPhone } from '../../../test/helpers/testPhone';
import { printedSize } from '../../lib/sheet';
import type { TextOverlay } from '../edits';
import { measureText } from './textBox';
import { loadTypesetter, type Typesetter } from './typesetter';

const PAGE = { width: 210, height: 297 };
/** The height of a capital in Plus Jakarta Sans, as a share of the font size. */
const CAPITAL_HEIGHT = 0.745;

let typesetter: Typesetter;
beforeAll(async () => {
  typesetter = await loadTypesetter(await new TestPhone().createServices());
});

function textBox(text: string, color = '#000000', page = PAGE): TextOverlay {
  const styled = { text, color, fontSize: 48 };
  return { id: '1', type: 'text', x: 0.1, y: 0.1, ...styled, ...measureText(typesetter, styled, page) };
}

async function renderText(overlay: TextOverlay, page = PAGE) {
  return renderPhoto(await drawnPhoto(page.width, page.height), { overlays: [overlay] });
}

test.each([PAGE, { width: 400, height: 150 }])(
  '48 pt is 48 pt on the sheet of a $width × $height page',
  async (page) => {
    const { boundsOf } = await renderText(textBox('H', '#000000', page), page);

    const capitalPoints = boundsOf(isDark)!.h * printedSize(page).height;

    expect(Math.abs(capitalPoints - 48 * CAPITAL_HEIGHT)).toBeLessThan(1.5);
  },
);

test('text has its colour', async () => {
  const { boundsOf } = await renderText(textBox('Seen', '#0000FF'));

  expect(boundsOf(isBlue)).not.toBeNull();
});

test('Arabic letters are joined', () => {
  const keptApart = [...'ببببب'].join('\u200C');

  expect(textBox('ببببب').w).toBeLessThan(0.6 * textBox(keptApart).w);
});

test('Hindi consonants form conjuncts', () => {
  expect(textBox('क्ष').w).toBeLessThan(0.7 * textBox('कष').w);
});

test.each(['Well done, Sam', 'عمل ممتاز يا سام', 'बहुत अच्छा काम'])(
  '“%s” fills its box on one line',
  async (text) => {
    const box = textBox(text);

    const ink = (await renderText(box)).boundsOf(isDark)!;

    expect(Math.abs(ink.x - box.x)).toBeLessThan(0.02);
    expect(Math.abs(ink.w - box.w)).toBeLessThan(0.02);
    expect(ink.h).toBeLessThan(box.h);
  },
);

test.each(['word '.repeat(12), 'w'.repeat(40)])('long text wraps at the page’s width: %s', (text) => {
  expect(textBox(text).w).toBeLessThanOrEqual(1);
  expect(textBox(text).h).toBeGreaterThan(2 * textBox('word').h);
});
