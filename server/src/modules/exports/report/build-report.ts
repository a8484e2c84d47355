import { formatDuration, formatTimeZone } from '../../../lib/time-format.js';
import { type IncidentSummary, listRecords } from '../../log/summary.js';
import { joinParts, toLabelCell } from './cells.js';
import { buildCommandTable, listCommandTerms } from './command-table.js';
import { buildActivityTable } from './log-tables.js';
import { buildEvacuationTable, buildMaydayTable, buildParTable } from './safety-tables.js';
import {
  buildBenchmarkTable,
  buildResourceRequestTable,
  buildVictimTable,
} from './scene-tables.js';
import type {
  ActivityLog,
  IncidentReport,
  ReportField,
  ReportHeading,
  ReportPhoto,
  ReportTable,
} from './types.js';
import { listPersonnel } from './unit-history.js';
import {
  buildAssignmentTable,
  buildDivisionTable,
  buildResourceTable,
  buildUnitTable,
} from './unit-tables.js';

function formatCoordinates({
  lat,
  lon,
}: {
  lat?: number | null;
  lon?: number | null;
}): string | null {
  return typeof lat === 'number' && typeof lon === 'number'
    ? `${lat.toFixed(5)}, ${lon.toFixed(5)}`
    : null;
}

function buildDetails({ incident }: IncidentSummary, heading: ReportHeading): ReportField[] {
  return [
    { label: 'Started', value: heading.startedAt },
    { label: 'Closed', value: heading.closedAt ?? 'Still active' },
    { label: 'Time zone', value: formatTimeZone(heading.startedAt, heading.timeZone) },
    { label: 'Type', value: heading.incidentType },
    { label: 'Address', value: heading.address },
    { label: 'Coordinates', value: formatCoordinates(incident) },
    { label: 'Incident commander', value: incident.icName ?? null },
    { label: 'Last strategy', value: toLabelCell(incident.strategy) },
    { label: 'Source', value: toLabelCell(incident.source) },
    { label: 'Department', value: heading.departmentName },
    { label: 'Incident ID', value: heading.incidentId },
  ];
}

function buildTotals(summary: IncidentSummary, heading: ReportHeading): ReportField[] {
  return [
    {
      label: 'Duration',
      value: formatDuration(heading.startedAt, heading.closedAt ?? heading.generatedAt),
    },
    { label: 'Units', value: listRecords(summary, 'unitOnScene').length },
    { label: 'Personnel', value: listPersonnel(summary).length },
    { label: 'PARs', value: listRecords(summary, 'parCheck').length },
    {
      label: 'Maydays',
      value: listRecords(summary, 'mayday').filter(({ outcome }) => outcome !== 'duplicate').length,
    },
    { label: 'Victims', value: listRecords(summary, 'victim').length },
  ];
}

/** For a section whose absence says nothing. "No Mayday was declared" is worth printing. */
function omitIfEmpty(table: ReportTable): ReportTable[] {
  return table.rows.length > 0 ? [table] : [];
}

export function buildIncidentReport(
  summary: IncidentSummary,
  heading: ReportHeading,
): IncidentReport {
  return {
    heading,
    totals: buildTotals(summary, heading),
    details: buildDetails(summary, heading),
    sections: [
      buildCommandTable(summary),
      buildBenchmarkTable(summary, heading.startedAt),
      buildUnitTable(summary),
      ...omitIfEmpty(buildDivisionTable(summary)),
      buildAssignmentTable(summary),
      buildParTable(summary),
      buildMaydayTable(summary),
      ...omitIfEmpty(buildEvacuationTable(summary)),
      buildVictimTable(summary),
      ...omitIfEmpty(buildResourceRequestTable(summary)),
    ],
  };
}

export function buildReportPhotos(
  summary: IncidentSummary,
  imagesByPhotoId: ReadonlyMap<string, Uint8Array>,
): ReportPhoto[] {
  return listRecords(summary, 'photo').map((photo) => {
    const entry = summary.entries.find(({ id }) => id === photo.createdByEntryId);
    return {
      takenAt: new Date(photo.takenAt ?? entry?.at ?? 0),
      caption: joinParts([entry?.memberName, formatCoordinates(photo)], ' · ') ?? '',
      image: imagesByPhotoId.get(photo.id) ?? null,
    };
  });
}

export function buildActivityLog(summary: IncidentSummary, heading: ReportHeading): ActivityLog {
  return {
    heading,
    commanderNames: [...new Set(listCommandTerms(summary).map(({ name }) => name))],
    resources: buildResourceTable(summary, heading.departmentName),
    activities: buildActivityTable(summary),
  };
}
