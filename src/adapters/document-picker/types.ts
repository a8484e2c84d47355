export interface PickedDocument {
  name: string;
  /** Null when the file provider does not report a size. */
  byteCount: number | null;
  /** The value to append to a `FormData`. */
  formPart: Blob;
}

export interface DocumentPickerAdapter {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
