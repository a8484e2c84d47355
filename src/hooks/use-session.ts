import type { Session } from '@/services/session/session-storage';

import { useSignedInContext } from './signed-in-provider';

export function useSession(): Session {
  return useSignedInContext().session;
}
