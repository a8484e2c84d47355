import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/__tests__/*.test.ts'],
    // Each test file opens its own database and pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    // Worker threads inherit this, which lets them load TypeScript outside the build.
    execArgv: ['--import', 'tsx'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
