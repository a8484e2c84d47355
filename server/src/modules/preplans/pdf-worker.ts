import { getDocumentProxy } from 'unpdf';
import { z } from 'zod';

/** unpdf's own type for a document does not resolve under NodeNext module resolution. */
const documentSchema = z.object({ numPages: z.int() });

/** The entry point of the PDF thread; Piscina calls the default export. */
export default async function readPageCount(bytes: Uint8Array): Promise<number> {
  // PDF.js prints its warnings as plain text, which would corrupt the JSON log.
  return documentSchema.parse(await getDocumentProxy(bytes, { verbosity: 0 })).numPages;
}
