import type { Template } from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import type { Command, IncidentRecord } from '@/domain/log/types';

import { buildMissingRecords, buildTemplateFields, buildTemplateRecords } from './template-changes';

export type IncidentDetails = Pick<
  IncidentRecord<'incident'>,
  'type' | 'category' | 'address' | 'lat' | 'lon'
>;

/** Writes only the details that differ, so another device's edit to the others survives. */
export const updateIncidentDetails: Command<Partial<IncidentDetails>> = ({ incident }, details) => {
  const { type, category, address, lat, lon } = { ...incident, ...details };
  const hasNewType = type !== incident.type;
  const hasNewAddress = address !== incident.address;
  const hasNewPin = lat !== incident.lat || lon !== incident.lon;

  const descriptions = [
    hasNewType && `type changed from ${incident.type} to ${type}`,
    hasNewAddress && (address ? `address set to ${address}` : 'address removed'),
    hasNewPin && (lat === null ? 'map pin removed' : 'map pin set'),
  ].filter(Boolean);
  if (descriptions.length === 0) return null;

  return {
    kind: 'incidentUpdated',
    text: `Incident ${descriptions.join(', ')}`,
    changes: [
      updateRecord('incident', incident.id, {
        ...(hasNewType && { type, category }),
        ...(hasNewAddress && { address }),
        ...(hasNewPin && { lat, lon }),
      }),
    ],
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
