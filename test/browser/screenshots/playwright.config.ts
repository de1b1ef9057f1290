import { defineConfig } from '@playwright/test';

import tests from '../playwright.config';

export default defineConfig(tests, {
  outputDir: '../../../test-results',
  globalSetup: '../support/exportPreview.ts',
  workers: 1,
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  testMatch: 'readme.ts',
});
