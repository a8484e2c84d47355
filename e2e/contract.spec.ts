import { randomUUID } from 'node:crypto';

import { createFakeServer, FAKE_API_URL } from '@dev/fake-server';
import { FAKE_PASSWORD } from '@dev/fake-server/routes/auth';
import { DEMO_PASSWORD } from '@dev/seed/accounts';
import { ADMIN } from '@dev/testing/builders/department';
import { buildEntry, buildIncident } from '@dev/testing/builders/incident';
import type { AxiosAdapter } from 'axios';

import { type ApiClient, createApiClient } from '@/api/client';
import { type ApiError, getApiError } from '@/api/errors';
import * as api from '@/api/generated/sdk.gen';
import type { LogEntry } from '@/api/generated/types.gen';
import * as schemas from '@/api/generated/zod.gen';
import { updateRecord } from '@/domain/log/changes';
import type { RecordFields } from '@/domain/log/types';

import { expect, test as base } from './support/fixtures';

// The screen tests trust the fake server, so each behavior that the app relies on runs on both.

interface Target {
  client: ApiClient;
  email: string;
  memberId: string;
  serverTimes: number[];
}

async function signInTo(
  apiUrl: string,
  email: string,
  password: string,
  httpAdapter?: AxiosAdapter,
): Promise<Target> {
  let token: string | null = null;
  const serverTimes: number[] = [];
  const client = createApiClient({
    apiUrl,
    httpAdapter,
    getDeviceTime: Date.now,
    getToken: () => token,
    onServerTime: ({ serverTime }) => serverTimes.push(serverTime),
    onReachabilityChange: () => undefined,
    onTokenRejected: () => undefined,
  });
  const session = schemas.zNewSession.parse(
    (await api.signIn({ client, body: { email, password } })).data,
  );
  token = session.token;
  return { client, email, memberId: session.member.id, serverTimes };
}

async function getFailure(request: Promise<unknown>): Promise<ApiError | null> {
  return request.then(() => null, getApiError);
}

async function startIncident({ client, memberId }: Target): Promise<LogEntry> {
  const [startedEntry] = buildIncident({ icMemberId: memberId }, randomUUID()).entries;
  const entry = buildEntry({ ...startedEntry, memberId });
  await api.createIncident({ client, body: { entry } });
  return entry;
}

async function updateIncident(
  { client, memberId }: Target,
  incidentId: string,
  fields: RecordFields<'incident'>,
): Promise<void> {
  const entry = buildEntry({
    incidentId,
    memberId,
    changes: [updateRecord('incident', incidentId, fields)],
  });
  await api.appendLogEntries({ client, path: { incidentId }, body: { entries: [entry] } });
}

const fakeTest = base.extend<{ target: Target }>({
  target: async ({}, use) => {
    const httpAdapter = createFakeServer().createHttpAdapter();
    await use(await signInTo(FAKE_API_URL, ADMIN.email ?? '', FAKE_PASSWORD, httpAdapter));
  },
});

const realTest = base.extend<{ target: Target }>({
  target: async ({ admin }, use) => {
    await use(await signInTo(admin.serverUrl, admin.member.email ?? '', DEMO_PASSWORD));
  },
});

