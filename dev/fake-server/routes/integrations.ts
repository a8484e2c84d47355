import type {
  CancelResourceRequestData,
  GetIntegrationsData,
  Integrations,
  LinkCadData,
  LinkEocData,
  MapCallTypeData,
  SaveResourceRequestData,
  UnlinkIntegrationData,
} from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';

import { buildEntry } from '../../testing/builders/incident';
import { defineFakeRoute, FakeApiError, type FakeRoute } from '../route';

export function createIntegrationRoutes(): FakeRoute[] {
  const integrations: Integrations = {
    cad: null,
    eoc: null,
    dispatchUrl: 'https://bugle.test/cad/department',
    eocStatusUrl: 'https://bugle.test/eoc/department/status',
    callTypes: [],
  };
  const buildLink = (url: string | null): Integrations['cad'] => ({
    url,
    keySetAt: new Date().toISOString(),
    lastMessage: null,
    lastError: null,
  });

  return [
    defineFakeRoute<GetIntegrationsData, Integrations>({
      method: 'GET',
      url: '/integrations',
      handle: () => integrations,
    }),
    defineFakeRoute<LinkCadData, void>({
      method: 'PUT',
      url: '/integrations/cad',
      handle() {
        integrations.cad = buildLink(null);
      },
    }),
    defineFakeRoute<LinkEocData, void>({
      method: 'PUT',
      url: '/integrations/eoc',
      handle({ body }) {
        integrations.eoc = buildLink(body.url);
      },
    }),
    defineFakeRoute<UnlinkIntegrationData, void>({
      method: 'DELETE',
      url: '/integrations/{kind}',
      handle({ path }) {
        integrations[path.kind] = null;
      },
    }),
    defineFakeRoute<MapCallTypeData, void>({
      method: 'PUT',
      url: '/integrations/cad/call-types',
      handle({ body }) {
        const others = integrations.callTypes.filter(({ callType }) => callType !== body.callType);
        integrations.callTypes = [...others, body];
      },
    }),
    // The app reads these two outcomes from the log, so their responses have no body here.
    defineFakeRoute<SaveResourceRequestData, void>({
      method: 'POST',
      url: '/eoc/requests',
      handle({ database, memberId, body: { id = '', incidentId, isDraft, ...fields } }) {
        const changes = [
          updateRecord('resourceRequest', id, { ...fields, status: isDraft ? 'draft' : 'queued' }),
        ];
        const at = new Date().toISOString();
        database.appendEntry(
          buildEntry({ incidentId, memberId, at, kind: 'resourceRequested', changes }),
        );
      },
    }),
    defineFakeRoute<CancelResourceRequestData, void>({
      method: 'DELETE',
      url: '/eoc/requests/{requestId}',
      handle({ database, memberId, path: { requestId } }) {
        const state = database
          .listIncidents()
          .find(({ records }) => records.resourceRequest.has(requestId));
        if (!state) throw new FakeApiError(404, 'notFound');
        const changes = [updateRecord('resourceRequest', requestId, { status: 'cancelled' })];
        const { incidentId } = state;
        const at = new Date().toISOString();
        database.appendEntry(
          buildEntry({ incidentId, memberId, at, kind: 'resourceStatusChanged', changes }),
        );
      },
    }),
  ];
}
