import { randomUUID } from 'node:crypto';

import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import { buildUnit, getUnit } from '@dev/testing/builders/units';

import {
  createUnit,
  exportIncident,
  linkCad,
  postDispatch,
  updateSceneUnit,
} from '@/api/generated/sdk.gen';
import { closeIncident } from '@/domain/closing/close-incident';
import type { IncidentState } from '@/domain/log/types';
import { addUnits } from '@/domain/units/add-units';
import { setUnitStatus } from '@/domain/units/set-unit-status';

import { expect, test } from './support/fixtures';

/** The state of Engine 1, in terms that do not depend on when the last entry was written. */
function describeEngine(state: IncidentState): object {
  const { status, task, timerStartedAt } = getUnit(state, 'Engine 1');
  return {
    status,
    task,
    isTimerRestarted: timerStartedAt === state.entries.at(-1)?.at,
    entryCount: state.entries.length,
  };
}

const ARRIVAL = { status: 'onScene', task: null, isTimerRestarted: true, entryCount: 3 };

test.describe('an en route unit that arrives has the same state and one more entry', () => {
  const unit = { callSign: 'Engine 1', crew: [] };

  test('when a device or the unit endpoint reports it', async ({ admin }) => {
    const { client } = admin;
    const unitId = randomUUID();
    await createUnit({
      client,
      body: { id: unitId, callSign: unit.callSign, type: 'engine', capacity: 4 },
    });
    const [onDevice, onServer] = await Promise.all([
      startSeededIncident(admin),
      startSeededIncident(admin),
    ]);
    for (const incident of [onDevice, onServer]) {
      incident.run(addUnits, { units: [{ ...unit, unitId }], status: 'enroute' });
    }

    onDevice.run(setUnitStatus, {
      unitOnSceneId: getUnit(onDevice.getState(), 'Engine 1').id,
      status: 'onScene',
    });
    await Promise.all([onDevice.upload(), onServer.upload()]);
    await updateSceneUnit({
      client,
      path: { incidentId: onServer.id, unitId },
      body: { status: 'onScene' },
    });

    expect(describeEngine(await fetchIncidentState(admin, onDevice.id))).toEqual(ARRIVAL);
    expect(describeEngine(await fetchIncidentState(admin, onServer.id))).toEqual(ARRIVAL);
  });

  test('when CAD reports it', async ({ admin }) => {
    const { client, department } = admin;
    const key = randomUUID();
    await linkCad({ client, body: { key } });
    const dispatchedAt = new Date(Date.now() - 60_000).toISOString();

    async function reportStatus(status: string): Promise<IncidentState> {
      const { data } = await postDispatch({
        client,
        path: { departmentId: department.id },
        headers: { Authorization: `Bearer ${key}` },
        body: {
          dispatchId: '1',
          type: 'FIRE',
          address: '9 Elm Street',
          dispatchedAt,
          units: [{ callSign: unit.callSign, status }],
        },
      });
      return fetchIncidentState(admin, data.incidentId ?? '');
    }
    const { entries } = await reportStatus('enroute');

    expect(describeEngine(await reportStatus('onScene'))).toEqual({
      ...ARRIVAL,
      entryCount: entries.length + 1,
    });
  });
});

test('a 16-hour fire with 36 units exports in time order across midnight', async ({ admin }) => {
  const minutesAgo = (Date.now() - Date.parse('2026-02-13T20:10:30-08:00')) / 60_000;
  const incident = await startSeededIncident(admin, { minutesAgo });
  // Written unit by unit, so the upload order is not the time order. Every sixth never arrives.
  for (let index = 0; index < 36; index += 1) {
    const callSign = `Engine ${index + 1}`;
    incident.run(addUnits, { units: [buildUnit(callSign)], status: 'enroute' }, 1 + index * 10);
    const unitOnSceneId = getUnit(incident.getState(), callSign).id;
    if (index % 6 !== 5)
      incident.run(setUnitStatus, { unitOnSceneId, status: 'onScene' }, 8 + index * 10);
    incident.run(setUnitStatus, { unitOnSceneId, status: 'released' }, 950 - index * 15);
  }
  incident.run(closeIncident, undefined, 960);
  await incident.upload();

  const { data } = await exportIncident({
    client: admin.client,
    path: { incidentId: incident.id },
    query: { format: 'csv' },
    responseType: 'text',
  });

  const times = String(data)
    .trim()
    .split('\r\n')
    .slice(1)
    .map((row) => row.slice(0, 16).replace('T', ' '));
  expect(times).toHaveLength(2 + 36 * 2 + 30);
  expect(times).toEqual([...times].sort());
  expect([times[0], times.at(-1)]).toEqual(['2026-02-13 20:10', '2026-02-14 12:10']);
});
