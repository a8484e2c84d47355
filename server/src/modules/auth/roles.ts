import type { MemberRow } from '../../db/schema/members.js';

type Role = MemberRow['role'];

const ROLE_LEVELS: Record<Role, number> = { member: 0, officer: 1, admin: 2 };

/** Returns true when the member's role is `lowestRole` or higher. */
export function hasRole(member: { role: Role }, lowestRole: Role): boolean {
  return ROLE_LEVELS[member.role] >= ROLE_LEVELS[lowestRole];
}
