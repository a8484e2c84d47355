import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const { use, expect, webServer } = baseConfig;

export default defineConfig({
  use,
  expect,
  webServer,
  testMatch: '*.lesson.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  workers: 1,
  reporter: 'list',
});
