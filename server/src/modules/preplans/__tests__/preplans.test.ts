import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { files } from '../../../db/schema/files.js';
import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  buildAddressOverlay,
  buildPdf,
  createPreplan,
  fetchHydrants,
  fetchPreplans,
  uploadFile,
} from '../../../testing/test-uploads.js';

const PLAN = {
  kind: 'plan',
  name: 'Alder Apartments',
  address: '418 Alder St',
  lat: '42.1',
  lon: '-71.1',
  hazardNote: 'Truss floor',
} as const;
const OVERLAY = { kind: 'overlay' } as const;
const LINE = {
  type: 'LineString',
  coordinates: [
    [-71.1, 42.1],
    [-71.2, 42.2],
  ],
};
const SQUARE = {
  type: 'Polygon',
  coordinates: [
    [
      [-71, 42],
      [-71, 42.1],
      [-71.1, 42.1],
      [-71, 42],
    ],
  ],
};

const server = useTestServer();
let department: TestDepartment;
let admin: TestUser;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

function buildOverlay(geometries: unknown[], properties: object = {}): string {
  const features = geometries.map((geometry) => ({ type: 'Feature', geometry, properties }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function countStoredFiles(): Promise<number> {
  return server.dependencies.database.$count(files, eq(files.departmentId, department.id));
}

describe('a building plan', () => {
  it('is listed with its details and page count', async () => {
    await createPreplan(admin, await buildPdf(2), PLAN);

    expect(await fetchPreplans(admin)).toMatchObject([
      { ...PLAN, lat: 42.1, lon: -71.1, itemCount: 2 },
    ]);
  });

  it('is downloaded unchanged by any member', async () => {
    const pdf = await buildPdf(1);
    const { fileUrl } = await createPreplan(admin, pdf, PLAN);
    const member = await department.signIn('member');

    const response = await member.api.get(fileUrl).responseType('blob').expect(200);

    expect(response.body).toEqual(pdf);
  });

  it('keeps its details and drops the old file when replaced', async () => {
    const { id } = await createPreplan(admin, await buildPdf(1), PLAN);

    await createPreplan(admin, await buildPdf(3), { kind: 'plan', replacesId: id });

    expect(await fetchPreplans(admin)).toMatchObject([
      { name: PLAN.name, hazardNote: PLAN.hazardNote, itemCount: 3 },
    ]);
    expect(await countStoredFiles()).toBe(1);
  });

  it('survives a replacement that is not a PDF', async () => {
    const preplan = await createPreplan(admin, await buildPdf(1), PLAN);

    await uploadFile(admin, '<html></html>', { kind: 'plan', replacesId: preplan.id }).expect(422);

    expect(await fetchPreplans(admin)).toEqual([preplan]);
  });

  it('is refused with a latitude but no longitude', async () => {
    await uploadFile(admin, await buildPdf(1), { kind: 'plan', lat: '42.1' }).expect(400);
  });

  it('can have its details edited', async () => {
    const { id } = await createPreplan(admin, await buildPdf(1), PLAN);

    await admin.api.patch(`/preplans/${id}`).send({ hazardNote: 'Solar panels' }).expect(200);

    expect(await fetchPreplans(admin)).toMatchObject([
      { name: PLAN.name, hazardNote: 'Solar panels' },
    ]);
  });

  it('is hidden from another department', async () => {
    const { id, fileUrl } = await createPreplan(admin, await buildPdf(1), PLAN);
    const { admin: otherAdmin } = await createTestDepartment(server);

    await otherAdmin.api.get(fileUrl).expect(404);
    await otherAdmin.api.delete(`/preplans/${id}`).expect(404);
    await uploadFile(otherAdmin, await buildPdf(1), { kind: 'plan', replacesId: id }).expect(404);
  });
});

describe('an overlay', () => {
  it.each([
    ['streets', buildOverlay([LINE], { Street: 'Antrim St' })],
    ['buildings', buildOverlay([SQUARE])],
    ['parks', buildOverlay([SQUARE], { NAME: 'Cooper Park' })],
    ['addresses', buildAddressOverlay([['91 Antrim St', -71.1, 42.1]])],
  ])('is detected as %s', async (overlayType, content) => {
    expect(await createPreplan(admin, content, OVERLAY)).toMatchObject({ overlayType });
  });

  it('reaches devices with a label and no other property', async () => {
    const { fileUrl } = await createPreplan(
      admin,
      buildAddressOverlay([['91 Antrim St', -71.1, 42.1]]),
      OVERLAY,
    );

    const response = await admin.api.get(fileUrl).expect(200);

    expect(response.text).toContain('"properties":{"label":"91"}');
  });

  it('reports a broken feature and keeps the others', async () => {
    const response = await uploadFile(admin, buildOverlay([LINE, null]), OVERLAY).expect(200);

    expect(response.body).toMatchObject({ importedCount: 1, rowErrors: [{ lineNumber: 2 }] });
  });

  it.each([
    ['projectedCoordinates', buildOverlay([{ type: 'Point', coordinates: [-9810447, 5221416] }])],
    ['fileNotGeoJson', 'lat,lon\n42.1,-71.1'],
    ['fileEmpty', buildOverlay([])],
  ])('is refused with %s', async (code, content) => {
    expect((await uploadFile(admin, content, OVERLAY).expect(422)).body).toMatchObject({ code });
  });
});

describe('deleting a hydrant file', () => {
  it('removes its hydrants and its stored copy, and is audited', async () => {
    const { id } = await createPreplan(admin, 'lat,lon,gpm\n42.1,-71.1,900', {
      kind: 'hydrants',
      name: 'north.csv',
    });

    await admin.api.delete(`/preplans/${id}`).expect(204);

    expect(await fetchHydrants(admin)).toEqual([]);
    expect(await countStoredFiles()).toBe(0);
    expect((await admin.api.get('/audit-events')).text).toContain(
      'Deleted the hydrant file north.csv',
    );
  });
});
