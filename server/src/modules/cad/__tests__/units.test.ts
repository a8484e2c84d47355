import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { appendEntry, fetchSummary } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { updateRecord } from '../../log/build-change.js';
import type { Change } from '../../log/changes.js';
import { listRecords } from '../../log/summary.js';
import { createStation, getUnit } from './station.js';

const server = useTestServer();

function buildAssignment(unitOnSceneId: string): Change[] {
  const [taskId, assignmentId] = [randomUUID(), randomUUID()];
  return [
    updateRecord('task', taskId, { name: 'Fire attack' }),
    updateRecord('assignment', assignmentId, { unitOnSceneId, taskId }),
    updateRecord('unitOnScene', unitOnSceneId, { status: 'assigned', assignmentId }),
  ];
}

describe('matching', () => {
  test('a roster unit is linked, and an unknown one comes in as external', async () => {
    const { unitId, dispatch } = await createStation(server);

    const summary = await dispatch({ units: [{ callSign: 'ENG 1' }, { callSign: 'E11' }] });

    expect(listRecords(summary, 'unitOnScene')).toMatchObject([
      { unitId, callSign: 'Engine 1', isExternal: false, status: 'enroute' },
      { unitId: null, callSign: 'E11', isExternal: true, type: 'engine' },
    ]);
  });

  test('spellings of one external unit give one unit', async () => {
    const { dispatch } = await createStation(server);
    await dispatch({ units: [{ callSign: 'E07' }, { callSign: 'E-7' }] });

    const summary = await dispatch({ units: [{ callSign: 'ENGINE 7', status: 'onScene' }] });

    expect(listRecords(summary, 'unitOnScene')).toMatchObject([
      { callSign: 'E07', status: 'onScene' },
    ]);
  });

  test('a unit that a later message omits stays', async () => {
    const { dispatch, reportEngine } = await createStation(server);
    await reportEngine();

    expect(getUnit(await dispatch({ units: [{ callSign: 'L2' }] })).status).toBe('enroute');
  });
});

describe('status', () => {
  test('an arrival is one entry, at the time CAD gives', async () => {
    const { reportEngine } = await createStation(server);
    await reportEngine();

    const summary = await reportEngine({ status: 'onScene', statusAt: '2026-03-14T09:58:30' });

    expect(getUnit(summary)).toMatchObject({
      status: 'onScene',
      arrivedAt: '2026-03-14T13:58:30.000Z',
    });
    expect(summary.entries.slice(1)).toMatchObject([
      { kind: 'cadUpdate', text: 'CAD: Engine 1 on scene' },
    ]);
  });

  test('a delayed en route does not take a unit off the scene', async () => {
    const { reportEngine } = await createStation(server);
    await reportEngine({ status: 'onScene' });

    const summary = await reportEngine({ status: 'enroute' });

    expect(getUnit(summary).status).toBe('onScene');
    expect(summary.entries).toHaveLength(1);
  });

  test("a late arrival does not replace the IC's status or time", async () => {
    const { admin, reportEngine } = await createStation(server);
    const first = await reportEngine();
    const fields = { status: 'rehab', arrivedAt: TEST_START_TIME } as const;
    await appendEntry(admin, first.incidentId, {
      changes: [updateRecord('unitOnScene', getUnit(first).id, fields)],
    });
    server.clock.advance(60_000);

    expect(getUnit(await reportEngine({ status: 'onScene' }))).toMatchObject(fields);
  });

  test('a unit with no task is released', async () => {
    const { reportEngine } = await createStation(server);
    await reportEngine({ status: 'onScene' });

    expect(getUnit(await reportEngine({ status: 'clear' }))).toMatchObject({
      status: 'released',
      releasedAt: TEST_START_TIME,
    });
  });

  test('a unit that holds a task is kept, and the log says why', async () => {
    const { admin, reportEngine } = await createStation(server);
    const first = await reportEngine({ status: 'onScene' });
    await appendEntry(admin, first.incidentId, { changes: buildAssignment(getUnit(first).id) });

    const summary = await reportEngine({ status: 'released' });

    expect(getUnit(summary).status).toBe('assigned');
    expect(summary.entries.at(-1)?.text).toBe(
      'CAD: Engine 1 cleared by dispatch but kept on the board (assigned to Fire attack)',
    );
  });

  test('a unit with an open Mayday is kept', async () => {
    const { admin, reportEngine } = await createStation(server);
    const first = await reportEngine({ status: 'onScene' });
    await appendEntry(admin, first.incidentId, {
      changes: [updateRecord('mayday', randomUUID(), { unitOnSceneId: getUnit(first).id })],
    });

    expect(getUnit(await reportEngine({ status: 'released' })).status).toBe('onScene');
  });

  test('a task assigned offline before the release survives it', async () => {
    const { admin, reportEngine } = await createStation(server);
    const first = await reportEngine({ status: 'onScene' });
    server.clock.advance(60_000);
    await reportEngine({ status: 'released' });

    await appendEntry(admin, first.incidentId, {
      at: TEST_START_TIME,
      changes: buildAssignment(getUnit(first).id),
    });

    expect(getUnit(await fetchSummary(admin, first.incidentId)).assignmentId).toEqual(
      expect.any(String),
    );
  });

  test('a released unit returns only with a later statusAt', async () => {
    const { reportEngine } = await createStation(server);
    await reportEngine({ status: 'onScene' });
    await reportEngine({ status: 'released', statusAt: '2026-03-14T09:57:00' });

    expect(getUnit(await reportEngine({ status: 'enroute' })).status).toBe('released');
    expect(
      getUnit(await reportEngine({ status: 'enroute', statusAt: '2026-03-14T09:59:00' })).status,
    ).toBe('enroute');
  });

  test('an unknown status gives a warning, and the dispatch still arrives', async () => {
    const { postDispatch } = await createStation(server);

    const response = await postDispatch({ units: [{ callSign: 'E1', status: 'XQ' }] }).expect(200);

    expect(response.body.warnings).toEqual([
      'units.0.status is unknown and was ignored, received XQ',
    ]);
  });
});
