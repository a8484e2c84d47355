import type { IncidentRow } from '../../db/schema/incidents.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileResponse } from '../../http/route.js';
import { formatInZone } from '../../lib/time-format.js';
import type { Session } from '../auth/sessions.js';
import { getIncidentRow } from '../incidents/access.js';
import { listEntries } from '../log/queries.js';
import { loadPhotoImages } from '../photos/service.js';
import { renderInWorker } from './render-pool.js';
import { SIMULATION_MARK } from './renderers/simulation-mark.js';
import type { ReportHeading } from './report/types.js';
import { type ExportFormat, FILE_TYPES } from './schemas.js';

const MAX_SLUG_LENGTH = 48;

function buildHeading(
  incident: IncidentRow,
  { department, member }: Session,
  now: Date,
): ReportHeading {
  return {
    departmentName: department.name,
    timeZone: department.timezone,
    incidentId: incident.id,
    incidentType: incident.type,
    address: incident.address || 'No address recorded',
    startedAt: incident.startedAt,
    closedAt: incident.closedAt,
    isSimulation: incident.isSimulation,
    generatedAt: now,
    preparer: { name: member.name, position: member.rank },
  };
}

/** ASCII only, so that it is valid in a header and on every file system. */
function buildFileName(incident: IncidentRow, timeZone: string, format: ExportFormat): string {
  const slug = (incident.address || incident.type)
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  const date = formatInZone(incident.startedAt, timeZone, 'yyyy-MM-dd');
  const prefix = incident.isSimulation ? [SIMULATION_MARK] : [];
  return [...prefix, date, ...(slug ?? []), FILE_TYPES[format].suffix].join('-');
}

export async function exportIncident(
  { database, clock }: Dependencies,
  session: Session,
  incidentId: string,
  format: ExportFormat,
): Promise<FileResponse> {
  const incident = await getIncidentRow(database, session, incidentId);
  const content = await renderInWorker({
    format,
    heading: buildHeading(incident, session, clock.now()),
    entries: await listEntries(database, incident),
    imagesByPhotoId: format === 'pdf' ? await loadPhotoImages(database, incident) : new Map(),
  });
  return {
    content,
    contentType: FILE_TYPES[format].contentType,
    fileName: buildFileName(incident, session.department.timezone, format),
  };
}
