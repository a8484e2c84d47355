/** The app's private files, which persist across restarts. `name` has no path separators. */
export interface FilesAdapter {
  /** Creates or replaces the file. Rejects when it could not be stored. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  read(name: string): Promise<Uint8Array | null>;
  /** Resolves to a URI for an image or PDF view, or to null when the file does not exist. */
  getUri(name: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}
