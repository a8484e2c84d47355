import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

import { hashToken } from '../../lib/tokens.js';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** Independent of SECRET_KEY, so that dispatches keep arriving if that is replaced. */
export function hashKey(departmentId: string, key: string): string {
  return hashToken(`${departmentId} ${key}`);
}

export function isKeyValid(keyHash: string, departmentId: string, key: string): boolean {
  return timingSafeEqual(Buffer.from(keyHash), Buffer.from(hashKey(departmentId, key)));
}

function deriveCipherKey(secretKey: string, departmentId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, departmentId, 'integrationKey', 32));
}

export function encryptKey(secretKey: string, departmentId: string, key: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveCipherKey(secretKey, departmentId), iv);
  const ciphertext = Buffer.concat([cipher.update(key, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

/** Returns null when `encryptedKey` was made with another `secretKey`. */
export function decryptKey(
  secretKey: string,
  departmentId: string,
  encryptedKey: string,
): string | null {
  const bytes = Buffer.from(encryptedKey, 'base64url');
  const ciphertextOffset = IV_BYTES + AUTH_TAG_BYTES;
  try {
    const cipherKey = deriveCipherKey(secretKey, departmentId);
    const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(IV_BYTES, ciphertextOffset));
    return Buffer.concat([
      decipher.update(bytes.subarray(ciphertextOffset)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
