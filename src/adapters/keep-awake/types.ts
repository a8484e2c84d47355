export interface KeepAwakeAdapter {
  /** Keeps the screen on until every activated `tag` has been deactivated. */
  activate: (tag: string) => Promise<void>;
  deactivate: (tag: string) => Promise<void>;
}
