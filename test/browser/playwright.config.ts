import { defineConfig } from '@playwright/test';

import { leanLaunchOptions } from './support/chromium';

// The server's days and weeks are Rome's. In another zone, "today" differs for hours each day.
process.env.TZ = 'Europe/Rome';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: './support/exportPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: leanLaunchOptions,
    // Each frame of a gliding map is costly where WebGL is drawn in software.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  testMatch: '*.spec.ts',
});
