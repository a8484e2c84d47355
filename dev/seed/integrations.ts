import {
  getSettings,
  linkCad,
  linkEoc,
  mapCallType,
  saveResourceRequest,
} from '@/api/generated/sdk.gen';

import { DEMO_CAD_KEY, DEMO_EOC_KEY } from '../integrations/keys';
import type { IncidentWriter } from './incident-writer';
import type { SeedContext } from './types';

const TEMPLATE_NAMES_BY_CALL_TYPE = {
  'F RES STRUC': 'Structure fire',
  'F COM STRUC': 'Commercial fire',
  'MVA W/INJ': 'Vehicle crash',
  'ODOR GAS IN STRUCTURE': 'Hazmat or gas leak',
  'STRUCT/COLLAPSE': null,
};

/** Links CAD and maps its call types. */
export async function seedCad({ admin: { client } }: SeedContext): Promise<void> {
  await linkCad({ client, body: { key: DEMO_CAD_KEY } });
  const { templates } = (await getSettings({ client })).data;
  for (const [callType, templateName] of Object.entries(TEMPLATE_NAMES_BY_CALL_TYPE)) {
    const templateId =
      templates.find(({ incidentType }) => incidentType === templateName)?.id ?? null;
    await mapCallType({ client, body: { callType, templateId } });
  }
}

/** Links the mock EOC and leaves a draft request on `incident`, which must be uploaded already. */
export async function seedEoc(
  { admin: { client }, server }: SeedContext,
  incident: IncidentWriter,
): Promise<void> {
  await linkEoc({ client, body: { url: server.eoc.url, key: DEMO_EOC_KEY } });
  await saveResourceRequest({
    client,
    body: {
      incidentId: incident.id,
      resourceType: 'Shelter',
      qty: 1,
      priority: 'routine',
      deliveryLocation: incident.getState().incident.address,
      details: 'Two adults and one child displaced.',
      isDraft: true,
    },
  });
}
