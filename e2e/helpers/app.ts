import type { Locator, Page } from '@playwright/test';
import fs from 'node:fs/promises';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

const BUNDLING_TIMEOUT_MS = 240_000;

/** Starts the app, or starts it again with what it has saved. */
export async function launchApp(page: Page) {
  // Without its socket to Metro, the page does not reload when somebody saves a file.
  await page.routeWebSocket(/./, () => {});
  await page.goto('/', { timeout: BUNDLING_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor({ timeout: BUNDLING_TIMEOUT_MS });
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses a button that opens a picker, and picks files there: given by their paths, or made by the test. */
async function pickFiles(opener: Locator, files: string[] | TestFile[]) {
  const [picker] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await picker.setFiles(files);
}

/** Presses a button that shares or saves a file, and receives that file. */
export async function receiveFile(sender: Locator): Promise<TestFile> {
  const [download] = await Promise.all([sender.page().waitForEvent('download'), sender.click()]);
  const buffer = await fs.readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** From the empty Library, or from an open New sheet. */
export function importPhotos(page: Page, photos: string[] | TestFile[]) {
  return pickFiles(button(page, /^Gallery/), photos);
}
