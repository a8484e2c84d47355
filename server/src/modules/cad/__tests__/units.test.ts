import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { appendEntry, fetchSummary } from '../../../testing/test-incident.js';
import { createUnit } from '../../../testing/test-roster.js';
import { useTestServer } from '../../../testing/test-server.js';
import { updateRecord } from '../../log/build-change.js';
import type { Change } from '../../log/changes.js';
import { type IncidentSummary, listRecords } from '../../log/summary.js';
import { listCrew, type UnitRecord } from '../../scene-units/unit-records.js';
import type { DispatchedUnit } from '../schemas.js';
import { createLinkedCad } from './linked-cad.js';

const server = useTestServer();

function getUnit(summary: IncidentSummary, callSign = 'Engine 1'): UnitRecord {
  const unit = listRecords(summary, 'unitOnScene').find((record) => record.callSign === callSign);
  if (!unit) throw new Error(`No unit has callSign ${callSign}`);
  return unit;
}

function listCrewNames(summary: IncidentSummary, callSign?: string): unknown[] {
  return listCrew(summary, getUnit(summary, callSign).id).map(({ name }) => name);
}

function buildAssignment(unitOnSceneId: string): Change[] {
  const [taskId, assignmentId] = [randomUUID(), randomUUID()];
  return [
    updateRecord('task', taskId, { name: 'Fire attack' }),
    updateRecord('assignment', assignmentId, { unitOnSceneId, taskId }),
    updateRecord('unitOnScene', unitOnSceneId, { status: 'assigned', assignmentId }),
  ];
}

/** A linked department whose Engine 1 has Dana Morgan as its default crew. */
async function createStation() {
  const cad = await createLinkedCad(server);
  const unitId = await createUnit(cad.admin, 'Engine 1', {
    defaultCrewMemberIds: [cad.admin.member.id],
  });
  const reportEngine = (report: Partial<DispatchedUnit> = {}): Promise<IncidentSummary> =>
    cad.dispatch({ units: [{ callSign: 'E1', ...report }] });
  return { ...cad, unitId, reportEngine };
}

describe('matching', () => {
  test('a roster unit is linked, and an unknown one comes in as external', async () => {
    const { unitId, dispatch } = await createStation();

    const summary = await dispatch({ units: [{ callSign: 'ENG 1' }, { callSign: 'E11' }] });

    expect(listRecords(summary, 'unitOnScene')).toMatchObject([
      { unitId, callSign: 'Engine 1', isExternal: false, status: 'enroute' },
      { unitId: null, callSign: 'E11', isExternal: true, type: 'engine' },
    ]);
  });

  test('spellings of one external unit give one unit', async () => {
    const { dispatch } = await createStation();
    await dispatch({ units: [{ callSign: 'E07' }, { callSign: 'E-7' }] });

    const summary = await dispatch({ units: [{ callSign: 'ENGINE 7', status: 'onScene' }] });

    expect(listRecords(summary, 'unitOnScene')).toMatchObject([
      { callSign: 'E07', status: 'onScene' },
    ]);
  });

  test('a unit that a later message omits stays', async () => {
    const { dispatch, reportEngine } = await createStation();
    await reportEngine();

    expect(getUnit(await dispatch({ units: [{ callSign: 'L2' }] })).status).toBe('enroute');
  });
});

