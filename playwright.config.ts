import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/helpers/chromium';

const PORT = 8099;
const runningPreviewUrl = process.env.PREVIEW_URL;

/** The journeys run against `npm run dev`, which is started here unless PREVIEW_URL names one. */
export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 1194, height: 834 },
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
  },
  webServer: runningPreviewUrl
    ? undefined
    : { command: `npm run dev -- --port ${PORT}`, port: PORT, timeout: 120_000 },
});
