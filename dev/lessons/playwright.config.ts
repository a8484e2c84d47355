import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const { use, expect, webServer } = baseConfig;

export default defineConfig({
  use,
  expect,
  webServer:
    webServer &&
    [webServer].flat().map((server) => ({ ...server, cwd: path.resolve(__dirname, '../..') })),
  testMatch: '*.lesson.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  workers: 1,
  reporter: 'list',
});
