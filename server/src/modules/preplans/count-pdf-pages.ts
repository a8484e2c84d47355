import { extname } from 'node:path';

import { Piscina } from 'piscina';

import { createFileError } from './errors.js';

const PARSE_TIMEOUT_MS = 15_000;
/** Viewers accept a header that starts anywhere within this many bytes. */
const HEADER_SEARCH_BYTES = 1024;

/** PDF.js scans a damaged file to repair it, which on the main thread would stall every sync. */
const pdfPool = new Piscina<Uint8Array, number>({
  filename: new URL(`./pdf-worker${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
});

/** A PDF has a header, and a trailer that names its /Root. Neither is compressed or encrypted. */
function hasPdfMarkers(content: Buffer): boolean {
  return content.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-') && content.includes('/Root');
}

function parsePageCount(content: Buffer): Promise<number> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  return pdfPool.run(content, { signal }).catch(() => 0);
}

/** Throws unless `content` is a PDF that has a page and opens without a password. */
export async function countPdfPages(content: Buffer): Promise<number> {
  const pageCount = hasPdfMarkers(content) ? await parsePageCount(content) : 0;
  if (pageCount === 0) {
    throw createFileError('fileNotPdf', 'file is not a PDF, or it is incomplete or locked');
  }
  return pageCount;
}
