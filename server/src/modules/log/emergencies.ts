import { type IncidentSummary, listRecords, type SummaryRecord } from './summary.js';

/** Lists the unresolved Maydays and Missing alerts. */
export function listOpenEmergencies(
  summary: IncidentSummary,
): (SummaryRecord<'mayday'> | SummaryRecord<'missingAlert'>)[] {
  return [...listRecords(summary, 'mayday'), ...listRecords(summary, 'missingAlert')].filter(
    ({ resolvedAt }) => !resolvedAt,
  );
}
