import type { Template } from '@/api/generated/types.gen';
import { addTemplate, updateIncidentDetails } from '@/domain/incidents/edit-incident';
import type { Command, IncidentState } from '@/domain/log/types';
import { isCommandVacant } from '@/domain/transfer/command-changes';

const NEW_DISPATCH_WINDOW_MS = 15 * 60_000;

/** True for 15 minutes after the server received a dispatch, unless someone has taken command. */
export function isNewDispatch({ incident, entries }: IncidentState, now: number): boolean {
  if (incident.source !== 'cad' || incident.status !== 'active' || !isCommandVacant(incident))
    return false;
  // The server wrote the first entry, so its deviceTime is the time of receipt.
  const receivedAt = entries.find(({ id }) => id === incident.createdByEntryId)?.deviceTime;
  return now - Date.parse(receivedAt ?? incident.startedAt) < NEW_DISPATCH_WINDOW_MS;
}

export function needsTemplate({ incident }: IncidentState): boolean {
  return incident.source === 'cad' && incident.templateId === null;
}

/** Adds the template, and replaces CAD's code for the call with the template's name. */
export const chooseTemplate: Command<{ template: Template }> = (state, { template }, context) => {
  const addition = needsTemplate(state) ? addTemplate(state, { template }, context) : null;
  if (!addition) return null;
  const details = { type: template.incidentType, category: template.category };
  const typeUpdate = updateIncidentDetails(state, details, context);
  return {
    ...addition,
    text: `${template.incidentType} template chosen for ${state.incident.type}`,
    changes: [...addition.changes, ...(typeUpdate?.changes ?? [])],
  };
};
