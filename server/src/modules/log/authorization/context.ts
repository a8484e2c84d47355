import type { IncidentRow } from '../../../db/schema/incidents.js';
import type { MemberRow } from '../../../db/schema/members.js';
import type { LogWriter } from '../log-writer.js';

export type Author = Pick<MemberRow, 'id' | 'name' | 'role'>;

/** What an entry is judged against. A rule that reads the log calls `writer.flush` first. */
export interface AuthorizationContext {
  writer: LogWriter;
  incident: IncidentRow;
  author: Author;
}
