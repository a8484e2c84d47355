export interface SharedFile {
  /** The name that the recipient sees, with its extension and no path separators. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The system share sheet. Dismissing the sheet resolves; only a failure rejects. */
export interface SharingAdapter {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
