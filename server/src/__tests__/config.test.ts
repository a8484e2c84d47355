import { expect, test } from 'vitest';

import { loadConfig } from '../config.js';

const REQUIRED = { DATABASE_URL: 'postgres://localhost/bugle', SECRET_KEY: 'k'.repeat(32) };

test('needs only DATABASE_URL and SECRET_KEY, and allows no other origin by default', () => {
  expect(loadConfig(REQUIRED)).toMatchObject({
    port: 3000,
    corsOrigins: [],
    eocAllowedOrigins: [],
    mapboxAccessToken: null,
  });
});

test('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL is required; SECRET_KEY is required');
});

test('refuses a short SECRET_KEY without printing it', () => {
  expect(() => loadConfig({ ...REQUIRED, SECRET_KEY: 'short-secret' })).toThrow(
    /^Invalid environment: SECRET_KEY must be 32 characters or more$/,
  );
});

test('treats an empty variable as unset', () => {
  expect(loadConfig({ ...REQUIRED, MAPBOX_ACCESS_TOKEN: '' }).mapboxAccessToken).toBeNull();
});

test('refuses a secret Mapbox token, because devices receive it', () => {
  expect(() => loadConfig({ ...REQUIRED, MAPBOX_ACCESS_TOKEN: 'sk.abc' })).toThrow('public token');
});

test('reduces a list of URLs to their origins', () => {
  const config = loadConfig({
    ...REQUIRED,
    CORS_ORIGINS: 'http://localhost:8082/, https://a.example/x',
  });

  expect(config.corsOrigins).toEqual(['http://localhost:8082', 'https://a.example']);
});

test('refuses a wildcard origin', () => {
  expect(() => loadConfig({ ...REQUIRED, CORS_ORIGINS: '*' })).toThrow('CORS_ORIGINS');
});
