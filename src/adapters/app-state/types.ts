export interface AppStateAdapter {
  /** Returns false while the app is in the background. */
  isForeground(): boolean;
  /**
   * Calls `listener` when the app enters the foreground or the background.
   * @returns A function that removes the listener.
   */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
