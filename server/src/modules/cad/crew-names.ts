import { groupBy } from '../../lib/group-by.js';
import type { Member } from '../members/schemas.js';

/** Ignores case, accents, punctuation and word order, so "ORTIZ, ANA" equals "Ana Ortíz". */
export function normalizePersonName(name: string): string {
  const letters = name.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return (letters.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).toSorted().join(' ');
}

/** Returns a lookup of active members by full name or id. A name that two share matches neither. */
export function createMemberMatcher(members: Member[]): (name: string) => Member | undefined {
  const activeMembers = members.filter(({ isActive }) => isActive);
  const membersById = new Map(activeMembers.map((member) => [member.id, member]));
  const membersByName = groupBy(activeMembers, ({ name }) => normalizePersonName(name));
  return (name) => {
    const matches = membersByName.get(normalizePersonName(name));
    return matches?.length === 1 ? matches[0] : membersById.get(name);
  };
}