for (const [name, test] of [
  ['fake', fakeTest],
  ['real', realTest],
] as const) {
  test.describe(`the ${name} server`, () => {
    test('refuses a wrong password', async ({ target: { client, email } }) => {
      const request = api.signIn({ client, body: { email, password: 'wrong' } });

      expect(await getFailure(request)).toMatchObject({
        status: 401,
        code: 'invalidCredentials',
      });
    });

    test('refuses a token after sign-out', async ({ target: { client } }) => {
      await api.signOut({ client });

      expect(await getFailure(api.getSession({ client }))).toMatchObject({
        status: 401,
        code: 'unauthenticated',
      });
    });

    test('sends its time with a success and with an error', async ({
      target: { client, serverTimes },
    }) => {
      await getFailure(api.getIncidentLog({ client, path: { incidentId: randomUUID() } }));

      expect(serverTimes.map((time) => Math.abs(time - Date.now()) < 60_000)).toEqual([true, true]);
    });

    test('stores a repeated start and a repeated entry once', async ({ target }) => {
      const { client, memberId } = target;
      const entry = await startIncident(target);
      const path = { incidentId: entry.incidentId };
      const body = { entries: [buildEntry({ ...path, memberId })] };

      const repeatedStart = await api.createIncident({ client, body: { entry } });
      const first = await api.appendLogEntries({ client, path, body });
      const second = await api.appendLogEntries({ client, path, body });

      expect(schemas.zCreatedIncident.parse(repeatedStart.data).entry.sequence).toBe(1);
      expect(first.data.results.map((result) => schemas.zAppendResult.parse(result))).toMatchObject(
        [{ status: 'accepted', entry: { sequence: 2 } }],
      );
      expect(second.data).toEqual(first.data);
      expect((await api.getIncidentLog({ client, path })).data.entries).toHaveLength(2);
    });

    test('answers notFound to entries for an unknown incident', async ({
      target: { client, memberId },
    }) => {
      const path = { incidentId: randomUUID() };

      const upload = api.appendLogEntries({
        client,
        path,
        body: { entries: [buildEntry({ ...path, memberId })] },
      });

      expect(await getFailure(upload)).toMatchObject({ status: 404, code: 'notFound' });
    });

    test('lists a closed incident, and leaves it out of the snapshot', async ({ target }) => {
      const { client } = target;
      const activeStart = await startIncident(target);
      const { incidentId, at } = await startIncident(target);
      await updateIncident(target, incidentId, { status: 'closed', closedAt: at });

      const snapshot = schemas.zSyncResponse.parse((await api.getSyncSnapshot({ client })).data);
      const list = schemas.zIncidentList.parse(
        (await api.listIncidents({ client, query: { status: 'closed' } })).data,
      );

      expect(snapshot.entries.map(({ id }) => id)).toEqual([activeStart.id]);
      expect(list).toMatchObject({ incidents: [{ id: incidentId }], nextCursor: null });
    });

    test('ends a long poll with the next entry', async ({ target }) => {
      const { cursor } = (await api.getSyncSnapshot({ client: target.client })).data;
      const poll = api.getSyncChanges({ client: target.client, query: { cursor } });

      const { id } = await startIncident(target);

      expect((await poll).data).toMatchObject({ entries: [{ id }], hasMore: false });
    });

    test('reports a deleted incident as a tombstone', async ({ target }) => {
      const { client } = target;
      const { incidentId, at } = await startIncident(target);
      const { cursor } = (await api.getSyncSnapshot({ client })).data;

      await updateIncident(target, incidentId, { deletedAt: at });

      const { data } = await api.getSyncChanges({ client, query: { cursor, waitSeconds: 0 } });
      expect(data).toMatchObject({ entries: [], deletedIncidentIds: [incidentId] });
      expect(await getFailure(api.getIncidentLog({ client, path: { incidentId } }))).toMatchObject({
        code: 'incidentDeleted',
      });
    });

    test('answers 304 for settings until an edit, which sync announces', async ({
      target: { client },
    }) => {
      const snapshot = (await api.getSyncSnapshot({ client })).data;
      const headers = { 'If-None-Match': (await api.getSettings({ client })).headers.etag };
      expect(await getFailure(api.getSettings({ client, headers }))).toMatchObject({ status: 304 });

      await api.updateDepartment({ client, body: { name: 'Renamed Fire' } });

      const changes = (await api.getSyncChanges({ client, query: { cursor: snapshot.cursor } }))
        .data;
      expect(changes.resourceVersions.settings).not.toBe(snapshot.resourceVersions.settings);
      const settings = schemas.zSettings.parse((await api.getSettings({ client, headers })).data);
      expect(settings.department.name).toBe('Renamed Fire');
    });
  });
}
