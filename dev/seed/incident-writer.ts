import { randomUUID } from 'node:crypto';

import {
  appendLogEntries,
  createIncident,
  getIncidentLog,
  getSettings,
} from '@/api/generated/sdk.gen';
import type { LogEntry, Settings } from '@/api/generated/types.gen';
import { startIncident, type StartIncidentInput } from '@/domain/incidents/start-incident';
import { applyLogEntry, reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { Command, IncidentState } from '@/domain/log/types';

import type { ApiSession } from './accounts';

const BATCH_SIZE = 100;
const MINUTE_MS = 60_000;

/** Runs the app's own commands at backdated times, and uploads the entries through the API. */
export interface IncidentWriter {
  id: string;
  settings: Settings;
  getState: () => IncidentState;
  /** `minute` counts from the incident's start; without it the entry follows the previous one. */
  run: <Input>(command: Command<Input>, input: Input, minute?: number) => void;
  /** Sends what `run` has written, and throws if the server rejects an entry. */
  upload: () => Promise<void>;
}

export interface SeededIncidentInput extends Omit<StartIncidentInput, 'template'> {
  /** A template's name; "Structure fire" by default. */
  incidentType?: string;
  minutesAgo?: number;
}

function buildEntry<Input>(
  session: ApiSession,
  state: IncidentState,
  time: number,
  command: Command<Input>,
  input: Input,
): LogEntry | null {
  const { member } = session;
  const at = new Date(time).toISOString();
  const draft = command(state, input, { at, deviceTime: at, member, createId: randomUUID });
  return (
    draft && {
      id: randomUUID(),
      incidentId: state.incidentId,
      at,
      deviceTime: at,
      memberId: member.id,
      ...draft,
    }
  );
}

function createWriter(
  session: ApiSession,
  settings: Settings,
  initialState: IncidentState,
): IncidentWriter {
  const { incidentId } = initialState;
  const startTime = Date.parse(initialState.incident.startedAt);
  const pendingEntries: LogEntry[] = [];
  let state = initialState;

  return {
    id: incidentId,
    settings,
    getState: () => state,
    run(command, input, minute) {
      const time =
        minute === undefined
          ? Date.parse(state.entries.at(-1)?.at ?? state.incident.startedAt) + 1
          : startTime + Math.round(minute * MINUTE_MS);
      const entry = buildEntry(session, state, time, command, input);
      if (!entry) return;
      state = applyLogEntry(state, entry);
      pendingEntries.push(entry);
    },
    async upload() {
      while (pendingEntries.length > 0) {
        const { data } = await appendLogEntries({
          client: session.client,
          path: { incidentId },
          body: { entries: pendingEntries.splice(0, BATCH_SIZE) },
        });
        const rejection = data.results.find(({ status }) => status === 'rejected');
        if (rejection) throw new Error(`seed entry was rejected: ${JSON.stringify(rejection)}`);
      }
    },
  };
}

export async function startSeededIncident(
  session: ApiSession,
  { incidentType = 'Structure fire', minutesAgo = 1, ...details }: SeededIncidentInput = {},
): Promise<IncidentWriter> {
  const { client } = session;
  const { data: settings } = await getSettings({ client });
  const template = settings.templates.find((item) => item.incidentType === incidentType);
  if (!template) throw new Error(`no template has incidentType ${incidentType}`);

  const emptyState = reduceLogEntries(randomUUID(), []);
  const startTime = Date.now() - minutesAgo * MINUTE_MS;
  const entry = buildEntry(session, emptyState, startTime, startIncident, { template, ...details });
  if (!entry) throw new Error('startIncident returned no entry');
  const { data } = await createIncident({ client, body: { entry } });
  return createWriter(session, settings, applyLogEntry(emptyState, data.entry));
}

/** Returns the incident as the server holds it now. */
export async function fetchIncidentState(
  { client }: ApiSession,
  incidentId: string,
): Promise<IncidentState> {
  const { data } = await getIncidentLog({ client, path: { incidentId } });
  return reduceLogEntries(incidentId, data.entries);
}
