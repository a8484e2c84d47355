import { formatDuration } from '../../../lib/time-format.js';
import { type IncidentSummary, listRecords, type SummaryRecord } from '../../log/summary.js';
import { defineColumns, joinParts, toDateCell, toLabelCell, toTextCell } from './cells.js';
import type { ReportRow, ReportTable } from './types.js';

function describeMissingAlert(alert: SummaryRecord<'missingAlert'>): string {
  const names = alert.missingNames?.length ? ` (${alert.missingNames.join(', ')})` : '';
  const outcome = alert.resolvedAt
    ? `${toLabelCell(alert.resolution)?.toLowerCase() ?? 'resolved'} after ${formatDuration(alert.openedAt ?? alert.resolvedAt, alert.resolvedAt)}`
    : 'not resolved';
  return `${alert.crewName ?? 'A crew'} missing${names}, ${outcome}`;
}

function buildParRow(summary: IncidentSummary, check: SummaryRecord<'parCheck'>): ReportRow {
  const results = listRecords(summary, 'parResult').filter(
    ({ parCheckId }) => parCheckId === check.id,
  );
  const alerts = listRecords(summary, 'missingAlert').filter(
    ({ parCheckId }) => parCheckId === check.id,
  );
  const answers = results.filter(({ state }) => state === 'accounted' || state === 'missing');
  const silentNames = results
    .filter((result) => !answers.includes(result))
    .map(({ crewName }) => crewName);
  const lastAnswerAt = answers
    .map(({ at }) => at ?? '')
    .sort()
    .at(-1);
  const findings = [
    ...alerts.map(describeMissingAlert),
    silentNames.length > 0 && `No answer recorded: ${silentNames.join(', ')}`,
  ];
  return {
    cells: [
      toDateCell(check.startedAt),
      toLabelCell(check.reason),
      `${answers.length} of ${results.length}`,
      toDateCell(lastAnswerAt),
      joinParts(findings, '\n') ?? 'All accounted for',
    ],
    tone: alerts.some(({ resolution }) => resolution !== 'markedInError') ? 'danger' : undefined,
  };
}

export function buildParTable(summary: IncidentSummary): ReportTable {
  return {
    title: 'PARs',
    columns: defineColumns({
      Started: 16,
      Reason: 12,
      Answered: 11,
      'Last answer': 16,
      Result: 45,
    }),
    rows: listRecords(summary, 'parCheck').map((check) => buildParRow(summary, check)),
    emptyText: 'No PAR was run.',
  };
}

function describeMayday({
  who,
  what,
  where,
  lastLocation,
  taskName,
  air,
}: SummaryRecord<'mayday'>): string | null {
  const details = {
    Who: who?.join(', '),
    What: what,
    Where: where,
    'Last assignment': joinParts([taskName, lastLocation], ', '),
    Air: toLabelCell(air),
  };
  return joinParts(
    Object.entries(details).map(([label, value]) => value && `${label}: ${value}`),
    '\n',
  );
}

export function buildMaydayTable(summary: IncidentSummary): ReportTable {
  return {
    title: 'Maydays',
    columns: defineColumns({ Declared: 16, Crew: 14, Details: 40, Resolved: 16, Outcome: 14 }),
    rows: listRecords(summary, 'mayday').map((mayday) => ({
      cells: [
        toDateCell(mayday.declaredAt),
        toTextCell(mayday.crewName) ?? 'Not identified',
        describeMayday(mayday),
        toDateCell(mayday.resolvedAt),
        toLabelCell(mayday.outcome) ?? 'Not resolved',
      ],
      tone:
        mayday.outcome === 'falseAlarm' || mayday.outcome === 'duplicate' ? undefined : 'danger',
    })),
    emptyText: 'No Mayday was declared.',
  };
}

export function buildEvacuationTable(summary: IncidentSummary): ReportTable {
  const crews = listRecords(summary, 'evacuationCrew');
  return {
    title: 'Evacuations',
    columns: defineColumns({ Ordered: 16, Crew: 24, 'Last location': 28, Out: 16, Canceled: 16 }),
    rows: listRecords(summary, 'evacuation').flatMap(({ id, orderedAt, cancelledAt }) => {
      const crewCells = crews
        .filter(({ evacuationId }) => evacuationId === id)
        .map((crew) => [
          crew.crewName ?? null,
          toTextCell(crew.lastLocation),
          toDateCell(crew.outAt),
        ]);
      return (crewCells.length > 0 ? crewCells : [['Nobody was inside', null, null]]).map(
        (cells) => ({
          cells: [toDateCell(orderedAt), ...cells, toDateCell(cancelledAt)],
        }),
      );
    }),
    emptyText: 'No evacuation was ordered.',
  };
}
