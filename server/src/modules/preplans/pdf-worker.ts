import { getDocumentProxy } from 'unpdf';

/** The entry point of the PDF thread; Piscina calls the default export. */
export default async function readPageCount(bytes: Uint8Array): Promise<number> {
  // PDF.js prints its warnings as plain text, which would corrupt the JSON log.
  const document = await getDocumentProxy(bytes, { verbosity: 0 });
  const pageCount = document.numPages;
  await document.destroy();
  return pageCount;
}
