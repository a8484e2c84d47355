import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Hashes a high-entropy secret for storage and lookup. Passwords use argon2 instead. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
