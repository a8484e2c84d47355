export interface AppStateAdapter {
  /** Returns false while the app is in the background. */
  isForeground(): boolean;
  /**
   * Calls `listener` when the app enters the foreground or the background.
   * @returns A function that removes the listener.
   */
  subscribe(listener: (isForeground: boolean) => void): () => void;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
