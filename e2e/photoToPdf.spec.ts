import { expect, test } from '@playwright/test';

import { readPdf } from '../dev/node/pdfium';
import { button, importPhotos, launchApp, receiveFile } from './helpers/app';
import { handoutPhotos } from './helpers/photos';

test('photos of a handout become text, a summary and a PDF, which outlast a restart', async ({ page }) => {
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const readSentence = page.getByText(/The sun warms oceans and lakes/).first();
  const keyPoints = page.getByText('Key points', { exact: true });

  await test.step('two photos become a document', async () => {
    await launchApp(page);
    await importPhotos(page, await handoutPhotos(2));
    await expect(button(page, 'Page 2')).toBeVisible();
  });

  await test.step('the server reads their text', async () => {
    await button(page, 'Extract text').click();
    await openTab('Text');
    await expect(readSentence).toBeVisible();
    await expect(page.getByText(/Green plants make their own food/)).toBeAttached();
  });

  await test.step('the text is summarised', async () => {
    await openTab('Summary');
    await button(page, 'Generate').click();
    await expect(keyPoints).toBeVisible();
  });

  await test.step('the shared PDF has both pages, and can be searched', async () => {
    await button(page, 'Export').click();
    await button(page, 'Create PDF').click();
    const pages = await readPdf((await receiveFile(button(page, 'Share'))).buffer);
    expect(pages.map(({ text }) => text)).toEqual([
      expect.stringContaining('The water cycle'),
      expect.stringContaining('Photosynthesis'),
    ]);
  });

  await test.step('everything is there after a restart', async () => {
    await launchApp(page);
    await button(page, /^Photos/).click();
    await expect(button(page, 'Page 2')).toBeVisible();
    await openTab('Text');
    await expect(readSentence).toBeVisible();
    await openTab('Summary');
    await expect(keyPoints).toBeVisible();
  });
});
