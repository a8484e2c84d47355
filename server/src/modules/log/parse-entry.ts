import type { ApiError } from '../../http/errors.js';
import { describeIssues } from '../../http/validation.js';
import { isStorableText } from '../../lib/schemas.js';
import { logErrors } from './errors.js';
import { type UploadedLogEntry, uploadedLogEntrySchema } from './schemas.js';

/** Lists every string in a validated JSON value, at any depth. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.values(value).flatMap(listStrings);
}

/** Returns the valid entry, or the reason to reject it. */
export function parseEntry(input: unknown): UploadedLogEntry | ApiError {
  const result = uploadedLogEntrySchema.safeParse(input, { reportInput: true });
  if (!result.success) return logErrors.invalidEntry(describeIssues(result.error, 'entry'));
  if (!listStrings(result.data).every(isStorableText)) {
    return logErrors.invalidEntry('entry must not contain NUL or unpaired surrogates');
  }
  return result.data;
}
