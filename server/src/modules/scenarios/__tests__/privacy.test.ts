import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { JPEG_IMAGE } from '../../../testing/route-access/department-records.js';
import {
  buildExampleRequest,
  listNamedKinds,
} from '../../../testing/route-access/example-request.js';
import { OPERATIONS } from '../../../testing/route-access/operations.js';
import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import {
  appendEntry,
  buildStartedEntry,
  postEntry,
  tryEntry,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { initializeRecord } from '../../log/build-change.js';
import type { LogEntry } from '../../log/schemas.js';

const server = useTestServer();
const PHOTO_ID = randomUUID();
const REQUEST_ID = randomUUID();
let department: TestDepartment;
let trainee: TestUser;
let startedEntry: LogEntry;
let simulationId: string;
let photoPath: string;

beforeEach(async () => {
  department = await createTestDepartment(server);
  trainee = await department.signIn('member', { deviceId: 'tablet-1' });
  startedEntry = buildStartedEntry(trainee, { isSimulation: true });
  simulationId = startedEntry.incidentId;
  photoPath = `/incidents/${simulationId}/photos/${PHOTO_ID}`;
  await trainee.api.post('/incidents').send({ entry: startedEntry }).expect(200);
  await appendEntry(trainee, simulationId, { changes: [initializeRecord('photo', PHOTO_ID, {})] });
});

describe("another member's simulation", () => {
  const SIMULATION_KINDS = ['incident', 'offeredIncident', 'resourceRequest'];
  const operations = OPERATIONS.filter(
    (operation) =>
      operation.access !== 'public' &&
      operation.operationId !== 'createIncident' &&
      listNamedKinds(operation).some((kind) => SIMULATION_KINDS.includes(kind)),
  );

  it.each(operations)('answers $title from an admin with 404', async (operation) => {
    const draft = { incidentId: simulationId, resourceType: 'Engine', qty: 1, isDraft: true };
    await trainee.api
      .post('/eoc/requests')
      .send({ id: REQUEST_ID, ...draft })
      .expect(200);
    await trainee.api.put(photoPath).type('image/jpeg').send(JPEG_IMAGE).expect(204);
    const ids: Record<string, string> = { photo: PHOTO_ID, resourceRequest: REQUEST_ID };
    const { url, contentType, body } = buildExampleRequest(
      operation,
      (kind) => ids[kind] ?? simulationId,
    );

    const request = department.admin.api[operation.method](url).type(contentType).send(body);

    await request.expect(404, /(Incident|Resource request) \S+ does not exist/);
  });

  it('is not returned for a repeat of its first entry', async () => {
    await department.admin.api.post('/incidents').send({ entry: startedEntry }).expect(409);
  });
});

describe("the next member on the trainee's device", () => {
  let nextMember: TestUser;

  beforeEach(async () => {
    nextMember = await department.signIn('member', { deviceId: 'tablet-1' });
  });

  it("starts the trainee's queued simulation", async () => {
    const entry = buildStartedEntry(trainee, { isSimulation: true });

    const response = await nextMember.api.post('/incidents').send({ entry }).expect(200);

    expect(response.body.incident.createdByMemberId).toBe(trainee.member.id);
  });

  it('repeats a first entry whose response was lost', async () => {
    await nextMember.api.post('/incidents').send({ entry: startedEntry }).expect(200);
  });

  it("uploads the trainee's queued entries", async () => {
    const memberId = trainee.member.id;

    expect(await postEntry(nextMember, simulationId, { memberId })).toMatchObject({
      entry: { memberId },
    });
  });

  it("uploads the trainee's photos", async () => {
    await nextMember.api.put(photoPath).type('image/jpeg').send(JPEG_IMAGE).expect(204);
  });

  it('cannot add an entry of their own', async () => {
    expect(await tryEntry(nextMember, simulationId)).toBe('notFound');
  });

  it('cannot read the log', async () => {
    await nextMember.api.get(`/incidents/${simulationId}/log`).expect(404);
  });
});
