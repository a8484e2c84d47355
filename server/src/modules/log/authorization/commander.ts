import type { IncidentRow } from '../../../db/schema/incidents.js';
import { assertCanCommand } from '../../incidents/permissions.js';
import type { RecordFields } from '../changes.js';
import { listIncidentRecordEntries } from '../queries.js';
import { buildIncidentSummary } from '../summary.js';
import type { AuthorizationContext } from './context.js';

type Commander = Pick<IncidentRow, 'icMemberId' | 'icName'>;

/** Returns the IC at `time`. For a time before the incident's first entry, that entry's IC. */
async function loadCommanderAt(
  { writer, incident }: AuthorizationContext,
  time: string,
): Promise<Commander> {
  await writer.flush();
  const entries = await listIncidentRecordEntries(writer.transaction, incident);
  const earlierEntries = entries.filter(
    ({ at }, index) => index === 0 || Date.parse(at) <= Date.parse(time),
  );
  const fields = buildIncidentSummary(incident.id, earlierEntries).incident;
  return { icMemberId: fields.icMemberId ?? null, icName: fields.icName ?? null };
}

/**
 * Anyone may take a vacant command. Any other change of IC needs the IC or an officer.
 *
 * The change is judged at its entry's time, so that the log keeps one made offline. A backdated
 * entry looks the same, and gains nothing: the last write wins, so it never displaces a later IC.
 */
export async function authorizeCommanderChange(
  context: AuthorizationContext,
  fields: RecordFields<'incident'>,
  at: string,
): Promise<void> {
  const { incident, author } = context;
  const commander = await loadCommanderAt(context, at);
  const isVacant = commander.icMemberId === null && commander.icName === null;
  if (isVacant && fields.icMemberId === author.id) return;
  assertCanCommand({ ...incident, ...commander }, author, 'change the IC');
}
