import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';
import { WAIT_TIMEOUT_MS } from './tests/support/wait-until';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/export-preview.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Each test starts its own server.
  fullyParallel: true,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: WAIT_TIMEOUT_MS },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: WAIT_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
