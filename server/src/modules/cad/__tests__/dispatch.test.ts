import { describe, expect, test } from 'vitest';

import {
  appendEntry,
  buildIncidentChange,
  closeIncident,
  fetchLog,
} from '../../../testing/test-incident.js';
import { createUnit } from '../../../testing/test-roster.js';
import { useTestServer } from '../../../testing/test-server.js';
import { CAD_KEY, createLinkedCad } from './linked-cad.js';

const server = useTestServer();

describe('a first message', () => {
  test("creates a CAD incident with no IC, whose clock starts at dispatch in the department's zone", async () => {
    const { admin, dispatch } = await createLinkedCad(server);

    await dispatch({ lat: 42.37, lon: -71.1 });

    expect((await admin.api.get('/incidents')).body.incidents).toMatchObject([
      {
        source: 'cad',
        type: 'F RES STRUC',
        address: '418 Alder St',
        lat: 42.37,
        icMemberId: null,
        startedAt: '2026-03-14T13:55:00.000Z',
      },
    ]);
  });

  test('is logged as one started entry that names its units', async () => {
    const { admin, dispatch } = await createLinkedCad(server);
    await createUnit(admin, 'Engine 1');

    const { entries } = await dispatch({
      units: [{ callSign: 'E01' }, { callSign: 'L9', status: 'EN ROUTE' }],
    });

    expect(entries).toMatchObject([
      {
        kind: 'started',
        memberId: null,
        text: 'Incident started by CAD: F RES STRUC at 418 Alder St; Engine 1 dispatched; L9 en route',
      },
    ]);
  });

  test.each([{ lat: 0, lon: 0 }, { lat: 42.37 }, { lat: null, lon: null }])(
    '%o gives no pin',
    async (coordinates) => {
      const { dispatch } = await createLinkedCad(server);

      expect((await dispatch(coordinates)).incident.lat).toBeUndefined();
    },
  );

  test('accepts a numeric id and a time with a space', async () => {
    const { dispatch } = await createLinkedCad(server);

    const { incident } = await dispatch({
      dispatchId: 160443238,
      dispatchedAt: '2026-03-14 09:50:00',
    });

    expect(incident.startedAt).toBe('2026-03-14T13:50:00.000Z');
  });

  test('one dispatchId gives separate incidents in two departments', async () => {
    const [first, second] = [await createLinkedCad(server), await createLinkedCad(server)];

    expect((await first.dispatch()).incidentId).not.toBe((await second.dispatch()).incidentId);
  });
});

describe('later messages', () => {
  test('concurrent copies give one incident with one entry', async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postDispatch({ units: [{ callSign: 'E1' }] }).expect(200)),
    );

    expect(new Set(responses.map(({ body }) => String(body.incidentId))).size).toBe(1);
    expect(await fetchLog(admin, responses[0]?.body.incidentId)).toHaveLength(1);
  });

  test('a corrected address updates the incident and drops the old pin', async () => {
    const { dispatch } = await createLinkedCad(server);
    await dispatch({ lat: 42.37, lon: -71.1 });

    expect((await dispatch({ address: '9 Birch Rd' })).incident).toMatchObject({
      address: '9 Birch Rd',
      lat: null,
    });
  });

  test('a delayed copy of an old message does not undo a correction', async () => {
    const { dispatch } = await createLinkedCad(server);
    await dispatch();
    await dispatch({ address: '9 Birch Rd' });

    expect((await dispatch()).incident.address).toBe('9 Birch Rd');
  });

  test("CAD's new address is logged but does not replace the IC's", async () => {
    const { admin, dispatch } = await createLinkedCad(server);
    const { incidentId } = await dispatch();
    await appendEntry(admin, incidentId, {
      changes: [buildIncidentChange(incidentId, { address: '420 Alder St' })],
    });

    const { incident, entries } = await dispatch({ address: '9 Birch Rd' });

    expect(incident.address).toBe('420 Alder St');
    expect(entries.at(-1)?.text).toBe('CAD: address is now 9 Birch Rd');
  });

  test('a closed incident ignores them and says so', async () => {
    const { admin, dispatch, postDispatch } = await createLinkedCad(server);
    const { incidentId } = await dispatch();
    await closeIncident(admin, incidentId);

    const response = await postDispatch({ units: [{ callSign: 'E1' }] }).expect(200);

    expect(response.body).toEqual({ incidentId, warnings: [expect.stringContaining('closed')] });
    expect(await fetchLog(admin, incidentId)).toHaveLength(2);
  });
});

test('a test message shows its matches and creates no incident', async () => {
  const { id, admin } = await createLinkedCad(server);
  await createUnit(admin, 'Engine 1');
  const call = {
    dispatchId: '1',
    type: 'Brush fire',
    address: '',
    dispatchedAt: '2026-03-14T09:55:00',
  };

  const response = await server.api
    .post(`/cad/${id}/test`)
    .auth(CAD_KEY, { type: 'bearer' })
    .send({ ...call, units: [{ callSign: 'E1' }, { callSign: 'E2' }] });

  expect(response.body).toEqual({
    templateName: 'Brush fire',
    units: [
      { callSign: 'E1', rosterCallSign: 'Engine 1' },
      { callSign: 'E2', rosterCallSign: null },
    ],
  });
  expect((await admin.api.get('/incidents')).body.incidents).toEqual([]);
});
