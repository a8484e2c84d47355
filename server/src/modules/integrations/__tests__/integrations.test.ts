import { expect, test } from 'vitest';

import { integrations } from '../../../db/schema/integrations.js';
import { createTestDepartment } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { CAD_KEY, createLinkedCad } from '../../cad/__tests__/linked-cad.js';
import { useStubEoc } from '../../eoc/__tests__/stub-eoc.js';
import { decryptKey, encryptKey } from '../keys.js';

const NEW_KEY = 'another-key-for-tests-9876543210';
const eoc = await useStubEoc();
const server = useTestServer({
  EOC_ALLOWED_ORIGINS: eoc.origin,
  PUBLIC_URL: 'https://bugle.example.org/',
});

test('keys appear in no response, table row or log line', async () => {
  const { admin, postDispatch } = await createLinkedCad(server);
  await admin.api.put('/integrations/eoc').send({ url: eoc.origin, key: NEW_KEY }).expect(204);
  await postDispatch();

  const responses = await Promise.all(
    ['/integrations', '/settings', '/audit-events', '/sync/snapshot'].map((path) =>
      admin.api.get(path),
    ),
  );
  const rows = await server.dependencies.database.select().from(integrations);

  const serializedOutput = JSON.stringify([
    responses.map(({ text }) => text),
    rows,
    server.logLines,
  ]);
  expect(serializedOutput).not.toContain(CAD_KEY);
  expect(serializedOutput).not.toContain(NEW_KEY);
});

test('shows where CAD posts and what it sent last', async () => {
  const { id, admin, postDispatch } = await createLinkedCad(server);

  await postDispatch();

  expect((await admin.api.get('/integrations')).body).toMatchObject({
    dispatchUrl: `https://bugle.example.org/cad/${id}`,
    cad: { lastMessage: { text: 'F RES STRUC at 418 Alder St' }, lastError: null },
    eoc: null,
  });
});

test('replacing the key ends the old one at once', async () => {
  const { admin, postDispatch } = await createLinkedCad(server);

  await admin.api.put('/integrations/cad').send({ key: NEW_KEY }).expect(204);

  await postDispatch().expect(401);
  await postDispatch({}, NEW_KEY).expect(200);
});

test('unlinking ends the key', async () => {
  const { admin, postDispatch } = await createLinkedCad(server);

  await admin.api.delete('/integrations/cad').expect(204);

  await postDispatch().expect(401);
});

test('linking, replacing and unlinking are audited', async () => {
  const { admin } = await createLinkedCad(server);
  await admin.api.put('/integrations/cad').send({ key: NEW_KEY });
  await admin.api.delete('/integrations/cad');

  expect((await admin.api.get('/audit-events')).body.events).toMatchObject([
    { text: 'Unlinked CAD' },
    { text: 'Replaced the key for CAD' },
    { text: 'Linked CAD', actorName: 'Dana Morgan' },
  ]);
});

test("members' settings say what is linked", async () => {
  const member = await (await createLinkedCad(server)).signIn('member');

  expect((await member.api.get('/settings')).body.linkedIntegrations).toEqual(['cad']);
});

test('a short key is refused without being echoed', async () => {
  const { admin } = await createTestDepartment(server);

  const response = await admin.api
    .put('/integrations/cad')
    .send({ key: 'tiny-secret' })
    .expect(400);

  expect(response.text).not.toContain('tiny-secret');
});

test('a loopback EOC address that is not allowed is refused', async () => {
  const { admin } = await createTestDepartment(server);
  const url = eoc.origin.replace('http:', 'https:');

  const response = await admin.api.put('/integrations/eoc').send({ url, key: NEW_KEY }).expect(400);

  expect(response.body.code).toBe('addressNotAllowed');
});

test.each([
  { status: 200, failure: null },
  { status: 403, failure: { code: 'keyRefused', detail: 'HTTP 403' } },
])('testing an EOC that answers $status reports $failure', async ({ status, failure }) => {
  const { admin } = await createTestDepartment(server);
  await admin.api.put('/integrations/eoc').send({ url: eoc.origin, key: NEW_KEY });
  eoc.reply = { status };

  expect((await admin.api.post('/integrations/eoc/test')).body).toEqual({ failure });
  expect(eoc.calls).toMatchObject([{ body: { event: 'test' } }]);
});

test('an encrypted key opens only with its secret and its department', () => {
  const encryptedKey = encryptKey('secret', 'department', NEW_KEY);

  expect(decryptKey('secret', 'department', encryptedKey)).toBe(NEW_KEY);
  expect(decryptKey('other secret', 'department', encryptedKey)).toBeNull();
  expect(decryptKey('secret', 'other department', encryptedKey)).toBeNull();
});
