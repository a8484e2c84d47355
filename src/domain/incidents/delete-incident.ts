import { updateRecord } from '@/domain/log/changes';
import type { Command } from '@/domain/log/types';
import { formatMemberName } from '@/lib/member-name';

import { canDeleteIncident } from './permissions';

export const deleteIncident: Command<void> = ({ incident }, _input, { at, member }) => {
  if (incident.deletedAt !== null || !canDeleteIncident(incident, member)) return null;
  return {
    kind: 'incidentDeleted',
    text: `Incident deleted by ${formatMemberName(member)}`,
    changes: [updateRecord('incident', incident.id, { deletedAt: at })],
  };
};
