import { describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  buildRecord,
  createPartnership,
  createRecord,
  fetchAuditTexts,
  fetchSettings,
  fetchSettingsVersion,
  requestPartnership,
} from '../../../testing/test-settings.js';

const server = useTestServer();

interface SharedItem {
  owner: TestUser;
  partner: TestUser;
  partnershipId: string;
  itemId: string;
}

async function createSharedItem(): Promise<SharedItem> {
  const owner = (await createTestDepartment(server)).admin;
  const { id, admin: partner } = await createTestDepartment(server, { adminName: 'Jordan Pike' });
  const partnershipId = await createPartnership(owner, partner);
  const itemId = await createRecord(owner, 'inventory-items', { sharedWithDepartmentIds: [id] });
  return { owner, partner, partnershipId, itemId };
}

describe('inventory', () => {
  it('shows a partner only the name and quantity of shared items', async () => {
    const { owner, partner, itemId } = await createSharedItem();
    await createRecord(owner, 'inventory-items', { name: 'Thermal camera' });

    const response = await partner.api.get('/settings');

    expect(response.body).toHaveProperty('partnerItems', [
      { id: itemId, departmentId: owner.member.departmentId, name: 'Class A foam', qty: 12 },
    ]);
    expect(response.text).not.toMatch(/Thermal camera|Dana Morgan/);
  });

  it('refuses edits and deletion by the partner', async () => {
    const { partner, itemId } = await createSharedItem();

    await partner.api.patch(`/inventory-items/${itemId}`).send({ qty: 0 }).expect(404);
    await partner.api.delete(`/inventory-items/${itemId}`).expect(404);
  });

  it("tells the partner's devices about a change", async () => {
    const { owner, partner, itemId } = await createSharedItem();
    const previousVersion = await fetchSettingsVersion(partner);

    await owner.api.patch(`/inventory-items/${itemId}`).send({ qty: 3 }).expect(204);

    expect(await fetchSettingsVersion(partner)).toBeGreaterThan(previousVersion);
  });

  it('hides an item once it is unshared', async () => {
    const { owner, partner, itemId } = await createSharedItem();

    await owner.api
      .patch(`/inventory-items/${itemId}`)
      .send({ sharedWithDepartmentIds: [] })
      .expect(204);

    expect((await fetchSettings(partner)).partnerItems).toEqual([]);
  });

  it('does not restore a share when a partnership ends and starts again', async () => {
    const { owner, partner, partnershipId } = await createSharedItem();

    await partner.api.delete(`/partners/${partnershipId}`).expect(204);
    await createPartnership(owner, partner);

    expect((await fetchSettings(partner)).partnerItems).toEqual([]);
  });

  it('refuses to share before the partnership is confirmed', async () => {
    const { admin } = await createTestDepartment(server);
    const requester = await createTestDepartment(server);
    await requestPartnership(admin, requester.admin);
    const item = buildRecord('inventory-items', { sharedWithDepartmentIds: [requester.id] });

    const response = await admin.api.post('/inventory-items').send(item);

    expect(response).toMatchObject({ status: 404, body: { code: 'notPartner' } });
  });

  it('audits a repeated deletion once', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'inventory-items');

    await admin.api.delete(`/inventory-items/${id}`).expect(204);
    await admin.api.delete(`/inventory-items/${id}`).expect(204);

    expect(await fetchAuditTexts(admin)).toEqual([
      'Deleted inventory item Class A foam (quantity 12)',
    ]);
  });
});
