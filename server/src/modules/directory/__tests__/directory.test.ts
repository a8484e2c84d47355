import { describe, expect, it } from 'vitest';

import { getOnlyRow } from '../../../db/database.js';
import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createRecord, fetchSettings } from '../../../testing/test-settings.js';

const server = useTestServer();

describe('GET /members', () => {
  it('gives an authSubject only to a member who can sign in', async () => {
    const { admin } = await createTestDepartment(server);
    const rosterOnlyId = await createRecord(admin, 'members');

    const response = await admin.api.get('/members').expect(200);

    expect(response.body.members).toMatchObject([
      { id: admin.member.id, authSubject: admin.member.email },
      { id: rosterOnlyId, authSubject: null },
    ]);
  });
});

describe('GET /shifts', () => {
  function createPlatoonOfAdmin(admin: TestUser): Promise<string> {
    const assignments = [{ memberId: admin.member.id, unitId: null }];
    return createRecord(admin, 'platoons', { assignments });
  }

  it("takes memberIds from the shift's platoon", async () => {
    const { id: departmentId, admin } = await createTestDepartment(server);
    await createRecord(admin, 'shifts', { platoonId: await createPlatoonOfAdmin(admin) });

    const response = await admin.api.get('/shifts').expect(200);

    expect(response.body.shifts).toMatchObject([{ departmentId, memberIds: [admin.member.id] }]);
  });

  it("prefers the shift's own assignments", async () => {
    const { admin } = await createTestDepartment(server);
    const memberId = await createRecord(admin, 'members');
    await createRecord(admin, 'shifts', {
      platoonId: await createPlatoonOfAdmin(admin),
      assignments: [{ memberId, unitId: null }],
    });

    const response = await admin.api.get('/shifts').expect(200);

    expect(response.body.shifts).toMatchObject([{ memberIds: [memberId] }]);
  });
});

describe('GET /templates', () => {
  it("lists the ids of a template's tasks and checklists, in order", async () => {
    const { admin } = await createTestDepartment(server);
    const { templates } = await fetchSettings(admin);
    const { id, tasks, checklists } = getOnlyRow(templates.slice(0, 1));

    const response = await admin.api.get('/templates').expect(200);

    expect(response.body.templates[0]).toMatchObject({
      id,
      taskIds: tasks.map((task) => task.id),
      checklistIds: checklists.map((checklist) => checklist.id),
    });
  });
});
