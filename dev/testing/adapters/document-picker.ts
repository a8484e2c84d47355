import type { DocumentPickerAdapter, PickedDocument } from '@/adapters/document-picker/types';

export interface TestDocumentPicker extends DocumentPickerAdapter {
  /** Sets the file that the user picks from now on. Until then, the user cancels. */
  selectFile: (name: string, byteCount?: number) => void;
}

export function createTestDocumentPicker(): TestDocumentPicker {
  let selectedDocument: PickedDocument | null = null;
  return {
    pickDocument: () => Promise.resolve(selectedDocument),
    selectFile: (name, byteCount = 1024) => {
      selectedDocument = { name, byteCount, formPart: new Blob([name]) };
    },
  };
}
