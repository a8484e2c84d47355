import { getRecord, type IncidentSummary } from '../../log/summary.js';
import type { ReportColumn } from './types.js';

const ACRONYM_PATTERN = /\b(par|cad|eoc|rit)\b/g;

export function toTextCell(text: string | null | undefined): string | null {
  return text === '' ? null : (text ?? null);
}

export function toDateCell(time: string | null | undefined): Date | null {
  return time ? new Date(time) : null;
}

/** Turns an entry kind or an enum value into words: `parMissing` gives `PAR missing`. */
export function toLabelCell(identifier: string | null | undefined): string | null {
  if (!identifier) return null;
  const words = identifier
    .replace(/(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Joins the parts that have text, and gives an empty cell when none has. */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator: string,
): string | null {
  return toTextCell(parts.filter(Boolean).join(separator));
}

export function getCallSign(
  summary: IncidentSummary,
  unitOnSceneId: string | null | undefined,
): string | null {
  return getRecord(summary, 'unitOnScene', unitOnSceneId)?.callSign ?? null;
}

/** Takes each column's header and its width in characters, in column order. */
export function defineColumns(widthsByHeader: Record<string, number>): ReportColumn[] {
  return Object.entries(widthsByHeader).map(([header, width]) => ({ header, width }));
}
