import type { StoredLogEntry } from '../log/schemas.js';
import { buildIncidentSummary } from '../log/summary.js';
import { renderCsv } from './renderers/csv.js';
import { renderIcs214Pdf } from './renderers/pdf/ics-214.js';
import { renderIncidentReportPdf } from './renderers/pdf/incident-report.js';
import { renderXlsx } from './renderers/xlsx.js';
import { buildActivityLog, buildIncidentReport, buildReportPhotos } from './report/build-report.js';
import { buildLogTable, buildPrintedLogTable } from './report/log-tables.js';
import type { ReportHeading } from './report/types.js';
import type { ExportFormat } from './schemas.js';

export interface RenderTask {
  format: ExportFormat;
  heading: ReportHeading;
  entries: StoredLogEntry[];
  imagesByPhotoId: ReadonlyMap<string, Uint8Array>;
}

/** The entry point of the render pool's threads; Piscina calls the default export. */
export default async function renderExport({
  format,
  heading,
  entries,
  imagesByPhotoId,
}: RenderTask): Promise<Uint8Array> {
  const summary = buildIncidentSummary(heading.incidentId, entries);
  switch (format) {
    case 'csv':
      return renderCsv(heading, buildLogTable(summary, heading.startedAt));
    case 'xlsx':
      return renderXlsx(
        buildIncidentReport(summary, heading),
        buildLogTable(summary, heading.startedAt),
      );
    case 'ics214':
      return renderIcs214Pdf(buildActivityLog(summary, heading));
    case 'pdf':
      return renderIncidentReportPdf(
        buildIncidentReport(summary, heading),
        buildReportPhotos(summary, imagesByPhotoId),
        buildPrintedLogTable(summary, heading.startedAt),
      );
  }
}
