import {
  box,
  inPhoto,
  ON_DESK,
  photograph,
  PHOTO,
  placed,
  sheet,
  title,
  writing,
} from '../../../test/helpers/pagePhotos';
import { TestPhone } from '../../../test/helpers/testPhone';
import type { Point, Quad } from '../../lib/geometry';
import { range } from '../../lib/numbers';
import { scaleQuad, WHOLE_QUAD } from '../perspective';
import { findPage } from './findPage';
import { cosineBetween, depthInside, lineThrough } from './lines';

const LETTER = sheet() + writing();
const UNDER_PICTURE = sheet() + box(0, 0, 210, 90, '#249') + writing({ top: 110 });
const CLOSE_UP = { ...ON_DESK, degrees: 3, scale: 5 };
const RUNNING_OFF = { ...ON_DESK, y: 900 };

async function findIn(...scene: Parameters<typeof photograph>) {
  const tools = await new TestPhone().createServices();
  const uri = tools.files.cacheUri('photo.jpg');
  await tools.files.write(uri, await photograph(...scene));
  return findPage(tools, uri);
}

/** Matches the sheet's corners to within 0.5% of the photo. */
function cornersOfSheet(placement = ON_DESK) {
  return scaleQuad(WHOLE_QUAD, { width: 210, height: 297 })
    .map((corner) => inPhoto(corner, placement))
    .map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) }));
}

function sidesOf(corners: Quad | null) {
  return scaleQuad(corners ?? WHOLE_QUAD, PHOTO).map((corner, index, all) =>
    lineThrough(corner, all[(index + 1) % 4]),
  );
}

function keeps(corners: Quad | null, { x, y }: Point) {
  return sidesOf(corners).every(
    (side) => depthInside(side, { x: x * PHOTO.width, y: y * PHOTO.height }) >= 0,
  );
}

describe('the page is found', () => {
  test.each([
    ['on a desk', ON_DESK],
    ['when it is turned far to the left', { ...ON_DESK, degrees: -38, scale: 2.2 }],
    ['when it is far away', { x: 300, y: 400, degrees: 10, scale: 1.2 }],
    ['when one corner is out of the photo', { ...ON_DESK, x: 330, degrees: 15 }],
  ])('%s', async (_, placement) => {
    expect(await findIn(placed(LETTER, placement))).toEqual(cornersOfSheet(placement));
  });

  test('when it is blank', async () => {
    expect(await findIn(placed(sheet()))).toEqual(cornersOfSheet());
  });

  test('on a desk that is as bright as the paper', async () => {
    expect(await findIn(placed(LETTER), '#f0e8de')).toEqual(cornersOfSheet());
  });

  test('when it is darker than the desk', async () => {
    expect(await findIn(placed(sheet('#d8b860') + writing()), '#f2f2f2')).toEqual(cornersOfSheet());
  });

  test('under a hard shadow', async () => {
    const shadow = '<path d="M0 800L900 680V1200H0Z" opacity="0.45"/>';

    expect(await findIn(placed(LETTER) + shadow)).toEqual(cornersOfSheet());
  });

  test('under a pen that hides part of its rim', async () => {
    expect(await findIn(placed(LETTER + box(150, 140, 110, 10, '#123')))).toEqual(cornersOfSheet());
  });

  test('rather than the mat that it lies on', async () => {
    expect(await findIn(placed(box(-25, -30, 260, 357, '#6f9a86') + LETTER), '#222')).toEqual(
      cornersOfSheet(),
    );
  });

  test('with a band that is printed right across it', async () => {
    expect(await findIn(placed(LETTER + box(0, 45, 210, 20, '#249')))).toEqual(cornersOfSheet());
  });
});

describe('the page’s rim is preferred to the edge of', () => {
  test('a picture that fills the top of the page', async () => {
    expect(await findIn(placed(UNDER_PICTURE))).toEqual(cornersOfSheet());
  });

  test('a dark band down one side, on a pale desk', async () => {
    const page = sheet() + box(0, 0, 40, 297, '#712') + writing({ left: 55 });

    expect(await findIn(placed(page), '#c8c8c4')).toEqual(cornersOfSheet());
  });

  test('a certificate’s printed frame', async () => {
    const frame = box(8, 8, 194, 281, '#249') + box(16, 16, 178, 265, '#e8e8ec');

    expect(await findIn(placed(sheet() + frame + writing()), '#ccc')).toEqual(cornersOfSheet());
  });

  test('a white panel on a dark page with light writing', async () => {
    const panel = box(20, 130, 170, 145, '#eee') + writing({ top: 145 });
    const page = sheet('#234') + writing({ bottom: 115, ink: '#fff' }) + panel;

    expect(await findIn(placed(page))).toEqual(cornersOfSheet());
  });

  test('a poster’s panel under a few very large letters', async () => {
    const page = sheet('#712') + title(70, 45) + box(15, 90, 180, 190, '#eee') + writing({ top: 105 });

    expect(await findIn(placed(page), '#999')).toEqual(cornersOfSheet());
  });
});

describe('the desk is not taken for print', () => {
  test('where a pen lies in line with one side of the page', async () => {
    expect(await findIn(placed(LETTER + box(0, -80, 8, 80, '#123')))).toEqual(cornersOfSheet());
  });

  test('where it is densely speckled', async () => {
    // Steps of these two irrational lengths scatter points evenly.
    const specks = range(3000).map((index) =>
      box(((index * 0.7548777) % 1) * PHOTO.width, ((index * 0.5698403) % 1) * PHOTO.height, 6, 6, '#ddd'),
    );

    expect(await findIn(specks.join('') + placed(LETTER), '#444')).toEqual(cornersOfSheet());
  });
});

