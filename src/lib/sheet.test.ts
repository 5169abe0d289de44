import fc from 'fast-check';

import { paperOfRegion, PAPERS, printedSize, sheetFor } from './sheet';

const side = fc.integer({ min: 1, max: 13_000 });
const anyImage = fc.record({ width: side, height: side });

test('any image fits on its sheet, on either paper', () => {
  const fits = fc.property(anyImage, fc.constantFrom(...PAPERS), (image, paper) => {
    expect(printedSize(image).width).toBeLessThan(sheetFor(image, paper).width);
    expect(printedSize(image).height).toBeLessThan(sheetFor(image, paper).height);
  });
  fc.assert(fits, { seed: 1 });
});

test('an image is never stretched', () => {
  const keepsProportions = fc.property(anyImage, (image) => {
    const { width, height } = printedSize(image);
    expect(width / image.width).toBeCloseTo(height / image.height);
  });
  fc.assert(keepsProportions, { seed: 1 });
});

test('a wide image gets a landscape sheet', () => {
  expect(sheetFor({ width: 400, height: 300 }, 'a4')).toEqual({ width: 842, height: 595 });
});

test.each([
  ['US', 'letter'],
  ['MA', 'a4'],
  [null, 'a4'],
])('the paper of region %s is %s', (region, paper) => {
  expect(paperOfRegion(region)).toBe(paper);
});
