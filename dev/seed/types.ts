import type { ApiSession, ServerAddress } from './accounts';

/** What each feature's seed receives. */
export interface SeedContext {
  server: ServerAddress;
  /** Battalion chief Dana Morgan of Alder Creek Fire. */
  admin: ApiSession;
  /** Emails are unique on a server, so each seeded copy of the department has its own domain. */
  emailDomain: string;
}
