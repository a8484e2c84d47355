import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../../testing/test-server.js';
import { listRecords } from '../../log/summary.js';
import { listTemplates } from '../../templates/queries.js';
import { createLinkedCad, type LinkedCad } from './linked-cad.js';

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
