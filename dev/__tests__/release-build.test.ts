import { execFileSync } from 'node:child_process';

function loadReleaseMetroConfig(apiUrl: string | undefined): void {
  execFileSync(process.execPath, ['metro.config.js'], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'pipe',
  });
}

it.each([undefined, 'http://bugle.test'])('fails a release build for the address %p', (apiUrl) => {
  expect(() => loadReleaseMetroConfig(apiUrl)).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL in a release build',
  );
});
