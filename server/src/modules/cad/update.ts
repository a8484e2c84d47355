import type { Change } from '../log/changes.js';

/** Part of the one entry that a dispatch message becomes. */
export interface DispatchUpdate {
  changes: Change[];
  /** Phrases for the entry's text. */
  descriptions: string[];
}

export function combineUpdates(updates: DispatchUpdate[]): DispatchUpdate {
  return {
    changes: updates.flatMap(({ changes }) => changes),
    descriptions: updates.flatMap(({ descriptions }) => descriptions),
  };
}
