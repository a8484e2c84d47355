import { describe, expect, test } from 'vitest';

import { createPublicLookup, findUrlProblem, PrivateAddressError } from '../address-guard.js';

// These tests call pure functions and a stub resolver. They open no connection.

describe('findUrlProblem', () => {
  test.each([
    'https://eoc.example.org/requests',
    'https://93.184.216.34/',
    'https://[2606:2800:220:1::1]/',
  ])('allows %s', (url) => {
    expect(findUrlProblem(new URL(url), [])).toBeNull();
  });

  test.each([
    'http://eoc.example.org/',
    'https://user:password@eoc.example.org/',
    'https://localhost/',
    'https://eoc.localhost./',
    'https://127.0.0.1/',
    'https://2130706433/',
    'https://0x7f.1/',
    'https://0.0.0.0/',
    'https://10.1.2.3/',
    'https://100.64.0.1/',
    'https://169.254.10.20/',
    'https://172.31.255.255/',
    'https://192.168.0.1/',
    'https://[::1]/',
    'https://[::ffff:10.0.0.1]/',
    'https://[64:ff9b::a00:1]/',
    'https://[2002:a00:1::]/',
    'https://[fd00::1]/',
    'https://[fe80::1]/',
  ])('refuses %s', (url) => {
    expect(findUrlProblem(new URL(url), [])).toEqual(expect.any(String));
  });

  test('an allowed origin is exempt on its own port only', () => {
    const allowedOrigins = ['http://127.0.0.1:4010'];

    expect(findUrlProblem(new URL('http://127.0.0.1:4010/requests'), allowedOrigins)).toBeNull();
    expect(
      findUrlProblem(new URL('http://127.0.0.1:4011/requests'), allowedOrigins),
    ).not.toBeNull();
  });
});

describe('createPublicLookup', () => {
  function lookUp(addresses: string[]): Promise<unknown> {
    const lookup = createPublicLookup(() =>
      Promise.resolve(addresses.map((address) => ({ address, family: 4 }))),
    );
    return new Promise((resolve) =>
      lookup('eoc.example.org', {}, (error, address) => resolve(error ?? address)),
    );
  }

  test('passes on a public address', async () => {
    expect(await lookUp(['93.184.216.34'])).toBe('93.184.216.34');
  });

  test('refuses a name with any private address', async () => {
    expect(await lookUp(['93.184.216.34', '10.0.0.5'])).toBeInstanceOf(PrivateAddressError);
  });
});
