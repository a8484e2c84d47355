import { v4 } from 'uuid';

import type {
  GetSharedDashboardData,
  ListSharedIncidentsData,
  ListSharedIncidentsResponse,
  SharedDashboard,
  ShareLink,
  StartSharingData,
  StopSharingData,
} from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { countVictims } from '@/domain/victims/victims';

import type { FakeDatabase } from '../database';
import { defineFakeRoute, FakeApiError, type FakeRoute } from '../route';

/** The token is the incident's id, so that a test can open a link without creating it first. */
export function buildShareLink(incidentId: string): ShareLink {
  return { token: incidentId, url: `https://bugle.test/shared/${incidentId}/report` };
}

export function setShared(database: FakeDatabase, incidentId: string, isShared: boolean): void {
  const at = new Date().toISOString();
  database.appendEntry({
    id: v4(),
    incidentId: database.getIncident(incidentId).incidentId,
    at,
    deviceTime: at,
    memberId: null,
    kind: isShared ? 'sharingStarted' : 'sharingStopped',
    text: isShared ? 'Dashboard sharing started' : 'Dashboard sharing stopped',
    changes: [updateRecord('incident', incidentId, { isShared })],
  });
}

function listSharedStates(database: FakeDatabase): IncidentState[] {
  return database.listIncidents().filter(({ incident }) => incident.isShared);
}

function buildDashboard({ settings }: FakeDatabase, state: IncidentState): SharedDashboard {
  const victims = listRecords(state, 'victim');
  return {
    incidentId: state.incidentId,
    departmentName: settings.department.name,
    timezone: settings.department.timezone,
    records: state.entries.flatMap(({ changes }) => changes),
    victimCounts: {
      total: victims.length,
      immediate: countVictims(state, 'immediate'),
      delayed: countVictims(state, 'delayed'),
      minor: countVictims(state, 'minor'),
      deceased: countVictims(state, 'deceased'),
      transported: victims.filter(({ status }) => status === 'transported').length,
    },
    changedAt: state.entries.at(-1)?.at ?? state.incident.startedAt,
    generatedAt: new Date().toISOString(),
  };
}

export function createSharingRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<StartSharingData, ShareLink>({
      method: 'POST',
      url: '/incidents/{incidentId}/share',
      handle({ database, path: { incidentId } }) {
        setShared(database, incidentId, true);
        return buildShareLink(incidentId);
      },
    }),
    defineFakeRoute<StopSharingData, void>({
      method: 'DELETE',
      url: '/incidents/{incidentId}/share',
      handle: ({ database, path }) => setShared(database, path.incidentId, false),
    }),
    defineFakeRoute<ListSharedIncidentsData, ListSharedIncidentsResponse>({
      method: 'GET',
      url: '/shared',
      handle: ({ database }) => ({
        incidents: listSharedStates(database).map(({ incidentId, incident }) => {
          const { type, address, startedAt, closedAt, icName } = incident;
          return {
            ...buildShareLink(incidentId),
            incidentId,
            type,
            address,
            startedAt,
            closedAt,
            icName,
          };
        }),
      }),
    }),
    defineFakeRoute<GetSharedDashboardData, SharedDashboard>({
      method: 'GET',
      url: '/shared/{token}',
      isPublic: true,
      handle({ database, path }) {
        const state = listSharedStates(database).find(
          ({ incidentId }) => incidentId === path.token,
        );
        if (!state) throw new FakeApiError(404, 'linkNotFound');
        return buildDashboard(database, state);
      },
    }),
  ];
}
