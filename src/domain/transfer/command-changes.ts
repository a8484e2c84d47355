import { formatMemberName } from '@/lib/member-name';

import { hasCommandAuthority } from '../incidents/permissions';
import { updateRecord } from '../log/changes';
import type { Command, CommandContext, IncidentRecord } from '../log/types';

// Both commands write icMemberId and icName together, so the latest entry decides both and two
// devices never end up with different ICs.

export const COMMANDER_NAME_MAX_LENGTH = 100;

export function isCommandVacant({ icMemberId, icName }: IncidentRecord<'incident'>): boolean {
  return icMemberId === null && icName === null;
}

/** Anyone may take a vacant command. Only an officer or an admin takes it from another IC. */
export function canAssumeCommand(
  incident: IncidentRecord<'incident'>,
  member: CommandContext['member'],
): boolean {
  if (incident.icMemberId === member.id) return false;
  return isCommandVacant(incident) || member.role !== 'member';
}

export const assumeCommand: Command<void> = ({ incident }, _input, { member }) => {
  if (!canAssumeCommand(incident, member)) return null;
  const icName = formatMemberName(member);
  return {
    kind: 'commandAssumed',
    text: incident.icName
      ? `${icName} assumed command from ${incident.icName}`
      : `${icName} took command`,
    changes: [updateRecord('incident', incident.id, { icMemberId: member.id, icName })],
  };
};

/** `memberId` is null for someone who is not on the roster, such as a mutual-aid chief. */
export const recordRadioTransfer: Command<{ name: string; memberId: string | null }> = (
  { incident },
  { name, memberId },
  { member },
) => {
  const icName = name.trim();
  const isUnchanged = icName === incident.icName && memberId === incident.icMemberId;
  if (!icName || isUnchanged || !hasCommandAuthority(incident, member)) return null;
  const source = incident.icName ? ` from ${incident.icName}` : '';
  return {
    kind: 'commandTransferred',
    text: `Command transferred by radio${source} to ${icName}`,
    changes: [updateRecord('incident', incident.id, { icMemberId: memberId, icName })],
  };
};
