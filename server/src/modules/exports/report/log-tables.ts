import { formatDuration } from '../../../lib/time-format.js';
import type { StoredLogEntry } from '../../log/schemas.js';
import type { IncidentSummary } from '../../log/summary.js';
import { defineColumns, joinParts, toLabelCell } from './cells.js';
import type { ReportRow, ReportTable } from './types.js';

const EMERGENCY_KINDS = new Set(['maydayDeclared', 'parMissing', 'evacuationOrdered']);

/** ICS 214 asks for notable activities, so these stay in the full log only. */
const ROUTINE_KINDS = new Set([
  'timerWarning',
  'checklistTriggered',
  'checklistUpdated',
  'distanceMeasured',
  'markerMoved',
  'unitPlaced',
  'undo',
]);

interface AnnotatedEntry {
  entry: StoredLogEntry;
  isUndone: boolean;
  author: string;
  status: string | null;
  tone: ReportRow['tone'];
}

/** A note's record has its entry's id; a photo or marker names the entry that created it. */
function collectDeletedEntryIds({ records }: IncidentSummary): Set<string> {
  const notes = [...(records.note?.values() ?? [])];
  const sceneItems = [...(records.photo?.values() ?? []), ...(records.marker?.values() ?? [])];
  return new Set([
    ...notes.filter((note) => note.deletedAt).map((note) => note.id),
    ...sceneItems.filter((item) => item.deletedAt).map((item) => item.createdByEntryId),
  ]);
}

function annotateEntries(summary: IncidentSummary): AnnotatedEntry[] {
  const deletedIds = collectDeletedEntryIds(summary);
  const undoneIds = new Set(summary.entries.map(({ undoesEntryId }) => undoesEntryId));
  return summary.entries.map((entry) => {
    const isUndone = undoneIds.has(entry.id);
    const withdrawal = isUndone ? 'Undone' : deletedIds.has(entry.id) && 'Deleted';
    const status = joinParts(
      [withdrawal, entry.isLate && 'Arrived after close', entry.isRecovered && 'Recovered'],
      ', ',
    );
    const emergencyTone = EMERGENCY_KINDS.has(entry.kind) ? 'danger' : undefined;
    const author = entry.memberName ?? 'Automatic';
    return { entry, isUndone, author, status, tone: withdrawal ? 'muted' : emergencyTone };
  });
}

function formatTextWithStatus({ entry, status }: AnnotatedEntry): string {
  return status ? `[${status}] ${entry.text}` : entry.text;
}

/** One row per entry, in time order, for spreadsheets. */
export function buildLogTable(summary: IncidentSummary, startedAt: Date): ReportTable {
  return {
    title: 'Log',
    columns: defineColumns({
      Time: 25,
      Elapsed: 9,
      Kind: 20,
      Entry: 70,
      Author: 20,
      Status: 12,
      'Entry ID': 37,
    }),
    rows: annotateEntries(summary).map(({ entry, author, status, tone }) => ({
      cells: [
        new Date(entry.at),
        formatDuration(startedAt, entry.at),
        toLabelCell(entry.kind),
        entry.text,
        author,
        status,
        entry.id,
      ],
      tone,
    })),
    emptyText: 'No entries.',
  };
}

/** The same entries in the columns that fit a page. */
export function buildPrintedLogTable(summary: IncidentSummary, startedAt: Date): ReportTable {
  return {
    title: 'Incident log',
    columns: defineColumns({ Time: 16, Elapsed: 10, Entry: 58, Author: 18 }),
    rows: annotateEntries(summary).map((annotated) => {
      const { entry, author, tone } = annotated;
      return {
        cells: [
          new Date(entry.at),
          formatDuration(startedAt, entry.at),
          formatTextWithStatus(annotated),
          author,
        ],
        tone,
      };
    }),
    emptyText: 'No entries.',
  };
}

export function buildActivityTable(summary: IncidentSummary): ReportTable {
  return {
    title: 'Activity log',
    columns: defineColumns({ 'Date/Time': 19, 'Notable Activities': 81 }),
    rows: annotateEntries(summary)
      .filter(({ entry, isUndone }) => !isUndone && !ROUTINE_KINDS.has(entry.kind))
      .map((annotated) => ({
        cells: [new Date(annotated.entry.at), formatTextWithStatus(annotated)],
        tone: annotated.tone,
      })),
    emptyText: 'No activities.',
  };
}
