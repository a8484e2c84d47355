import { useSession } from './use-session';
import { useSettings } from './use-settings';

/** Prefers the roster's role, which changes at once, to the role that the session started with. */
export function useIsAdmin(): boolean {
  const { member } = useSession();
  const role = useSettings(({ members }) => members.find(({ id }) => id === member.id)?.role);
  return (role ?? member.role) === 'admin';
}
