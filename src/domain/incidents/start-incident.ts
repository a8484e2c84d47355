import type { Template } from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import type { Command } from '@/domain/log/types';
import { formatMemberName } from '@/lib/member-name';

import { buildTemplateFields, buildTemplateRecords } from './template-changes';

export interface StartIncidentInput {
  template: Template;
  address?: string;
  lat?: number | null;
  lon?: number | null;
  /** Makes the incident a simulation of this scenario. */
  scenarioId?: string;
}

/** Runs on the empty state of a new incident id. The member who starts it takes command. */
export const startIncident: Command<StartIncidentInput> = (
  state,
  { template, address = '', lat = null, lon = null, scenarioId = null },
  { at, member },
) => {
  if (state.entries.length > 0) return null;

  const icName = formatMemberName(member);
  const trimmedAddress = address.trim();
  const location = trimmedAddress ? ` at ${trimmedAddress}` : '';
  return {
    kind: 'started',
    text: `Incident started: ${template.incidentType}${location}, ${icName} in command`,
    changes: [
      updateRecord('incident', state.incidentId, {
        ...buildTemplateFields(template),
        type: template.incidentType,
        address: trimmedAddress,
        lat,
        lon,
        startedAt: at,
        status: 'active',
        icMemberId: member.id,
        icName,
        source: scenarioId ? 'simulation' : 'manual',
        isSimulation: scenarioId !== null,
        scenarioId,
      }),
      ...buildTemplateRecords(state, template),
    ],
  };
};
