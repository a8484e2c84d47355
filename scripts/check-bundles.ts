// Exports the iOS and Android bundles, and fails if either holds a module from outside the app.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server)\/|^\/?src\/.*\/__tests__\//;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${directory} holds no bundle`);
  const bundlePath = path.join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/register-app/.test(source))) {
    throw new Error(
      `${bundlePath}.map does not list src/register-app, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${platform} bundle holds development modules: ${forbiddenSources.join(', ')}`);
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB, none from dev/`);
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://bugle.example', ...process.env } },
);
PLATFORMS.forEach(checkBundle);
