import { expect, test, type Locator, type Page } from '@playwright/test';

import { button, importPhotos, launchApp } from './helpers/app';
import { handoutPhotos } from './helpers/photos';

/** The addresses of the grid's pictures, in page order. */
function pictures(page: Page) {
  return Promise.all(
    [1, 2, 3].map((number) => button(page, `Page ${number}`).locator('img').getAttribute('src')),
  );
}

async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importPhotos(page, await handoutPhotos(3));
});

test('check 3: page 3, dragged to the first position, is still there after a restart', async ({ page }) => {
  const [first, second, third] = await pictures(page);

  await button(page, 'Page 3').hover();
  await page.mouse.down();
  // A page cannot be opened once it has been held long enough to lift.
  await expect(button(page, 'Page 3')).toBeDisabled();
  await page.mouse.move(...(await centreOf(button(page, 'Page 1'))), { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => pictures(page)).toEqual([third, first, second]);

  await launchApp(page);
  await button(page, /^Photos/).click();
  await expect.poll(() => pictures(page)).toEqual([third, first, second]);
});

test('a swipe turns the page in the preview', async ({ page }) => {
  await button(page, 'Page 1').click();
  // Hovering waits until the preview is laid out and still.
  await button(page, 'Edit page').hover();

  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Page 2 of 3' })).toBeVisible();
});
