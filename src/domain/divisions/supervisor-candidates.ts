import type { Member } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import { listPeople } from '@/domain/staffing/people';
import { getPersonUnit } from '@/domain/units/unit-summary';

export interface SupervisorCandidate {
  key: string;
  memberId: string | null;
  name: string;
  rank: string | null;
  callSign: string | null;
}

/** Lists the division's own crews, then everyone else on the incident, then the rest of the roster. */
export function listSupervisorCandidates(
  state: IncidentState,
  members: readonly Member[],
  divisionId: string,
): SupervisorCandidate[] {
  const inDivision: SupervisorCandidate[] = [];
  const outsideDivision: SupervisorCandidate[] = [];
  for (const person of listPeople(state)) {
    const { id, memberId, name, rank } = person;
    if (name === null) continue;
    const unit = getPersonUnit(state, person);
    const candidates = unit?.division?.id === divisionId ? inDivision : outsideDivision;
    candidates.push({ key: id, memberId, name, rank, callSign: unit?.callSign ?? null });
  }

  const presentMemberIds = new Set(listPeople(state).map((person) => person.memberId));
  const absentCandidates = members
    .filter((member) => member.isActive && !presentMemberIds.has(member.id))
    .map(({ id, name, rank }) => ({ key: id, memberId: id, name, rank, callSign: null }));
  return [...inDivision, ...outsideDivision, ...absentCandidates];
}
