import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../../testing/test-clock.js';
import { createTestDepartment } from '../../../../testing/test-department.js';
import {
  buildIncidentChange,
  createTestIncident,
  startIncident,
  tryChange,
  tryIncidentFields,
} from '../../../../testing/test-incident.js';
import { useTestServer } from '../../../../testing/test-server.js';
import { updateRecord } from '../../build-change.js';

const server = useTestServer();
const DELETE = { deletedAt: TEST_START_TIME };
const CLOSE = { status: 'closed', closedAt: TEST_START_TIME } as const;

describe('what no device may write', () => {
  test.each([{ source: 'cad' }, { isSimulation: true }, { isShared: true }] as const)(
    'the incident field %o',
    async (fields) => {
      const { admin, incidentId } = await createTestIncident(server);

      expect(await tryIncidentFields(admin, incidentId, fields)).toBe('forbidden');
    },
  );

  test('a simulation cannot become real', async () => {
    const { admin } = await createTestDepartment(server);
    const incidentId = await startIncident(admin, { isSimulation: true });

    expect(await tryIncidentFields(admin, incidentId, { isSimulation: false })).toBe('forbidden');
  });

  test.each(['transfer', 'resourceRequest', 'dispatch', 'dispatchUnit'] as const)(
    'a %s record',
    async (recordType) => {
      const { admin, incidentId } = await createTestIncident(server);

      expect(await tryChange(admin, incidentId, updateRecord(recordType, randomUUID(), {}))).toBe(
        'forbidden',
      );
    },
  );

  test.each(['mayday', 'missingAlert'] as const)(
    'the deletion of a %s record',
    async (recordType) => {
      const { admin, incidentId } = await createTestIncident(server);

      expect(
        await tryChange(admin, incidentId, updateRecord(recordType, randomUUID(), DELETE)),
      ).toBe('forbidden');
    },
  );

  test("another incident's record", async () => {
    const { admin, incidentId } = await createTestIncident(server);

    expect(
      await tryChange(admin, incidentId, buildIncidentChange(await startIncident(admin), CLOSE)),
    ).toBe('invalidEntry');
  });
});
