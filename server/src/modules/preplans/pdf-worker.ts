import { PDFDocument } from 'pdf-lib';

// pdf-lib prints a plain-text warning for each damaged object, which would corrupt the JSON log.
console.warn = (): void => undefined;

/** The entry point of the PDF thread; Piscina calls the default export. */
export default async function readPageCount(bytes: Uint8Array): Promise<number> {
  // Many drawings are encrypted only to restrict editing, and open without a password.
  const document = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  return document.getPageCount();
}
