import { createHmac, timingSafeEqual } from 'node:crypto';

import { lessonErrors } from './errors.js';
import type { MediaGrant } from './schemas.js';

const DAY_MS = 86_400_000;

function signGrant(secretKey: string, videoId: string, expires: number): string {
  return createHmac('sha256', secretKey).update(`lesson:${videoId}:${expires}`).digest('base64url');
}

/**
 * A video element sends no Authorization header, so a lesson's URLs carry this grant instead.
 * It lasts one to two days and is the same all day, which lets devices cache thumbnails.
 */
export function createMediaGrant(secretKey: string, videoId: string, now: Date): MediaGrant {
  const expires = (Math.floor(now.getTime() / DAY_MS) + 2) * DAY_MS;
  return { expires, signature: signGrant(secretKey, videoId, expires) };
}

export function formatGrantQuery({ expires, signature }: MediaGrant): string {
  return new URLSearchParams({ expires: String(expires), signature }).toString();
}

export function assertMediaGrant(
  secretKey: string,
  videoId: string,
  grant: MediaGrant,
  now: Date,
): void {
  const expected = Buffer.from(signGrant(secretKey, videoId, grant.expires));
  const received = Buffer.from(grant.signature);
  const isSigned = received.length === expected.length && timingSafeEqual(received, expected);
  if (!isSigned || grant.expires <= now.getTime()) throw lessonErrors.invalidMediaGrant();
}
