import type {
  AppendLogEntriesData,
  AppendLogEntriesResponse,
  CreatedIncident,
  CreateIncidentData,
  GetIncidentLogData,
  GetIncidentLogResponse,
  Incident,
  IncidentList,
  ListIncidentsData,
} from '@/api/generated/types.gen';
import { zIncident } from '@/api/generated/zod.gen';
import type { IncidentState } from '@/domain/log/types';

import type { FakeDatabase } from '../database';
import { defineFakeRoute, FakeApiError, type FakeRoute } from '../route';

const PAGE_SIZE = 50;

function toIncident(database: FakeDatabase, { incident }: IncidentState): Incident {
  return zIncident.parse({ ...incident, departmentId: database.settings.department.id });
}

export function createIncidentRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<ListIncidentsData, IncidentList>({
      method: 'GET',
      url: '/incidents',
      handle({ database, query: { status, search = '', kind, cursor = '0' } }) {
        const incidents = database
          .listIncidents()
          .filter(({ incident }) => !incident.deletedAt)
          .map((state) => toIncident(database, state))
          .filter((row) => row.isSimulation === (kind === 'simulation'))
          .filter((row) => !status || row.status === status)
          .filter((row) =>
            `${row.type} ${row.address}`.toLowerCase().includes(search.toLowerCase()),
          )
          .sort((first, second) => second.startedAt.localeCompare(first.startedAt));
        const endIndex = Number(cursor) + PAGE_SIZE;
        return {
          incidents: incidents.slice(Number(cursor), endIndex),
          nextCursor: endIndex < incidents.length ? String(endIndex) : null,
        };
      },
    }),
    defineFakeRoute<CreateIncidentData, CreatedIncident>({
      method: 'POST',
      url: '/incidents',
      handle({ database, body }) {
        const error = database.getRejection(body.entry);
        if (error) throw new FakeApiError(400, error.code, error);
        const entry = database.appendEntry(body.entry);
        return { entry, incident: toIncident(database, database.getIncident(entry.incidentId)) };
      },
    }),
    defineFakeRoute<GetIncidentLogData, GetIncidentLogResponse>({
      method: 'GET',
      url: '/incidents/{incidentId}/log',
      handle({ database, path: { incidentId } }) {
        const { incident } = database.getIncident(incidentId);
        if (incident.deletedAt) throw new FakeApiError(404, 'incidentDeleted');
        return { entries: database.entries.filter((entry) => entry.incidentId === incidentId) };
      },
    }),
    defineFakeRoute<AppendLogEntriesData, AppendLogEntriesResponse>({
      method: 'POST',
      url: '/incidents/{incidentId}/log',
      handle({ database, path, body }) {
        const { incidentId } = database.getIncident(path.incidentId);
        const results = body.entries.map((entry): AppendLogEntriesResponse['results'][number] => {
          const error = database.getRejection(entry);
          if (error) return { id: entry.id, status: 'rejected', error };
          const storedEntry = database.appendEntry({ ...entry, incidentId });
          return { id: entry.id, status: 'accepted', entry: storedEntry };
        });
        return { results };
      },
    }),
  ];
}
