import { readdirSync, readFileSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { newSessionSchema } from '../modules/auth/schemas.js';
import { incidentListSchema } from '../modules/incidents/schemas.js';
import { decryptKey } from '../modules/integrations/keys.js';
import { findIntegration } from '../modules/integrations/queries.js';
import { storedLogEntrySchema } from '../modules/log/schemas.js';
import { hasValidSignature } from '../modules/log/signature.js';
import { createTestDatabase, type TestDatabase } from '../testing/test-database.js';
import { type ApiClient, TestServer } from '../testing/test-server.js';

// Each fixture is a released version's database, made by dev/create-upgrade-fixture.ts with the
// development secrets below. Every later version must migrate and serve it.
const FIXTURE_DIRECTORY = new URL('upgrade-fixtures/', import.meta.url);
const SECRET_KEY = 'development-only-secret-key-0123456789';
const CREDENTIALS = { email: 'chief@bugle.test', password: 'bugle-demo' };
const CAD_KEY = 'bugle-demo-cad-key-0001';
const EOC_KEY = 'bugle-demo-eoc-key-0001';

describe.each(readdirSync(FIXTURE_DIRECTORY))('the database %s', (fileName) => {
  const server = new TestServer({ SECRET_KEY });
  let database: TestDatabase;
  let api: ApiClient;
  let departmentId: string;
  let incidentId: string;

  beforeAll(async () => {
    database = await createTestDatabase({
      dump: readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8'),
    });
    await server.start(database.url);
    const session = newSessionSchema.parse(
      (await server.api.post('/auth/session').send(CREDENTIALS)).body,
    );
    api = server.api.auth(session.token, { type: 'bearer' });
    departmentId = session.department.id;
    incidentId =
      incidentListSchema.parse((await api.get('/incidents?search=Alder')).body).incidents[0]?.id ??
      '';
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  test('keeps its settings and hydrants', async () => {
    expect((await api.get('/settings')).body.units).toMatchObject([{ callSign: 'Engine 5' }]);
    expect((await api.get('/hydrants')).body.hydrants).toMatchObject([{ gpm: 1200 }]);
  });

  test('serves entries that fit the current schemas and can be recovered after a restore', async () => {
    const entries = storedLogEntrySchema
      .array()
      .parse((await api.get('/sync/snapshot')).body.entries);

    expect(entries).toHaveLength(6);
    expect(entries.filter((entry) => !hasValidSignature(SECRET_KEY, departmentId, entry))).toEqual(
      [],
    );
  });

  test('exports its incident', async () => {
    const response = await api.get(`/export/${incidentId}?format=csv`).expect(200);

    expect(response.text).toContain('Smoke showing from the café');
  });

  test('applies a later dispatch to the same CAD incident', async () => {
    const dispatch = {
      dispatchId: 'F-1',
      type: 'F RES STRUC',
      address: '9 Birch Rd',
      dispatchedAt: '2026-03-14T10:00',
      units: [],
    };

    await server.api
      .post(`/cad/${departmentId}`)
      .auth(CAD_KEY, { type: 'bearer' })
      .send(dispatch)
      .expect(200);

    expect((await api.get('/incidents')).body.incidents).toHaveLength(2);
  });

  test('can still read its EOC key', async () => {
    const integration = await findIntegration(server.dependencies.database, {
      departmentId,
      kind: 'eoc',
    });

    expect(decryptKey(SECRET_KEY, departmentId, integration?.encryptedKey ?? '')).toBe(EOC_KEY);
  });
});
