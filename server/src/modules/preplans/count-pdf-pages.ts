import { extname } from 'node:path';

import { Piscina } from 'piscina';

import { createFileError } from './errors.js';

const PARSE_TIMEOUT_MS = 30_000;

/** pdf-lib scans a damaged file byte by byte, which on the main thread would stall every sync. */
const pdfPool = new Piscina<Uint8Array, number>({
  filename: new URL(`./pdf-worker${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
});

/** Throws unless `bytes` parse as a PDF with at least one page. */
export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  const pageCount = await pdfPool.run(bytes, { signal }).catch(() => 0);
  if (pageCount === 0) {
    throw createFileError('fileNotPdf', 'file is not a PDF, or it is incomplete or locked');
  }
  return pageCount;
}
