import type { MockEoc } from '../integrations/mock-eoc';
import type { ApiSession, ServerAddress } from './accounts';

export interface SeedServer extends ServerAddress {
  eoc: MockEoc;
}

/** What each feature's seed receives. */
export interface SeedContext {
  server: SeedServer;
  /** Battalion chief Dana Morgan of Alder Creek Fire. */
  admin: ApiSession;
  /** Emails are unique on a server, so each seeded copy of the department has its own domain. */
  emailDomain: string;
}
