import { createHmac, timingSafeEqual } from 'node:crypto';

import type { UploadedLogEntry } from './schemas.js';

const SIGNATURE_LENGTH = 22;

/** A `JSON.stringify` replacer. PostgreSQL's jsonb does not preserve the order of keys. */
function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/**
 * After a database restore, devices upload stored entries again, including those of other members
 * and of the server. The signature lets the server accept these without trusting the uploader.
 */
export function signEntry(
  secretKey: string,
  departmentId: string,
  entry: UploadedLogEntry,
): string {
  const { id, incidentId, at, deviceTime, memberId, memberName, kind, text, changes } = entry;
  const content = [id, incidentId, at, deviceTime, memberId, memberName, kind, text, changes];
  return createHmac('sha256', secretKey)
    .update(`logEntry ${departmentId}`)
    .update(JSON.stringify([...content, entry.undoesEntryId, entry.isLate], sortKeys))
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

export function hasValidSignature(
  secretKey: string,
  departmentId: string,
  entry: UploadedLogEntry,
): boolean {
  const received = Buffer.from(entry.signature ?? '');
  if (received.length !== SIGNATURE_LENGTH) return false;
  return timingSafeEqual(received, Buffer.from(signEntry(secretKey, departmentId, entry)));
}
