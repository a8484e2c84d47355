import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const FULL_BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the installed Chromium: `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getChromiumLaunchOptions({ needsPdfViewer = false } = {}): LaunchOptions {
  // The headless shell is faster, but has no PDF viewer.
  const names = needsPdfViewer
    ? FULL_BROWSER_NAMES
    : ['chromium-headless-shell', ...FULL_BROWSER_NAMES];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`none of ${names.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  // The map stand-in needs WebGL, which a machine without a GPU renders in software.
  return {
    executablePath,
    args: ['--disable-quic', '--disable-gpu-compositing', '--enable-unsafe-swiftshader'],
  };
}
