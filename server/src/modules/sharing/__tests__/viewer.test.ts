import { beforeEach, describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { buildChange, getMinuteTime, startWorkingFire } from '../../../testing/test-fireground.js';
import { appendEntry, buildIncidentChange, closeIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import type { Change, RecordType } from '../../log/changes.js';
import { fetchDashboard, startSharing } from './share-requests.js';

const server = useTestServer();
let admin: TestUser;
let incidentId: string;
let token: string;

beforeEach(async () => {
  ({ admin } = await createTestDepartment(server));
  server.clock.set(getMinuteTime(16));
  incidentId = await startWorkingFire(admin);
  ({ token } = await startSharing(admin, incidentId));
});

async function fetchPage(): Promise<string> {
  return (await server.api.get(`/shared/${token}/report`).expect(200)).text;
}

async function fetchPageText(): Promise<string> {
  return (await fetchPage()).replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

async function fetchRecordId(recordType: RecordType): Promise<string | undefined> {
  const { records } = await fetchDashboard(server, token);
  return records.find((record) => record.recordType === recordType)?.recordId;
}

async function appendChanges(...changes: Change[]): Promise<void> {
  await appendEntry(admin, incidentId, { at: getMinuteTime(16), changes });
}

describe("a viewer's responses", () => {
  it.each([
    ["a victim's tag", 'Jane Roe'],
    ["a victim's location", 'Rear bedroom'],
    ["a victim's destination", 'St. Anne'],
    ['a note', 'arson'],
    ["a marker's note", '4417'],
    ['who called the Mayday', 'Kim'],
    ['what happened in the Mayday', 'Fell through'],
    ['log text', 'on scene with'],
  ])('do not hold %s', async (_subject, privateText) => {
    expect(JSON.stringify(await fetchDashboard(server, token)) + (await fetchPage())).not.toContain(
      privateText,
    );
  });

  it('do not hold a member id or a department id', async () => {
    const responses = JSON.stringify(await fetchDashboard(server, token)) + (await fetchPage());

    expect(responses).not.toMatch(new RegExp(`${admin.member.id}|${admin.member.departmentId}`));
  });

  it('do not hold an integration key', async () => {
    const key = 'a-cad-key-for-this-test';
    await admin.api.put('/integrations/cad').send({ key }).expect(204);

    expect(JSON.stringify(await fetchDashboard(server, token)) + (await fetchPage())).not.toContain(
      key,
    );
  });

  it('hold no victim, photo or marker record', async () => {
    const { records } = await fetchDashboard(server, token);

    expect([...new Set(records.map(({ recordType }) => recordType))]).toEqual([
      'incident',
      'unitOnScene',
      'crewMembership',
      'task',
      'assignment',
      'benchmark',
      'parCheck',
      'parResult',
      'mayday',
    ]);
  });

  it('hold victim counts', async () => {
    expect((await fetchDashboard(server, token)).victimCounts).toEqual({
      total: 1,
      immediate: 1,
      delayed: 0,
      minor: 0,
      deceased: 0,
      transported: 1,
    });
  });

  it('are never cached', async () => {
    await server.api.get(`/shared/${token}`).expect('Cache-Control', 'no-store');
    await server.api.get(`/shared/${token}/report`).expect('Cache-Control', 'no-store');
  });
});

describe('a share token', () => {
  it('is not a session', async () => {
    await server.api
      .get(`/incidents/${incidentId}/log`)
      .auth(token, { type: 'bearer' })
      .expect(401);
  });
});

describe('the situation report', () => {
  it.each([
    ['a unit with its timer and task', 'Engine 1 12:00 ▲ Fire attack Crew of 2'],
    ['an open Mayday', 'MAYDAY 01:00 Engine 1'],
    ['the head count in the hazard zone', 'In hazard zone 2'],
    ["a benchmark in the department's zone", 'Water on fire ✓ 10:07'],
    ['victim counts', 'Total 1 Immediate 1 Transported 1'],
    ['the age of its data', 'Updated 0 s ago Last change 10:16:00'],
  ])('shows %s', async (_subject, expectedText) => {
    expect(await fetchPageText()).toContain(expectedText);
  });

  it.each(['staged', 'released'] as const)(
    'keeps a crew in the hazard zone when dispatch reports it %s',
    async (status) => {
      await appendChanges(
        buildChange('unitOnScene', { status }, await fetchRecordId('unitOnScene')),
      );

      expect(await fetchPageText()).toContain('In hazard zone 2');
    },
  );

  it('counts a person who joined a unit unseen by its release', async () => {
    const unit = buildChange('unitOnScene', { status: 'released', releasedCrewIds: [] });
    await appendChanges(unit, buildChange('crewMembership', { unitOnSceneId: unit.recordId }));

    expect(await fetchPageText()).toContain('On scene 3');
  });

  it('does not count a crew with an open Missing as accounted for', async () => {
    const unitOnSceneId = await fetchRecordId('unitOnScene');
    await appendChanges(
      buildChange('missingAlert', { unitOnSceneId, openedAt: getMinuteTime(13) }),
    );

    expect(await fetchPageText()).toContain('Crews accounted for 0 of 1');
  });

  it('says when the incident closed', async () => {
    await closeIncident(admin, incidentId, getMinuteTime(16));

    expect(await fetchPageText()).toContain('This incident closed at 10:16');
  });

  it('shows markup in an address as text', async () => {
    const changes = [buildIncidentChange(incidentId, { address: '<b>1 Elm</b> & Oak' })];
    await appendEntry(admin, incidentId, { at: getMinuteTime(16), changes });

    expect(await fetchPage()).toContain('<h1>&#60;b&#62;1 Elm&#60;/b&#62; &#38; Oak</h1>');
  });
});
