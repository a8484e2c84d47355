import type { CommandContext, IncidentRecord } from '@/domain/log/types';

type Actor = CommandContext['member'];
type Incident = IncidentRecord<'incident'>;

/** The IC, officers and admins close, share and request resources. */
export function hasCommandAuthority(
  incident: Pick<Incident, 'icMemberId'>,
  member: Actor,
): boolean {
  return member.role !== 'member' || incident.icMemberId === member.id;
}

/** A member deletes an active incident of their own; only an admin deletes a closed one. */
export function canDeleteIncident(incident: Incident, member: Actor): boolean {
  if (incident.status === 'closed') return member.role === 'admin';
  return incident.source !== 'cad' && incident.createdByMemberId === member.id;
}
