import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/stack/chromium';
import { OFFLINE_EXPO_ENVIRONMENT } from './dev/stack/expo-environment';

const BUILT_PREVIEW_PORT = 8084;

// PREVIEW_URL points the tests at a preview that is already running, which skips the build.
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl || `http://127.0.0.1:${BUILT_PREVIEW_PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { baseURL, actionTimeout: 15_000, launchOptions: getChromiumLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run preview:build && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${BUILT_PREVIEW_PORT}`,
        cwd: __dirname,
        env: OFFLINE_EXPO_ENVIRONMENT,
        url: baseURL,
        timeout: 600_000,
      },
});
