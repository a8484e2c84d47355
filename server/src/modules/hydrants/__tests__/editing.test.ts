import { beforeEach, describe, expect, it } from 'vitest';

import { getOnlyRow } from '../../../db/database.js';
import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createPreplan, fetchHydrants } from '../../../testing/test-uploads.js';

const HYDRANTS = { kind: 'hydrants' } as const;
const ONE_HYDRANT = 'id,lat,lon,gpm\nH-1,42.1,-71.1,1200';

const server = useTestServer();
let department: TestDepartment;
let admin: TestUser;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

async function createHydrantPath(): Promise<string> {
  await createPreplan(admin, ONE_HYDRANT, HYDRANTS);
  return `/hydrants/${getOnlyRow(await fetchHydrants(admin)).id}`;
}

describe('editing', () => {
  it('keeps a hydrant that an admin marked out of service that way through an import', async () => {
    await admin.api
      .patch(await createHydrantPath())
      .send({ isInService: false })
      .expect(200);

    await createPreplan(admin, ONE_HYDRANT, HYDRANTS);

    expect(await fetchHydrants(admin)).toMatchObject([{ isInService: false }]);
  });

  it('does not duplicate a moved hydrant when its file is imported again', async () => {
    await admin.api
      .patch(await createHydrantPath())
      .send({ lat: 42.1005 })
      .expect(200);

    await createPreplan(admin, ONE_HYDRANT, HYDRANTS);

    expect(await fetchHydrants(admin)).toMatchObject([{ lat: 42.1005 }]);
  });

  it('refuses a flow above 10,000', async () => {
    await admin.api
      .patch(await createHydrantPath())
      .send({ gpm: 10_001 })
      .expect(400);
  });

  it('deletes a hydrant', async () => {
    await admin.api.delete(await createHydrantPath()).expect(204);

    expect(await fetchHydrants(admin)).toEqual([]);
  });

  it("hides one department's hydrants from another", async () => {
    const path = await createHydrantPath();
    const { admin: otherAdmin } = await createTestDepartment(server);

    await otherAdmin.api.patch(path).send({ gpm: 100 }).expect(404);
    await otherAdmin.api.delete(path).expect(404);
    expect(await fetchHydrants(otherAdmin)).toEqual([]);
  });
});
