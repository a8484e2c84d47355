export interface NetworkAdapter {
  /**
   * Calls `listener` when the device gains, loses or switches its network interface.
   * A connected interface does not imply a reachable server.
   * @returns A function that removes the listener.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
