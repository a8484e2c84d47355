import { describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  buildRecord,
  createRecord,
  fetchAuditTexts,
  fetchSettings,
} from '../../../testing/test-settings.js';
import { loadCrewsOnDuty } from '../crew-on-duty.js';

const server = useTestServer();

describe('shifts', () => {
  it('applies a repeated batch once', async () => {
    const { admin } = await createTestDepartment(server);
    const deletedShiftIds = [await createRecord(admin, 'shifts')];
    const batch = { shifts: [buildRecord('shifts', { label: 'B shift' })], deletedShiftIds };

    await admin.api.post('/shifts/batch').send(batch).expect(204);
    await admin.api.post('/shifts/batch').send(batch).expect(204);

    expect((await fetchSettings(admin)).shifts).toEqual(batch.shifts);
  });

  it('deletes nothing when a shift in the batch is invalid', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'shifts');
    const shifts = [buildRecord('shifts', { end: '2020-01-01T00:00:00Z' })];

    await admin.api
      .post('/shifts/batch')
      .send({ shifts, deletedShiftIds: [id] })
      .expect(422);

    expect((await fetchSettings(admin)).shifts).toMatchObject([{ id }]);
  });

  it("keeps a shift's own assignments when its time changes", async () => {
    const { admin } = await createTestDepartment(server);
    const assignments = [{ memberId: admin.member.id, unitId: null }];
    const id = await createRecord(admin, 'shifts', { assignments });

    await admin.api.patch(`/shifts/${id}`).send({ end: '2026-03-14T19:00:00-04:00' }).expect(204);

    expect((await fetchSettings(admin)).shifts).toMatchObject([
      { end: '2026-03-14T23:00:00.000Z', assignments },
    ]);
  });

  it('refuses one member on two units', async () => {
    const { admin } = await createTestDepartment(server);
    const memberId = admin.member.id;
    const assignments = [
      { memberId, unitId: null },
      { memberId, unitId: await createRecord(admin, 'units') },
    ];

    await admin.api.post('/shifts').send(buildRecord('shifts', { assignments })).expect(400);
  });

  it("audits a deletion with the date in the department's time zone", async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'shifts', { start: '2026-03-15T02:00:00Z' });

    await admin.api.delete(`/shifts/${id}`).expect(204);

    expect(await fetchAuditTexts(admin)).toEqual([
      'Deleted A shift from the calendar (Mar 14, 2026)',
    ]);
  });

  it('omits shifts that ended more than a year ago from the settings', async () => {
    const { admin } = await createTestDepartment(server);

    await createRecord(admin, 'shifts', {
      start: '2025-03-01T12:00:00Z',
      end: '2025-03-02T12:00:00Z',
    });

    expect((await fetchSettings(admin)).shifts).toEqual([]);
  });
});

describe('renaming a platoon', () => {
  it('keeps its assignments', async () => {
    const { admin } = await createTestDepartment(server);
    const assignments = [{ memberId: admin.member.id, unitId: null }];
    const id = await createRecord(admin, 'platoons', { assignments });

    await admin.api.patch(`/platoons/${id}`).send({ label: 'Red' }).expect(204);

    expect((await fetchSettings(admin)).platoons).toEqual([{ id, label: 'Red', assignments }]);
  });

  it.each([
    { label: 'A shift', isOwnShift: true, expectedLabel: 'Red' },
    { label: 'Parade detail', isOwnShift: true, expectedLabel: 'Parade detail' },
    { label: 'A shift', isOwnShift: false, expectedLabel: 'A shift' },
  ])(
    'labels $label as $expectedLabel when isOwnShift is $isOwnShift',
    async ({ label, isOwnShift, expectedLabel }) => {
      const { admin } = await createTestDepartment(server);
      const id = await createRecord(admin, 'platoons', { label: 'A shift' });
      await createRecord(admin, 'shifts', { label, platoonId: isOwnShift ? id : null });

      await admin.api.patch(`/platoons/${id}`).send({ label: 'Red' }).expect(204);

      expect((await fetchSettings(admin)).shifts).toMatchObject([{ label: expectedLabel }]);
    },
  );
});

describe('loadCrewsOnDuty', () => {
  /** Engine 1's default crew is Dana Morgan. A shift puts Sam Bell on it until 11:00 on March 15. */
  async function createStaffedUnit(): Promise<{
    admin: TestUser;
    unitId: string;
    shiftId: string;
  }> {
    const { admin } = await createTestDepartment(server);
    const unitId = await createRecord(admin, 'units', { defaultCrewMemberIds: [admin.member.id] });
    const assignments = [{ memberId: await createRecord(admin, 'members'), unitId }];
    const platoonId = await createRecord(admin, 'platoons', { assignments });
    return { admin, unitId, shiftId: await createRecord(admin, 'shifts', { platoonId }) };
  }

  async function loadCrewNames(
    admin: TestUser,
    unitId: string,
    time: string,
  ): Promise<string[] | undefined> {
    const crews = await loadCrewsOnDuty(
      server.dependencies.database,
      admin.member.departmentId,
      new Date(time),
    );
    return crews.get(unitId)?.map(({ name }) => name);
  }

  it("returns the platoon's crew during its shift", async () => {
    const { admin, unitId } = await createStaffedUnit();

    expect(await loadCrewNames(admin, unitId, '2026-03-15T10:59:59Z')).toEqual(['Sam Bell']);
  });

  it('returns the default crew from the moment that the shift ends', async () => {
    const { admin, unitId } = await createStaffedUnit();

    expect(await loadCrewNames(admin, unitId, '2026-03-15T11:00:00Z')).toEqual(['Dana Morgan']);
  });

  it('leaves out a default crew member whom the shift puts on another unit', async () => {
    const { admin, unitId, shiftId } = await createStaffedUnit();
    const ladderId = await createRecord(admin, 'units', { callSign: 'Ladder 1' });
    const assignments = [{ memberId: admin.member.id, unitId: ladderId }];

    await admin.api.patch(`/shifts/${shiftId}`).send({ assignments }).expect(204);

    expect(await loadCrewNames(admin, unitId, '2026-03-14T12:00:00Z')).toEqual([]);
  });
});
