import { describe, expect, test } from 'vitest';

import {
  appendEntry,
  buildIncidentChange,
  closeIncident,
  fetchLog,
} from '../../../testing/test-incident.js';
import { createUnit } from '../../../testing/test-roster.js';
import { useTestServer } from '../../../testing/test-server.js';
import { listRecords } from '../../log/summary.js';
import { listTemplates } from '../../templates/queries.js';
import { CAD_KEY, createLinkedCad, type LinkedCad } from './linked-cad.js';

const server = useTestServer();

async function mapCallType(
  { id, admin }: LinkedCad,
  callType: string,
  incidentType: string,
): Promise<void> {
  const templates = await listTemplates(server.dependencies.database, id);
  const templateId = templates.find((template) => template.incidentType === incidentType)?.id;
  await admin.api.put('/integrations/cad/call-types').send({ callType, templateId }).expect(204);
}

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

describe('call types', () => {
  test('a mapped type copies its template', async () => {
    const cad = await createLinkedCad(server);
    await mapCallType(cad, 'f res  struc', 'Commercial fire');

    const summary = await cad.dispatch();

    expect(summary.incident).toMatchObject({ type: 'Commercial fire', parIntervalMin: 10 });
    expect(listRecords(summary, 'task')).toContainEqual(
      expect.objectContaining({ name: 'Standpipe', riskLevel: 'high' }),
    );
  });

  test("a type with exactly a template's name takes that template", async () => {
    const { dispatch } = await createLinkedCad(server);

    expect((await dispatch({ type: 'STRUCTURE FIRE' })).incident).toMatchObject({
      type: 'Structure fire',
      templateId: expect.any(String),
    });
  });

  test('a template is never guessed from a keyword, and the type is listed for admins', async () => {
    const { admin, dispatch } = await createLinkedCad(server);

    const { incident } = await dispatch({ type: 'ODOR GAS IN STRUCTURE' });

    expect(incident.templateId).toBeUndefined();
    expect((await admin.api.get('/integrations')).body.callTypes).toEqual([
      { callType: 'ODOR GAS IN STRUCTURE', templateId: null },
    ]);
  });

  test('an upgrade to a mapped type brings in its template', async () => {
    const { dispatch } = await createLinkedCad(server);
    await dispatch({ type: 'ALARM' });

    const summary = await dispatch({ type: 'Structure fire' });

    expect(summary.incident.type).toBe('Structure fire');
    expect(listRecords(summary, 'task')).toHaveLength(15);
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

describe('refusals', () => {
  test('a wrong key answers 401 and shows as the last error', async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    await postDispatch({}, 'wrong-key').expect(401);

    expect((await admin.api.get('/integrations')).body.cad.lastError.code).toBe('invalidKey');
  });

  test("a member's session token is not a CAD key", async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    await postDispatch({}, admin.token).expect(401);
  });

  test('an invalid message answers 400 and shows as the last error', async () => {
    const { admin, postDispatch } = await createLinkedCad(server);

    await postDispatch({ dispatchedAt: '02/13/2016 08:14:57 PM' }).expect(400);

    expect((await admin.api.get('/integrations')).body.cad.lastError).toMatchObject({
      code: 'invalidMessage',
      detail: expect.stringContaining('dispatchedAt'),
    });
  });

  test('500 units are accepted and 501 are not', async () => {
    const { dispatch, postDispatch } = await createLinkedCad(server);
    const units = Array.from({ length: 501 }, (_, index) => ({
      callSign: `E${index}`,
      crew: ['Pat Doe'],
    }));

    expect(listRecords(await dispatch({ units: units.slice(1) }), 'unitOnScene')).toHaveLength(500);
    expect((await postDispatch({ units }).expect(400)).body.message).toContain('500');
  });

  test('wrong keys are throttled, and the right key still gets through', async () => {
    const { postDispatch } = await createLinkedCad(server);
    server.clock.advance(60 * 60_000);
    for (let index = 0; index < 20; index += 1) await postDispatch({}, 'wrong-key').expect(401);

    await postDispatch({}, 'wrong-key').expect(429);
    await postDispatch().expect(200);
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
