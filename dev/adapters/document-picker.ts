import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerAdapter } from '@/adapters/document-picker/types';

/** A browser's FormData needs the File itself, where a device takes its URI. */
export const browserDocumentPicker: DocumentPickerAdapter = {
  pickDocument: async () => {
    const result = await getDocumentAsync({ base64: false });
    const file = result.assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, formPart: file } : null;
  },
};
