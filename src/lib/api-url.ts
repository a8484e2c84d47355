import { z } from 'zod';

/**
 * Validates the server address and removes its trailing slashes.
 * @throws When `value` is not an HTTPS URL, or an HTTP URL where `isHttpAllowed`.
 */
export function parseApiUrl(
  value: string | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): string {
  const result = z.url({ protocol: isHttpAllowed ? /^https?$/ : /^https$/ }).safeParse(value);
  if (!result.success) {
    const expected = isHttpAllowed ? 'an http or https URL' : 'an https URL in a release build';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expected}, received ${JSON.stringify(value)}`);
  }
  return result.data.replace(/\/+$/, '');
}
