import { defineConfig } from '@playwright/test';

import tests from '../playwright.config';
import { launchOptions } from '../support/chromium';

export default defineConfig(tests, {
  outputDir: '../../../test-results',
  globalSetup: '../support/exportPreview.ts',
  workers: 1,
  timeout: 300_000,
  use: { launchOptions, deviceScaleFactor: 2 },
  testMatch: 'readme.ts',
});
