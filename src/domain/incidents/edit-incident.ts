import type { Template } from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import type { Command, IncidentRecord } from '@/domain/log/types';

import { buildMissingRecords, buildTemplateFields, buildTemplateRecords } from './template-changes';

export type IncidentDetails = Pick<
  IncidentRecord<'incident'>,
  'type' | 'category' | 'address' | 'lat' | 'lon'
>;

function pickNewDetails(
  current: IncidentDetails,
  edits: Partial<IncidentDetails>,
): Partial<IncidentDetails> {
  const { type, category, address, lat, lon } = { ...current, ...edits };
  return {
    ...(type !== current.type && { type, category }),
    ...(address.trim() !== current.address.trim() && { address: address.trim() }),
    ...((lat !== current.lat || lon !== current.lon) && { lat, lon }),
  };
}

export function hasNewDetails(current: IncidentDetails, edits: Partial<IncidentDetails>): boolean {
  return Object.keys(pickNewDetails(current, edits)).length > 0;
}

/** Writes only the details that differ, so another device's edit to the others survives. */
export const updateIncidentDetails: Command<Partial<IncidentDetails>> = ({ incident }, edits) => {
  if (!hasNewDetails(incident, edits)) return null;

  const fields = pickNewDetails(incident, edits);
  const { type, address, lat } = fields;
  const descriptions = [
    type !== undefined && `type changed from ${incident.type} to ${type}`,
    address !== undefined && (address ? `address set to ${address}` : 'address removed'),
    lat !== undefined && (lat === null ? 'map pin removed' : 'map pin set'),
  ].filter(Boolean);
  return {
    kind: 'incidentUpdated',
    text: `Incident ${descriptions.join(', ')}`,
    changes: [updateRecord('incident', incident.id, fields)],
  };
};

export const addTask: Command<{ name: string; isHighRisk: boolean }> = (
  state,
  { name, isHighRisk },
) => {
  const changes = buildMissingRecords(state, 'task', [
    { name, riskLevel: isHighRisk ? 'high' : 'normal', isRit: false },
  ]);
  if (changes.length === 0) return null;
  return {
    kind: 'taskAdded',
    text: `Task added: ${name}${isHighRisk ? ' (high risk)' : ''}`,
    changes,
  };
};

/** Adds what the incident lacks. Only an incident with no template takes the template's limits. */
export const addTemplate: Command<{ template: Template }> = (state, { template }) => {
  const changes = buildTemplateRecords(state, template);
  if (state.incident.templateId === null) {
    changes.unshift(updateRecord('incident', state.incidentId, buildTemplateFields(template)));
  }
  if (changes.length === 0) return null;
  return { kind: 'templateAdded', text: `${template.incidentType} template added`, changes };
};
