import { describe, expect, test } from 'vitest';

import { appendEntry } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { updateRecord } from '../../log/build-change.js';
import { listRecords } from '../../log/summary.js';
import { createStation, listCrewNames } from './station.js';

const server = useTestServer();

describe('crews', () => {
  test('a roster unit with no crew in the message takes its crew on duty', async () => {
    const { reportEngine } = await createStation(server);

    expect(listCrewNames(await reportEngine())).toEqual(['Dana Morgan']);
  });

  test('names match the roster in either order, and others come in as external', async () => {
    const { admin, reportEngine } = await createStation(server);

    const summary = await reportEngine({
      crew: ['MORGAN, DANA', { name: 'Pat Doe', rank: 'Captain' }],
    });

    expect(listRecords(summary, 'crewMembership')).toMatchObject([
      { memberId: admin.member.id, name: 'Dana Morgan' },
      { memberId: null, name: 'Pat Doe', rank: 'Captain' },
    ]);
  });

  test('external people who share a name are all counted', async () => {
    const { dispatch } = await createStation(server);

    const summary = await dispatch({
      units: [
        { callSign: 'L8', crew: ['Smith', 'Smith'] },
        { callSign: 'L9', crew: ['Smith'] },
      ],
    });

    expect(listRecords(summary, 'crewMembership')).toHaveLength(3);
  });

  test('a person whom CAD names on one unit is not also on their duty unit', async () => {
    const { dispatch } = await createStation(server);

    const summary = await dispatch({
      units: [{ callSign: 'E1' }, { callSign: 'L9', crew: ['Dana Morgan'] }],
    });

    expect([listCrewNames(summary), listCrewNames(summary, 'L9')]).toEqual([[], ['Dana Morgan']]);
  });

  test("CAD's crew replaces the duty crew of a unit that is en route", async () => {
    const { reportEngine } = await createStation(server);
    await reportEngine();

    expect(listCrewNames(await reportEngine({ crew: ['Pat Doe'] }))).toEqual(['Pat Doe']);
  });

  test('CAD takes nobody off a unit that has arrived', async () => {
    const { reportEngine } = await createStation(server);
    await reportEngine({ status: 'onScene' });

    expect(listCrewNames(await reportEngine({ crew: ['Pat Doe'] }))).toEqual([
      'Dana Morgan',
      'Pat Doe',
    ]);
  });

  test('CAD leaves alone a crew that the IC has changed', async () => {
    const { admin, reportEngine } = await createStation(server);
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
