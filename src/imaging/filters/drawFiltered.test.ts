import { drawnPhoto, isBlue, isDark, isWhite, renderPhoto } from '../../../test/helpers/pictures';
import { plainPhoto } from '../../../test/helpers/testPhotos';
import type { PageEdits } from '../edits';

/** Yellowish paper with a line of each kind across it. A hand's shadow covers its right half. */
const NOTES = `
  <rect width="200" height="200" fill="#e6dcc8"/>
  <rect x="20" y="20" width="160" height="2" fill="#202020"/>
  <rect x="20" y="40" width="160" height="2" fill="#b0a899"/>
  <rect x="20" y="58" width="160" height="8" fill="#1020c0"/>
  <rect x="20" y="90" width="160" height="20" fill="#e6d840"/>
  <rect x="20" y="130" width="60" height="50" fill="#403830"/>
  <linearGradient id="shadow">
    <stop offset="0.4" stop-opacity="0"/><stop offset="0.6" stop-opacity="0.6"/>
  </linearGradient>
  <rect width="200" height="200" fill="url(#shadow)"/>`;
const IN_SHADOW = {
  paper: { x: 0.8, y: 0.8 },
  print: { x: 0.8, y: 0.105 },
  pencil: { x: 0.8, y: 0.205 },
  blueInk: { x: 0.8, y: 0.31 },
  highlighter: { x: 0.8, y: 0.5 },
};
const DARK_PICTURE = { x: 0.25, y: 0.78 };
const MIDDLE = { x: 0.5, y: 0.5 };

type Rendered = Awaited<ReturnType<typeof renderPhoto>>;
const notes: Record<string, Rendered> = {};

beforeAll(async () => {
  for (const filter of ['grayscale', 'highContrast', 'blackAndWhite'] as const) {
    notes[filter] = await renderPhoto(await drawnPhoto(200, 200, NOTES), { filter });
  }
});

async function renderShapes(shapes: string, edits: Partial<PageEdits>) {
  return renderPhoto(await drawnPhoto(80, 80, shapes), edits);
}

describe.each(['highContrast', 'blackAndWhite'] as const)('%s', (filter) => {
  test('a shadow vanishes', () => {
    expect(isWhite(notes[filter].colorAt(IN_SHADOW.paper))).toBe(true);
  });

  test('a shadow with a hard edge vanishes too', async () => {
    const page = await renderShapes('<rect width="30" height="30" fill="#707078"/>', { filter });

    expect(isWhite(page.colorAt({ x: 0.15, y: 0.15 }))).toBe(true);
  });

  test('print in a shadow stays dark', () => {
    expect(isDark(notes[filter].colorAt(IN_SHADOW.print))).toBe(true);
  });

  test('pencil in a shadow survives', () => {
    expect(notes[filter].colorAt(IN_SHADOW.pencil)[0]).toBeLessThan(160);
  });

  test('a dark picture is not taken for a shadow', () => {
    expect(isDark(notes[filter].colorAt(DARK_PICTURE))).toBe(true);
  });

  test('chalk on a blackboard stays light on dark', async () => {
    const board =
      '<rect width="80" height="80" fill="#305040"/><path d="M10 40H70" stroke="white" stroke-width="2"/>';

    const page = await renderShapes(board, { filter });

    expect(isWhite(page.colorAt(MIDDLE))).toBe(true);
    expect(isDark(page.colorAt({ x: 0.5, y: 0.2 }))).toBe(true);
  });

  test('white letters on a grey band that runs off the page stay light on dark', async () => {
    const banner =
      '<rect width="80" height="28" fill="#707070"/><path d="M12 14H68" stroke="white" stroke-width="6" stroke-dasharray="4 2"/>';

    const page = await renderShapes(banner, { filter });

    expect(isWhite(page.colorAt({ x: 0.175, y: 0.175 }))).toBe(true);
    expect(isDark(page.colorAt({ x: 0.5, y: 0.05 }))).toBe(true);
  });

  test('the shadow of spread fingers is not taken for such a band', async () => {
    const hand = '<path d="M44 16H5V36H44M5 36V56H44" fill="none" stroke="#707070" stroke-width="10"/>';

    const page = await renderShapes(hand, { filter });

    expect(isWhite(page.colorAt({ x: 0.3, y: 0.45 }))).toBe(true);
  });

  test('a blank page stays blank up to its edges', async () => {
    const page = await renderPhoto(await plainPhoto({ color: '#c8c0b0' }), { filter });

    expect(page.boundsOf((color) => !isWhite(color))).toBeNull();
  });

  test('an image of one pixel can be filtered', async () => {
    const page = await renderPhoto(await plainPhoto({ width: 1, height: 1 }), { filter });

    expect(isWhite(page.colorAt(MIDDLE))).toBe(true);
  });
});

test('dense print in dim light is not taken for a blackboard', async () => {
  const lines =
    '<rect width="80" height="80" fill="#707070"/><path d="M40 16V72" stroke="#303030" stroke-width="64" stroke-dasharray="2 1"/>';

  const page = await renderShapes(lines, { filter: 'highContrast' });

  expect(isWhite(page.colorAt({ x: 0.5, y: 0.08 }))).toBe(true);
});

test('High contrast keeps the colour of ink', () => {
  expect(isBlue(notes.highContrast.colorAt(IN_SHADOW.blueInk))).toBe(true);
});

test('High contrast keeps highlighter yellow', () => {
  const [red, green, blue] = notes.highContrast.colorAt(IN_SHADOW.highlighter);

  expect(Math.min(red, green)).toBeGreaterThan(230);
  expect(blue).toBeLessThan(120);
});

test('Black & white does not black out what is highlighted', () => {
  expect(isWhite(notes.blackAndWhite.colorAt(IN_SHADOW.highlighter))).toBe(true);
});

test('Black & white leaves no grey', () => {
  expect(notes.blackAndWhite.boundsOf(([level]) => level !== 0 && level !== 255)).toBeNull();
});

test('Grayscale leaves no colour', () => {
  expect(notes.grayscale.boundsOf(([red, , blue]) => Math.abs(red - blue) > 2)).toBeNull();
});

test.each([
  [-50, 64],
  [50, 192],
])('a brightness of %d takes middle grey to %d', async (brightness, level) => {
  const page = await renderPhoto(await plainPhoto({ color: '#808080' }), { brightness });

  expect(page.colorAt(MIDDLE)[0]).toBeCloseTo(level, -1);
});

test('in Black & white, less brightness brings out a very faint line', async () => {
  const faintLine = '<path d="M10 40H70" stroke="#ececec" stroke-width="2"/>';

  const usual = await renderShapes(faintLine, { filter: 'blackAndWhite' });
  const darker = await renderShapes(faintLine, { filter: 'blackAndWhite', brightness: -50 });

  expect(usual.boundsOf(isDark)).toBeNull();
  expect(darker.boundsOf(isDark)?.h).toBeLessThan(0.1);
});
