/** Synchronous key-value storage that persists across restarts. */
export interface StorageAdapter {
  getString(key: string): string | undefined;
  /** @throws When the value was not stored, for example because the disk is full. */
  set(key: string, value: string): void;
  /** On a full disk this can leave the value in place, and reports no error. */
  remove(key: string): void;
  getAllKeys(): string[];
}
