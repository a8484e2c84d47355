import { z } from 'zod';

import type { SecureStoreAdapter } from '@/adapters/secure-store/types';
import { zDepartment, zMember } from '@/api/generated/zod.gen';

import type { VersionedStorage } from '../storage/versioned-storage';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
  member: zMember,
  department: zDepartment,
  mapboxAccessToken: z.string().nullable(),
});

export type Session = z.infer<typeof sessionSchema>;

export interface Credentials {
  session: Session;
  token: string;
}

/** A token is filed under its member, so a session that outlived a failed removal gets no other. */
function getTokenKey({ member }: Session): string {
  return `sessionToken.${member.id}`;
}

/** Keeps the token in the keychain and the rest of the session in storage. Both must be present. */
export interface SessionStorage {
  /** Rejects while the keychain is locked. */
  load(): Promise<Credentials | null>;
  /** Never rejects: a session that could not be stored lasts until the app restarts. */
  save(credentials: Credentials): Promise<void>;
  update(session: Session): void;
  clear(): Promise<void>;
}

export function createSessionStorage(
  storage: VersionedStorage,
  secureStore: SecureStoreAdapter,
): SessionStorage {
  async function clearSession(): Promise<void> {
    const session = storage.read(SESSION_KEY, sessionSchema);
    storage.remove(SESSION_KEY);
    // A token that a locked keychain keeps is never loaded without its session.
    if (session) await secureStore.deleteItem(getTokenKey(session)).catch(() => undefined);
  }

  return {
    async load() {
      const session = storage.read(SESSION_KEY, sessionSchema);
      const token = session && (await secureStore.getItem(getTokenKey(session)));
      return session && token ? { session, token } : null;
    },
    async save({ session, token }) {
      await clearSession();
      if (!storage.tryWrite(SESSION_KEY, session)) return;
      await secureStore
        .setItem(getTokenKey(session), token)
        .catch(() => storage.remove(SESSION_KEY));
    },
    update(session) {
      const isStored = storage.read(SESSION_KEY, sessionSchema)?.member.id === session.member.id;
      if (isStored) storage.tryWrite(SESSION_KEY, session);
    },
    clear: clearSession,
  };
}
