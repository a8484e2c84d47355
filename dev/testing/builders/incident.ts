import { v4 } from 'uuid';

import { updateRecord } from '@/domain/log/changes';
import { applyLogEntry, reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type {
  Command,
  CommandContext,
  EntryDraft,
  IncidentEntry,
  IncidentState,
  RecordFields,
} from '@/domain/log/types';

export const INCIDENT_ID = '11111111-1111-4111-8111-111111111111';
export const STARTED_AT = '2026-03-14T14:00:00.000Z';

export const COMMANDER: CommandContext['member'] = {
  id: '22222222-2222-4222-8222-222222222222',
  name: 'Dana Morgan',
  rank: 'Battalion chief',
  role: 'admin',
};

/** Returns the timestamp `minutes` after `STARTED_AT`. */
export function getTimestamp(minutes: number): string {
  return new Date(Date.parse(STARTED_AT) + minutes * 60_000).toISOString();
}

export function buildEntry(overrides: Partial<IncidentEntry> = {}): IncidentEntry {
  const at = overrides.at ?? STARTED_AT;
  return {
    id: v4(),
    incidentId: INCIDENT_ID,
    deviceTime: at,
    memberId: COMMANDER.id,
    kind: 'note',
    text: 'Smoke showing',
    changes: [],
    ...overrides,
    at,
  };
}

/** Builds an active structure fire whose log holds only its `started` entry. */
export function buildIncident(
  fields: RecordFields<'incident'> = {},
  incidentId: string = INCIDENT_ID,
): IncidentState {
  const incident: RecordFields<'incident'> = {
    type: 'Structure fire',
    category: 'fire',
    address: '418 Alder Street',
    startedAt: STARTED_AT,
    status: 'active',
    source: 'manual',
    icMemberId: COMMANDER.id,
    icName: 'BC Morgan',
    ...fields,
  };
  const startedEntry = buildEntry({
    incidentId,
    at: incident.startedAt,
    kind: 'started',
    text: 'Incident started',
    changes: [updateRecord('incident', incidentId, incident)],
  });
  return reduceLogEntries(incidentId, [startedEntry]);
}

interface RunOptions {
  /** Defaults to one millisecond after the latest entry. */
  at?: string;
  member?: CommandContext['member'];
}

function getNextTimestamp(state: IncidentState): string {
  return new Date(Date.parse(state.entries.at(-1)?.at ?? STARTED_AT) + 1).toISOString();
}

export function applyDraft(
  state: IncidentState,
  draft: EntryDraft,
  { at = getNextTimestamp(state), member = COMMANDER }: RunOptions = {},
): IncidentState {
  const { incidentId } = state;
  return applyLogEntry(state, buildEntry({ incidentId, at, memberId: member.id, ...draft }));
}

/** Returns the state after `command`, or `state` itself when the command writes nothing. */
export function runCommand<Input>(
  state: IncidentState,
  command: Command<Input>,
  input: Input,
  { at = getNextTimestamp(state), member = COMMANDER }: RunOptions = {},
): IncidentState {
  const draft = command(state, input, { at, deviceTime: at, member, createId: v4 });
  return draft ? applyDraft(state, draft, { at, member }) : state;
}

/** Returns the state that devices reach once each holds the entries of the others. */
export function mergeStates(first: IncidentState, ...others: IncidentState[]): IncidentState {
  const entries = [first, ...others].flatMap((state) => state.entries);
  const uniqueEntries = new Map(entries.map((entry) => [entry.id, entry]));
  return reduceLogEntries(first.incidentId, [...uniqueEntries.values()]);
}
