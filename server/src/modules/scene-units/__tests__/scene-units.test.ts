import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';
import { expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { createTestDepartment } from '../../../testing/test-department.js';
import {
  appendEntry,
  closeIncident,
  createTestIncident,
  fetchLog,
  fetchSummary,
} from '../../../testing/test-incident.js';
import { createUnit } from '../../../testing/test-roster.js';
import { useTestServer } from '../../../testing/test-server.js';
import { updateRecord } from '../../log/build-change.js';
import { listRecords } from '../../log/summary.js';

const server = useTestServer();

async function createScene() {
  const incident = await createTestIncident(server);
  const unitId = await createUnit(incident.admin, 'Engine 1');
  const putUnit = (update: object, id = unitId): Test =>
    incident.admin.api.put(`/incidents/${incident.incidentId}/units/${id}`).send(update);
  return { ...incident, unitId, putUnit };
}

test('adds a roster unit with its crew in one entry', async () => {
  const { admin, incidentId, unitId, putUnit } = await createScene();

  const { body } = await putUnit({ status: 'onScene', crewMemberIds: [admin.member.id] }).expect(
    200,
  );

  const summary = await fetchSummary(admin, incidentId);
  expect(summary.entries.slice(1)).toMatchObject([{ text: 'Engine 1 on scene with Dana Morgan' }]);
  expect(listRecords(summary, 'unitOnScene')).toMatchObject([
    { unitId, status: 'onScene', arrivedAt: TEST_START_TIME },
  ]);
  expect(listRecords(summary, 'crewMembership')).toMatchObject([
    { unitOnSceneId: body.unitOnSceneId },
  ]);
});

test('a repeat writes no entry', async () => {
  const { admin, incidentId, putUnit } = await createScene();
  const update = { status: 'staged', crewMemberIds: [admin.member.id] };
  await putUnit(update);

  expect((await putUnit(update)).body.entry).toBeNull();
  expect(await fetchLog(admin, incidentId)).toHaveLength(2);
});

test('a member who is left out stays on scene with no unit', async () => {
  const { admin, incidentId, putUnit } = await createScene();
  await putUnit({ crewMemberIds: [admin.member.id] });

  await putUnit({ crewMemberIds: [] });

  expect(listRecords(await fetchSummary(admin, incidentId), 'crewMembership')).toMatchObject([
    { unitOnSceneId: null, checkedOutAt: null },
  ]);
});

test('a new status ends the assignment', async () => {
  const { admin, incidentId, putUnit } = await createScene();
  const { unitOnSceneId } = (await putUnit({})).body;
  const assignmentId = randomUUID();
  await appendEntry(admin, incidentId, {
    changes: [
      updateRecord('assignment', assignmentId, { unitOnSceneId }),
      updateRecord('unitOnScene', unitOnSceneId, { status: 'assigned', assignmentId }),
    ],
  });

  await putUnit({ status: 'rehab' }, unitOnSceneId).expect(200);

  const summary = await fetchSummary(admin, incidentId);
  expect(listRecords(summary, 'unitOnScene')).toMatchObject([
    { status: 'rehab', assignmentId: null },
  ]);
  expect(listRecords(summary, 'assignment')).toMatchObject([{ endedAt: TEST_START_TIME }]);
});

test('a unit with an open Mayday is not released', async () => {
  const { admin, incidentId, putUnit } = await createScene();
  const { unitOnSceneId } = (await putUnit({})).body;
  await appendEntry(admin, incidentId, {
    changes: [updateRecord('mayday', randomUUID(), { unitOnSceneId })],
  });

  await putUnit({ status: 'released' }).expect(409);
});

test('assigned is refused, because it needs a task', async () => {
  const { putUnit } = await createScene();

  await putUnit({ status: 'assigned' }).expect(400);
});

test("another department's unit and member are unknown", async () => {
  const { putUnit } = await createScene();
  const { admin: otherDepartmentAdmin } = await createTestDepartment(server);

  await putUnit({}, await createUnit(otherDepartmentAdmin, 'Engine 9')).expect(404);
  await putUnit({ crewMemberIds: [otherDepartmentAdmin.member.id] }).expect(404);
});

test('a closed incident answers 409', async () => {
  const { admin, incidentId, putUnit } = await createScene();
  await closeIncident(admin, incidentId);

  await putUnit({}).expect(409);
});
