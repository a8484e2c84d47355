import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { useStubEoc } from '../modules/eoc/__tests__/stub-eoc.js';
import { buildRequest, collectKnownValues } from '../testing/fuzzing/requests.js';
import { buildValue, getRunParameters, HANG_TIMEOUT_MS } from '../testing/fuzzing/values.js';
import { createPopulatedDepartment } from '../testing/route-access/department-records.js';
import { OPERATIONS } from '../testing/route-access/operations.js';
import { TEST_PASSWORD } from '../testing/test-department.js';
import { buildEntry, createTestIncident, postEntries } from '../testing/test-incident.js';
import { createUnit } from '../testing/test-roster.js';
import { useTestServer } from '../testing/test-server.js';
import { fetchSnapshot } from '../testing/test-sync.js';

const INTEGRATION_KEY = 'integration-key-for-tests';
/** Each request has its own timeout, so the length of a run is not limited. */
const TEST_OPTIONS = { timeout: 0 };
const eoc = await useStubEoc();
const server = useTestServer({ EOC_ALLOWED_ORIGINS: eoc.origin });

/** Returns a department with one of every record, and the values that let requests reach them. */
async function createTarget() {
  const department = await createPopulatedDepartment(server);
  const { admin, ids } = department;
  await admin.api.put('/integrations/cad').send({ key: INTEGRATION_KEY }).expect(204);
  await admin.api
    .put('/integrations/eoc')
    .send({ url: eoc.origin, key: INTEGRATION_KEY })
    .expect(204);
  const { body: link } = await admin.api.post(`/incidents/${ids.incident}/share`).expect(200);
  const getKnownValues = collectKnownValues(department, {
    url: [eoc.origin],
    token: [link.token],
    requestId: [ids.resourceRequest],
    memberId: [admin.member.id, ids.member],
    recordId: [ids.incident, ids.photo, randomUUID(), randomUUID()],
    kind: ['note', 'started'],
    currentPassword: [TEST_PASSWORD],
    timezone: ['UTC', 'Pacific/Chatham'],
    dispatchId: ['1', '2'],
    status: ['enroute', 'onScene', 'staged', 'clear'],
    // A cursor that is behind the log, so that a long poll answers at once.
    cursor: [(await fetchSnapshot(admin)).cursor.replace(/^.*\./, '0..'), 'active_x_y'],
    dispatchedAt: ['2026-03-14 09:00:00', '2026-03-08T02:30', '2999-01-01T00:00:00Z'],
    statusAt: ['2026-03-14T09:10:00', '2026-03-14T09:20:00Z'],
  });
  return { admin, getKnownValues };
}

test.for(OPERATIONS)('$method $path never fails or hangs', TEST_OPTIONS, async (operation) => {
  const { admin, getKnownValues } = await createTarget();
  const token = /^\/(cad|eoc)\/\{departmentId\}/.test(operation.path)
    ? INTEGRATION_KEY
    : admin.token;
  const hasInput = operation.parameters !== undefined || operation.requestBody !== undefined;

  const property = fc.asyncProperty(
    buildRequest(operation, getKnownValues),
    async ({ url, json }) => {
      const response = await server.api[operation.method](url)
        .auth(token, { type: 'bearer' })
        .type('json')
        .timeout(HANG_TIMEOUT_MS)
        .send(json);

      expect(response.status, response.text).toBeLessThan(500);
      if (response.status >= 400 && response.type === 'application/json') {
        expect(response.body).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
      }
    },
  );

  await fc.assert(property, hasInput ? getRunParameters(25) : { numRuns: 1 });
});

test(
  'an incident with arbitrary records can still be exported, shared and updated',
  TEST_OPTIONS,
  async () => {
    const recordIds = Array.from({ length: 6 }, () => randomUUID());
    // Few ids, so that records point at each other, at records of the wrong type, and at none.
    const change = buildValue({ $ref: 'Change' }, 'change', (name) =>
      /Ids?$/.test(name) ? recordIds : undefined,
    );
    const { numRuns = 0, ...parameters } = getRunParameters(50);

    const property = fc.asyncProperty(
      fc.array(change, { minLength: 100, maxLength: 100 }),
      async (changes) => {
        const { admin, incidentId } = await createTestIncident(server);
        const incidentUrl = `/incidents/${incidentId}`;
        const ownChanges = changes.map((item) =>
          JSON.stringify(item).includes('"recordType":"incident"')
            ? Object.assign({}, item, { recordId: incidentId })
            : item,
        );
        await postEntries(
          admin,
          incidentId,
          ownChanges.map((item) => ({
            ...buildEntry(admin, incidentId),
            baseSequence: 0,
            changes: [item],
          })),
        );
        const token = String((await admin.api.post(`${incidentUrl}/share`)).body.token);

        const requests = [
          ...['csv', 'xlsx', 'pdf'].map((format) =>
            admin.api.get(`/export/${incidentId}?format=${format}`),
          ),
          ...[`/shared/${token}`, `/shared/${token}/report`, '/incidents'].map((url) =>
            admin.api.get(url),
          ),
          admin.api
            .put(`${incidentUrl}/units/${await createUnit(admin, 'Engine 1')}`)
            .send({ crewMemberIds: [admin.member.id] }),
        ];
        for (const request of requests) {
          expect((await request.timeout(HANG_TIMEOUT_MS)).status, request.url).toBeLessThan(500);
        }
      },
    );

    await fc.assert(property, { ...parameters, numRuns: Math.ceil(numRuns / 10) });
  },
);

test('JSON nested 100,000 levels deep fails no route', TEST_OPTIONS, async () => {
  const { admin, getKnownValues } = await createTarget();
  const nestedValue = '['.repeat(100_000) + ']'.repeat(100_000);
  const json = `{"entry":${nestedValue},"entries":[{"changes":${nestedValue}}],"units":${nestedValue}}`;

  for (const operation of OPERATIONS.filter(({ requestBody }) => requestBody)) {
    const [request] = fc.sample(buildRequest(operation, getKnownValues), { numRuns: 1, seed: 1 });
    const response = await admin.api[operation.method](request?.url ?? '')
      .type('json')
      .timeout(HANG_TIMEOUT_MS)
      .send(json);

    expect(response.status, operation.title).toBeLessThan(500);
  }
});
