import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Launches the installed Chromium: `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  // The map stand-in needs WebGL, which a machine without a GPU renders in software.
  return {
    executablePath,
    args: ['--disable-quic', '--disable-gpu-compositing', '--enable-unsafe-swiftshader'],
  };
}
