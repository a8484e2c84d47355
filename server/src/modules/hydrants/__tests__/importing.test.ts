import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  createPreplan,
  fetchHydrants,
  fetchPreplans,
  uploadFile,
} from '../../../testing/test-uploads.js';

const MAX_BYTES = 5 * 1024 * 1024;
const HYDRANTS = { kind: 'hydrants' } as const;
const ONE_HYDRANT = 'id,lat,lon,gpm\nH-1,42.1,-71.1,1200';
const TWO_HYDRANTS = `${ONE_HYDRANT}\nH-2,42.2,-71.1,800`;

const server = useTestServer();
let department: TestDepartment;
let admin: TestUser;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

async function fetchLabels(): Promise<string[]> {
  return (await fetchHydrants(admin)).map(({ label }) => label);
}

describe('importing', () => {
  it('names a row with no gpm and imports the others', async () => {
    const response = await uploadFile(admin, `${TWO_HYDRANTS}\nH-3,42.3,-71.1,`, HYDRANTS).expect(
      200,
    );

    expect(response.body).toMatchObject({
      importedCount: 2,
      rowErrors: [{ lineNumber: 4, message: 'gpm is missing or zero' }],
    });
    expect(await fetchLabels()).toEqual(['H-1', 'H-2']);
  });

  it('answers 422 with the bad rows and saves nothing when too many fail', async () => {
    const response = await uploadFile(
      admin,
      `${ONE_HYDRANT}\nA,42.3,-71.1,\nB,42.4,-71.1,`,
      HYDRANTS,
    ).expect(422);

    expect(response.body).toMatchObject({
      code: 'tooManyBadRows',
      rowErrors: [{ lineNumber: 3 }, { lineNumber: 4 }],
    });
    expect(await fetchHydrants(admin)).toEqual([]);
  });

  it('colors hydrants by NFPA 291 class, and untested ones gray', async () => {
    const rows = ['499', '500', '999', '1000', '1499', '1500', ''].map(
      (gpm, index) => `${index},42.${index},-71,${gpm}`,
    );

    await createPreplan(admin, ['id,lat,lon,gpm', ...rows].join('\n'), {
      ...HYDRANTS,
      allowMissingFlow: 'true',
    });

    const colors = (await fetchHydrants(admin)).map(({ flowColor }) => flowColor);
    expect(colors).toEqual(['red', 'orange', 'orange', 'green', 'green', 'blue', 'gray']);
  });

  it('creates no duplicates when the same file is imported twice at once', async () => {
    await Promise.all([
      createPreplan(admin, TWO_HYDRANTS, HYDRANTS),
      createPreplan(admin, TWO_HYDRANTS, HYDRANTS),
    ]);

    expect(await fetchLabels()).toEqual(['H-1', 'H-2']);
    expect(await fetchPreplans(admin)).toMatchObject([{ itemCount: 2 }]);
  });

  it('keeps hydrants that share only an id, or only a position', async () => {
    await createPreplan(admin, `${ONE_HYDRANT}\nH-1,42.2,-71.1,900\nH-9,42.1,-71.1,700`, HYDRANTS);

    expect(await fetchLabels()).toEqual(['H-1', 'H-1', 'H-9']);
  });

  it('lists labels by prefix and then by number, with unlabeled hydrants last', async () => {
    const rows = ['', 'N-1', 'H-10', 'H-9'].map((label, index) => `${label},42.${index},-71.1,900`);

    await createPreplan(admin, ['id,lat,lon,gpm', ...rows].join('\n'), HYDRANTS);

    expect(await fetchLabels()).toEqual(['H-9', 'H-10', 'N-1', '']);
  });

  it('imports a repeated row once', async () => {
    await createPreplan(admin, `${ONE_HYDRANT}\nH-1,42.1,-71.1,1200`, HYDRANTS);

    expect(await fetchLabels()).toEqual(['H-1']);
  });

  it('updates the flow of a hydrant that a later file lists again', async () => {
    await createPreplan(admin, ONE_HYDRANT, HYDRANTS);

    await createPreplan(admin, ONE_HYDRANT.replace('1200', '450'), HYDRANTS);

    expect(await fetchHydrants(admin)).toMatchObject([{ gpm: 450, flowColor: 'red' }]);
  });

  it('deletes the hydrants that a replacement file omits', async () => {
    const { id } = await createPreplan(admin, TWO_HYDRANTS, HYDRANTS);

    await createPreplan(admin, ONE_HYDRANT, { ...HYDRANTS, replacesId: id });

    expect(await fetchLabels()).toEqual(['H-1']);
  });

  it('saves nothing when the database fails on a later batch', async () => {
    const { database } = server.dependencies;
    await database.execute(sql`alter table hydrants add constraint test_gpm check (gpm <> 777)`);
    const rows = Array.from(
      { length: 2_500 },
      (_item, index) => `${42 + index / 10_000},-71.1,1000`,
    );
    const consoleError = vi.spyOn(console, 'error').mockImplementation(() => undefined);

    await uploadFile(admin, ['lat,lon,gpm', ...rows, '43,-71.1,777'].join('\n'), HYDRANTS).expect(
      500,
    );

    consoleError.mockRestore();
    expect(await fetchHydrants(admin)).toEqual([]);
    expect(await fetchPreplans(admin)).toEqual([]);
  });

  it('accepts a file of exactly 5 MB', async () => {
    await uploadFile(admin, ONE_HYDRANT.padEnd(MAX_BYTES, `\n${' '.repeat(999)}`), HYDRANTS).expect(
      200,
    );
  });

  it('refuses a file one byte over 5 MB, naming the limit', async () => {
    const response = await uploadFile(admin, ONE_HYDRANT.padEnd(MAX_BYTES + 1), HYDRANTS).expect(
      413,
    );

    expect(response.text).toContain(String(MAX_BYTES));
  });

  it('refuses a mapping that is not JSON', async () => {
    await uploadFile(admin, ONE_HYDRANT, { ...HYDRANTS, mapping: 'lat=y' }).expect(400);
  });

  it('is for admins only', async () => {
    await uploadFile(await department.signIn('officer'), ONE_HYDRANT, HYDRANTS).expect(403);
  });
});

describe('previewing', () => {
  it('shows the mapping and offers an untested import, without saving', async () => {
    const file = Buffer.from('Y,X,Flow\n42.1,-71.1,\n42.2,-71.1,');

    const response = await admin.api
      .post('/hydrants/preview')
      .attach('file', file, 'upload')
      .expect(200);

    expect(response.body).toMatchObject({
      mapping: { lat: 'Y', lon: 'X', gpm: 'Flow' },
      missingFlowCount: 2,
      rejectionCode: 'tooManyBadRows',
      canImportUntested: true,
    });
    expect(await fetchHydrants(admin)).toEqual([]);
  });
});
