import { z } from 'zod';

import type { SecureStoreAdapter } from '@/adapters/secure-store/types';
import { zDepartment, zMember } from '@/api/generated/zod.gen';

import type { VersionedStorage } from '../storage/versioned-storage';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'sessionToken';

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
  return {
    async load() {
      const session = storage.read(SESSION_KEY, sessionSchema);
      const token = session && (await secureStore.getItem(TOKEN_KEY));
      return session && token ? { session, token } : null;
    },
    async save({ session, token }) {
      storage.remove(SESSION_KEY);
      await secureStore.setItem(TOKEN_KEY, token).then(
        () => storage.tryWrite(SESSION_KEY, session),
        () => undefined,
      );
    },
    update(session) {
      if (storage.readRaw(SESSION_KEY) !== undefined) storage.tryWrite(SESSION_KEY, session);
    },
    async clear() {
      storage.remove(SESSION_KEY);
      // A token that a locked keychain keeps is never loaded without its session.
      await secureStore.deleteItem(TOKEN_KEY).catch(() => undefined);
    },
  };
}
