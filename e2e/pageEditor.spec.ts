import { expect, test, type Locator, type Page } from '@playwright/test';

import { button, importPhotos, launchApp } from './helpers/app';
import { handoutPhotos } from './helpers/photos';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importPhotos(page, await handoutPhotos(1));
  await button(page, 'Edit page 1').click();
});

/** Presses the middle of the target, and moves through points that are given from there. */
async function drag(target: Locator, ...path: [x: number, y: number][]) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  for (const [right, down] of path)
    await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 6 });
  await mouse.up();
}

async function saveAndReopen(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Edit page 1').click();
}

/** In fractions of the page. */
async function placeOf(target: Locator) {
  await target.hover();
  const sheet = (await target.page().getByLabel('Page being edited').boundingBox())!;
  const { x, y, width } = (await target.boundingBox())!;
  return { x: (x - sheet.x) / sheet.width, y: (y - sheet.y) / sheet.height, w: width / sheet.width };
}

test('a crop dragged by its corner is still there when the page is reopened', async ({ page }) => {
  const cropWidth = async () => (await placeOf(button(page, 'Crop area'))).w;
  await button(page, 'Crop').click();
  await drag(button(page, 'Top left corner'), [80, 120]);
  await expect.poll(cropWidth).toBeLessThan(0.8);
  const draggedWidth = await cropWidth();

  await saveAndReopen(page);
  await button(page, 'Crop').click();

  await expect.poll(cropWidth).toBeCloseTo(draggedWidth);
});

test('a signature drawn on the pad is saved on the page', async ({ page }) => {
  await button(page, 'Signature').click();
  await drag(page.getByLabel('Signature pad'), [-60, -50], [-20, 30], [90, -20]);
  await button(page, 'Save signature').click();

  await saveAndReopen(page);

  await expect(button(page, 'Placed signature')).toBeVisible();
});

test('text stays where it was dragged', async ({ page }) => {
  const text = button(page, 'Text: Read this by Friday');
  const textX = async () => (await placeOf(text)).x;
  await button(page, 'Add text').click();
  await page.getByLabel('Text on the page').fill('Read this by Friday');
  await button(page, 'Done').click();
  const typedX = await textX();
  await drag(text, [70, 150]);
  await expect.poll(textX).toBeGreaterThan(typedX + 0.15);
  const draggedX = await textX();

  await saveAndReopen(page);

  await expect.poll(textX).toBeCloseTo(draggedX);
});
