import { createFileError } from './errors.js';

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function readFileText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (text === null || text.includes('\0')) {
    throw createFileError(
      'fileNotUtf8',
      'file is not UTF-8 text: it is UTF-16, a Windows code page, or a binary format such as ' +
        'XLSX, ZIP or PDF; save it as "CSV UTF-8" or GeoJSON',
    );
  }
  if (text.trim() === '') throw createFileError('fileEmpty', 'file is empty');
  return text;
}

/** Collapses whitespace and drops what PostgreSQL text cannot hold: NUL and lone surrogates. */
export function cleanText(text: string, maxLength: number): string {
  return text
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .normalize();
}
