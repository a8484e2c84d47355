import type { IncidentSummary } from '../../log/summary.js';
import { defineColumns, toDateCell } from './cells.js';
import type { ReportTable } from './types.js';

interface CommandTerm {
  name: string;
  startedAt: string;
  entryId: string;
  entryText: string;
}

/** Lists each change of incident commander, in time order, except one that was undone. */
export function listCommandTerms(summary: IncidentSummary): CommandTerm[] {
  const terms: CommandTerm[] = [];
  for (const entry of summary.entries) {
    if (terms.length > 0 && entry.undoesEntryId === terms.at(-1)?.entryId) terms.pop();
    for (const change of entry.changes) {
      const name = change.recordType === 'incident' ? change.fields.icName : null;
      if (name && name !== terms.at(-1)?.name) {
        terms.push({ name, startedAt: entry.at, entryId: entry.id, entryText: entry.text });
      }
    }
  }
  return terms;
}

export function buildCommandTable(summary: IncidentSummary): ReportTable {
  const terms = listCommandTerms(summary);
  return {
    title: 'Command history',
    columns: defineColumns({ 'Incident commander': 22, From: 16, To: 16, 'Log entry': 46 }),
    rows: terms.map(({ name, startedAt, entryText }, index) => {
      const endedAt = terms[index + 1]?.startedAt ?? summary.incident.closedAt;
      return { cells: [name, toDateCell(startedAt), toDateCell(endedAt), entryText] };
    }),
    emptyText: 'Nobody took command.',
  };
}
