import { hasCommandAuthority } from '@/domain/incidents/permissions';
import { updateRecord } from '@/domain/log/changes';
import type { Command } from '@/domain/log/types';
import { buildReleaseChanges } from '@/domain/units/set-unit-status';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { formatMemberName } from '@/lib/member-name';

import { listOpenItems, type OpenItem } from './open-items';

const OPEN_ITEM_LOG_TEXT: Record<OpenItem['kind'], string> = {
  mayday: 'Mayday unresolved',
  missing: 'crew missing',
  hazardZone: 'crews in the hazard zone',
  victims: 'victims on scene',
};

const MAX_LOGGED_NAME_COUNT = 4;

function describeOpenItem({ kind, names }: OpenItem): string {
  if (names.length === 0) return OPEN_ITEM_LOG_TEXT[kind];
  const subject = names.length > MAX_LOGGED_NAME_COUNT ? names.length : names.join(', ');
  return `${OPEN_ITEM_LOG_TEXT[kind]} (${subject})`;
}

/** One entry closes the incident, releases every unit and records what was still open. */
export const closeIncident: Command<void> = (state, _input, { at, member }) => {
  if (state.incident.status === 'closed' || !hasCommandAuthority(state.incident, member))
    return null;

  const unitCount = listActiveUnits(state).length;
  const openItems = listOpenItems(state);
  const releaseText =
    unitCount > 0 ? `, ${unitCount} ${unitCount === 1 ? 'unit' : 'units'} released` : '';
  const openText =
    openItems.length > 0 ? `. Still open: ${openItems.map(describeOpenItem).join('; ')}` : '';
  return {
    kind: 'closed',
    text: `Incident closed by ${formatMemberName(member)}${releaseText}${openText}`,
    changes: [
      updateRecord('incident', state.incidentId, { status: 'closed', closedAt: at }),
      ...buildReleaseChanges(state, at),
    ],
  };
};
