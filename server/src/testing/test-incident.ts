import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { getOnlyRow } from '../db/database.js';
import type { Change, RecordFields } from '../modules/log/changes.js';
import {
  type AppendResult,
  appendResultSchema,
  type LogEntry,
  type StoredLogEntry,
  storedLogEntrySchema,
} from '../modules/log/schemas.js';
import { buildIncidentSummary, type IncidentSummary } from '../modules/log/summary.js';
import { TEST_START_TIME } from './test-clock.js';
import { createTestDepartment, type TestDepartment, type TestUser } from './test-department.js';
import type { TestServer } from './test-server.js';

/** Builds a note by `user`, unless `overrides` makes it something else. */
export function buildEntry(
  user: TestUser,
  incidentId: string,
  overrides: Partial<LogEntry> = {},
): LogEntry {
  const at = overrides.at ?? TEST_START_TIME;
  const note = { kind: 'note', text: 'Smoke showing', changes: [] };
  const times = { at, deviceTime: at };
  return {
    id: randomUUID(),
    incidentId,
    memberId: user.member.id,
    ...times,
    ...note,
    ...overrides,
  };
}

export function buildIncidentChange(incidentId: string, fields: RecordFields<'incident'>): Change {
  return { recordType: 'incident', recordId: incidentId, fields };
}

/** Builds the first entry of a structure fire that `user` commands. */
export function buildStartedEntry(user: TestUser, fields: RecordFields<'incident'> = {}): LogEntry {
  const incidentId = randomUUID();
  const change = buildIncidentChange(incidentId, {
    type: 'Structure fire',
    address: '418 Alder Street',
    startedAt: TEST_START_TIME,
    status: 'active',
    source: fields.isSimulation ? 'simulation' : 'manual',
    icMemberId: user.member.id,
    icName: user.member.name,
    ...fields,
  });
  return buildEntry(user, incidentId, {
    at: fields.startedAt ?? TEST_START_TIME,
    kind: 'started',
    text: 'Incident started',
    changes: [change],
  });
}

/** Returns the new incident's id. */
export async function startIncident(
  user: TestUser,
  fields?: RecordFields<'incident'>,
): Promise<string> {
  const entry = buildStartedEntry(user, fields);
  await user.api.post('/incidents').send({ entry }).expect(200);
  return entry.incidentId;
}

/** Creates a department whose admin commands one active incident. */
export async function createTestIncident(
  server: TestServer,
): Promise<TestDepartment & { incidentId: string }> {
  const department = await createTestDepartment(server);
  return { ...department, incidentId: await startIncident(department.admin) };
}

export async function postEntries(
  user: TestUser,
  incidentId: string,
  entries: unknown[],
): Promise<AppendResult[]> {
  const response = await user.api
    .post(`/incidents/${incidentId}/log`)
    .send({ entries })
    .expect(200);
  return z.object({ results: z.array(appendResultSchema) }).parse(response.body).results;
}

/** Posts one entry and returns its result, whether accepted or rejected. */
export async function postEntry(
  user: TestUser,
  incidentId: string,
  overrides?: Partial<LogEntry>,
): Promise<AppendResult> {
  return getOnlyRow(await postEntries(user, incidentId, [buildEntry(user, incidentId, overrides)]));
}

/** Posts one entry and throws if it is rejected. */
export async function appendEntry(
  user: TestUser,
  incidentId: string,
  overrides?: Partial<LogEntry>,
): Promise<StoredLogEntry> {
  const result = await postEntry(user, incidentId, overrides);
  if (result.status === 'rejected') throw new Error(`Entry rejected: ${result.error.message}`);
  return result.entry;
}

export function closeIncident(
  user: TestUser,
  incidentId: string,
  at: string = TEST_START_TIME,
): Promise<StoredLogEntry> {
  const changes = [buildIncidentChange(incidentId, { status: 'closed', closedAt: at })];
  return appendEntry(user, incidentId, { at, kind: 'closed', text: 'Incident closed', changes });
}

export async function fetchLog(user: TestUser, incidentId: string): Promise<StoredLogEntry[]> {
  const response = await user.api.get(`/incidents/${incidentId}/log`).expect(200);
  return z.object({ entries: z.array(storedLogEntrySchema) }).parse(response.body).entries;
}

export async function fetchSummary(user: TestUser, incidentId: string): Promise<IncidentSummary> {
  return buildIncidentSummary(incidentId, await fetchLog(user, incidentId));
}

/** Posts one entry, and returns `accepted` or the code of its rejection. */
export async function tryEntry(
  user: TestUser,
  incidentId: string,
  overrides?: Partial<LogEntry>,
): Promise<string> {
  const result = await postEntry(user, incidentId, overrides);
  return result.status === 'accepted' ? result.status : result.error.code;
}

/** Like `tryEntry`. The entry's kind is `note`, which shows that no rule depends on the kind. */
export function tryChange(user: TestUser, incidentId: string, change: Change): Promise<string> {
  return tryEntry(user, incidentId, { changes: [change] });
}

export function tryIncidentFields(
  user: TestUser,
  incidentId: string,
  fields: RecordFields<'incident'>,
): Promise<string> {
  return tryChange(user, incidentId, buildIncidentChange(incidentId, fields));
}
