import type { Member } from '@/api/generated';

/** An admin who cannot sign in does not count: the department would be locked out. */
export function isLastAdmin(member: Member, members: readonly Member[]): boolean {
  return (
    member.role === 'admin' &&
    !members.some(
      ({ id, role, isActive, hasAccount }) =>
        id !== member.id && role === 'admin' && isActive && hasAccount,
    )
  );
}
