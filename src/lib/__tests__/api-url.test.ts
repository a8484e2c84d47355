import { parseApiUrl } from '../api-url';

describe('parseApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://bugle.test/api/', { isHttpAllowed: false })).toBe(
      'https://bugle.test/api',
    );
  });

  it('accepts a plain HTTP address in development', () => {
    expect(parseApiUrl('http://192.0.2.7:4000', { isHttpAllowed: true })).toBe(
      'http://192.0.2.7:4000',
    );
  });

  it('refuses plain HTTP in a release build', () => {
    expect(() => parseApiUrl('http://bugle.test', { isHttpAllowed: false })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL in a release build, received "http://bugle.test"',
    );
  });

  it.each([undefined, '', 'bugle.test', 'ftp://bugle.test'])('refuses %p', (value) => {
    expect(() => parseApiUrl(value, { isHttpAllowed: true })).toThrow('EXPO_PUBLIC_API_URL');
  });
});