describe('status', () => {
  test('an arrival is one entry, at the time CAD gives', async () => {
    const { reportEngine } = await createStation();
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
    const { reportEngine } = await createStation();
    await reportEngine({ status: 'onScene' });

    const summary = await reportEngine({ status: 'enroute' });

    expect(getUnit(summary).status).toBe('onScene');
    expect(summary.entries).toHaveLength(1);
  });

  test("a late arrival does not replace the IC's status or time", async () => {
    const { admin, reportEngine } = await createStation();
    const first = await reportEngine();
    const fields = { status: 'rehab', arrivedAt: TEST_START_TIME } as const;
    await appendEntry(admin, first.incidentId, {
      changes: [updateRecord('unitOnScene', getUnit(first).id, fields)],
    });
    server.clock.advance(60_000);

    expect(getUnit(await reportEngine({ status: 'onScene' }))).toMatchObject(fields);
  });

  test('a unit with no task is released', async () => {
    const { reportEngine } = await createStation();
    await reportEngine({ status: 'onScene' });

    expect(getUnit(await reportEngine({ status: 'clear' }))).toMatchObject({
      status: 'released',
      releasedAt: TEST_START_TIME,
    });
  });

  test('a unit that holds a task is kept, and the log says why', async () => {
    const { admin, reportEngine } = await createStation();
    const first = await reportEngine({ status: 'onScene' });
    await appendEntry(admin, first.incidentId, { changes: buildAssignment(getUnit(first).id) });

    const summary = await reportEngine({ status: 'released' });

    expect(getUnit(summary).status).toBe('assigned');
    expect(summary.entries.at(-1)?.text).toBe(
      'CAD: Engine 1 cleared by dispatch but kept on the board (assigned to Fire attack)',
    );
  });

  test('a unit with an open Mayday is kept', async () => {
    const { admin, reportEngine } = await createStation();
    const first = await reportEngine({ status: 'onScene' });
    await appendEntry(admin, first.incidentId, {
      changes: [updateRecord('mayday', randomUUID(), { unitOnSceneId: getUnit(first).id })],
    });

    expect(getUnit(await reportEngine({ status: 'released' })).status).toBe('onScene');
  });

  test('a task assigned offline before the release survives it', async () => {
    const { admin, reportEngine } = await createStation();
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
    const { reportEngine } = await createStation();
    await reportEngine({ status: 'onScene' });
    await reportEngine({ status: 'released', statusAt: '2026-03-14T09:57:00' });

    expect(getUnit(await reportEngine({ status: 'enroute' })).status).toBe('released');
    expect(
      getUnit(await reportEngine({ status: 'enroute', statusAt: '2026-03-14T09:59:00' })).status,
    ).toBe('enroute');
  });

  test('an unknown status gives a warning, and the dispatch still arrives', async () => {
    const { postDispatch } = await createStation();

    const response = await postDispatch({ units: [{ callSign: 'E1', status: 'XQ' }] }).expect(200);

    expect(response.body.warnings).toEqual([
      'units.0.status is unknown and was ignored, received XQ',
    ]);
  });
});

describe('crews', () => {
  test('a roster unit with no crew in the message takes its crew on duty', async () => {
    const { reportEngine } = await createStation();

    expect(listCrewNames(await reportEngine())).toEqual(['Dana Morgan']);
  });

  test('names match the roster in either order, and others come in as external', async () => {
    const { admin, reportEngine } = await createStation();

    const summary = await reportEngine({
      crew: ['MORGAN, DANA', { name: 'Pat Doe', rank: 'Captain' }],
    });

    expect(listRecords(summary, 'crewMembership')).toMatchObject([
      { memberId: admin.member.id, name: 'Dana Morgan' },
      { memberId: null, name: 'Pat Doe', rank: 'Captain' },
    ]);
  });

  test('external people who share a name are all counted', async () => {
    const { dispatch } = await createStation();

    const summary = await dispatch({
      units: [
        { callSign: 'L8', crew: ['Smith', 'Smith'] },
        { callSign: 'L9', crew: ['Smith'] },
      ],
    });

    expect(listRecords(summary, 'crewMembership')).toHaveLength(3);
  });

  test('a person whom CAD names on one unit is not also on their duty unit', async () => {
    const { dispatch } = await createStation();

    const summary = await dispatch({
      units: [{ callSign: 'E1' }, { callSign: 'L9', crew: ['Dana Morgan'] }],
    });

    expect([listCrewNames(summary), listCrewNames(summary, 'L9')]).toEqual([[], ['Dana Morgan']]);
  });

  test("CAD's crew replaces the duty crew of a unit that is en route", async () => {
    const { reportEngine } = await createStation();
    await reportEngine();

    expect(listCrewNames(await reportEngine({ crew: ['Pat Doe'] }))).toEqual(['Pat Doe']);
  });

  test('CAD takes nobody off a unit that has arrived', async () => {
    const { reportEngine } = await createStation();
    await reportEngine({ status: 'onScene' });

    expect(listCrewNames(await reportEngine({ crew: ['Pat Doe'] }))).toEqual([
      'Dana Morgan',
      'Pat Doe',
    ]);
  });

  test('CAD leaves alone a crew that the IC has changed', async () => {
    const { admin, reportEngine } = await createStation();
    const first = await reportEngine({ crew: ['Dana Morgan', 'Pat Doe'] });
    const personId = listRecords(first, 'crewMembership')[1]?.id ?? '';
    await appendEntry(admin, first.incidentId, {
      changes: [updateRecord('crewMembership', personId, { unitOnSceneId: null })],
    });

    expect(listCrewNames(await reportEngine({ crew: ['Pat Doe', 'Lee Chan'] }))).toEqual([
      'Dana Morgan',
    ]);
  });
});
