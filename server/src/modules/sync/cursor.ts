import { z } from 'zod';

const CURSOR_PATTERN = /^(\d{1,15})\.([0-9a-f-]{36})?\.(\d{1,20})$/;

/** A device's position in its department's log. Opaque to clients. */
export interface Cursor {
  sequence: number;
  /** The entry at `sequence`; empty at 0. After a restore, another entry or none is there. */
  entryId: string;
  /** The sum of the resource versions, which changes whenever one of them does. */
  resourceVersionSum: string;
}

export function createCursor(
  lastEntry: { sequence: number; id: string } | null,
  resourceVersions: Record<string, number>,
): Cursor {
  const sum = Object.values(resourceVersions).reduce((total, version) => total + version, 0);
  return {
    sequence: lastEntry?.sequence ?? 0,
    entryId: lastEntry?.id ?? '',
    resourceVersionSum: String(sum),
  };
}

export function formatCursor({ sequence, entryId, resourceVersionSum }: Cursor): string {
  return `${sequence}.${entryId}.${resourceVersionSum}`;
}

export const cursorSchema = z
  .string()
  .regex(CURSOR_PATTERN, 'must be a cursor from an earlier sync response')
  .transform((text): Cursor => {
    const [sequence, entryId = '', resourceVersionSum = ''] = text.split('.');
    return { sequence: Number(sequence), entryId, resourceVersionSum };
  });
