import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/node/printer';
import ports from './dev/ports';

const previewUrl = `http://localhost:${ports.metro}`;

export default defineConfig({
  testDir: 'e2e',
  // The first test also waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    url: `${previewUrl}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
