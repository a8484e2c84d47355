import { PDFDocument } from 'pdf-lib';

import { createFileError } from './errors.js';

/** Throws unless `bytes` parse as a PDF with at least one page. */
export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  // Many drawings are encrypted only to restrict editing, and open without a password.
  const pageCount = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false })
    .then((document) => document.getPageCount())
    .catch(() => 0);
  if (pageCount === 0) {
    throw createFileError('fileNotPdf', 'file is not a PDF, or it is incomplete or locked');
  }
  return pageCount;
}
