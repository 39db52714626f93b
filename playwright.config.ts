import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/chromium';

const PORT = 4173;

/** Set E2E_BASE_URL to test a running `npm run dev` instead of the export in dist/web. */
const E2E_BASE_URL = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/e2e',
  reporter: [['list'], ['json', { outputFile: 'test-results/playwright.json' }]],
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: E2E_BASE_URL ?? `http://127.0.0.1:${PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
  },
  webServer: E2E_BASE_URL
    ? undefined
    : { command: `npx sirv dist/web --single --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