describe('no writing is cut off', () => {
  test('on a band that has the colour of the desk', async () => {
    const page = sheet() + box(0, 0, 210, 40, '#222') + title(25, 8) + writing({ top: 60 });
    const corners = await findIn(placed(page), '#222');

    expect(keeps(corners, inPhoto({ x: 25, y: 15 }))).toBe(true);
    expect(keeps(corners, inPhoto({ x: 25, y: -15 }))).toBe(false);
  });

  test.each([
    ['at the top', { ...ON_DESK, y: 300 }],
    ['at one side', { ...ON_DESK, x: 680 }],
  ])('on a picture that runs out of the photo %s', async (_, place) => {
    const corners = await findIn(placed(UNDER_PICTURE, place));

    expect(keeps(corners, inPhoto({ x: 50, y: 60 }, place))).toBe(true);
  });

  test('where a side of the page bulges', async () => {
    const bulge = '<path d="M209 0Q234 148 209 297Z" fill="#e8e8ec"/>';
    const corners = await findIn(placed(LETTER + bulge));

    expect(keeps(corners, inPhoto({ x: 219, y: 148 }))).toBe(true);
    expect(keeps(corners, inPhoto({ x: 228, y: 148 }))).toBe(false);
  });

  test('on either of two pages that lie side by side', async () => {
    const places = [235, 665].map((x) => ({ x, y: 600, degrees: 3, scale: 1.8 }));
    const corners = await findIn(places.map((place) => placed(LETTER, place)).join(''));

    expect(places.map((place) => keeps(corners, inPhoto({ x: 105, y: 148 }, place)))).toEqual([true, true]);
  });

  test('beyond the fold of a letter that runs out of the photo', async () => {
    const corners = await findIn(placed(sheet() + box(0, 196, 210, 7, '#bbb') + writing(), RUNNING_OFF));

    expect(keeps(corners, inPhoto({ x: 105, y: 240 }, RUNNING_OFF))).toBe(true);
  });

  test('in a ruled margin that runs out of the photo', async () => {
    const place = { ...ON_DESK, x: 250, degrees: 3 };
    const corners = await findIn(placed(LETTER + box(50, 0, 0.6, 297, '#d55'), place));

    expect(keeps(corners, inPhoto({ x: 30, y: 148 }, place))).toBe(true);
  });

  test('beyond a table’s shaded column on a page that runs out of the photo', async () => {
    const place = { ...ON_DESK, x: 250, degrees: 3 };
    const corners = await findIn(placed(sheet() + box(55, 30, 12, 237, '#bbb') + writing(), place));

    expect(keeps(corners, inPhoto({ x: 30, y: 148 }, place))).toBe(true);
  });
});

test('a page that runs out of the photo is not sheared', async () => {
  const [top, right, bottom] = sidesOf(await findIn(placed(LETTER, RUNNING_OFF)));

  expect(top.dy).toBeCloseTo(Math.sin((RUNNING_OFF.degrees * Math.PI) / 180));
  expect(cosineBetween(right, bottom)).toBeCloseTo(0);
});

test('a book’s facing page is dropped where the photo shows only a strip of it', async () => {
  const place = { ...ON_DESK, degrees: 2 };
  const facingPage = box(-210, 0, 210, 297, '#e8e8ec') + writing({ left: -185, right: -15 });
  const corners = await findIn(placed(facingPage + LETTER + box(-4, 0, 8, 297, '#999'), place));

  expect(keeps(corners, inPhoto({ x: 10, y: 148 }, place))).toBe(true);
  expect(keeps(corners, inPhoto({ x: -10, y: 148 }, place))).toBe(false);
});

test('a book’s shaded facing page is not taken for a printed band', async () => {
  const place = { ...ON_DESK, degrees: 4 };

  expect(await findIn(placed(box(-210, 0, 210, 297, '#888') + LETTER, place))).toEqual(cornersOfSheet(place));
});

describe('the whole image is kept', () => {
  test('for a close-up of a page', async () => {
    expect(await findIn(placed(LETTER, CLOSE_UP))).toBeNull();
  });

  test('for a crooked scan with a box printed on it', async () => {
    const frame = '<rect x="22" y="86" width="166" height="120" fill="none" stroke="#000"/>';

    expect(await findIn(placed(writing() + frame, { ...CLOSE_UP, scale: 4 }), '#fff')).toBeNull();
  });

  test('for a crooked scan of a page with a broad printed frame', async () => {
    const frame = box(8, 8, 194, 281, '#249') + box(16, 16, 178, 265, '#fff');

    expect(
      await findIn(placed(frame + writing(), { ...ON_DESK, degrees: 1.5, scale: 4 }), '#fff'),
    ).toBeNull();
  });

  test('for a screenshot that shows a page', async () => {
    expect(await findIn(placed(LETTER, { ...ON_DESK, degrees: 0 }), '#333')).toBeNull();
  });

  test('for a bare desk', async () => {
    expect(await findIn('')).toBeNull();
  });

  test('for a blank object in a corner of the photo', async () => {
    expect(await findIn(placed(sheet(), { x: 150, y: 200, degrees: 10, scale: 1 }), '#888')).toBeNull();
  });

  test('for a dark object on a white desk', async () => {
    expect(await findIn(placed(sheet('#222')), '#eee')).toBeNull();
  });

  test.each([
    [1, 1],
    [200, 6000],
  ])('for an image of %i × %i pixels', async (width, height) => {
    expect(await findIn(LETTER, '#777', { width, height })).toBeNull();
  });
});
