export interface IdsAdapter {
  /** Returns a random version 4 UUID. */
  createId(): string;
}
