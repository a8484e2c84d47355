import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../db/database.js';
import { departments } from '../db/schema/departments.js';
import { type MemberRow, members } from '../db/schema/members.js';
import { hashPassword } from '../modules/auth/passwords.js';
import type { Device } from '../modules/auth/schemas.js';
import { createSession } from '../modules/auth/sessions.js';
import { createDepartment, type NewDepartment } from '../modules/departments/service.js';
import type { ApiClient, TestServer } from './test-server.js';

export const TEST_PASSWORD = 'correct horse battery';
const testPasswordHash = await hashPassword(TEST_PASSWORD);

export interface TestUser {
  member: MemberRow;
  token: string;
  /** Sends this member's token with every request. */
  api: ApiClient;
}

export interface TestDepartment {
  id: string;
  /** The founding admin, Dana Morgan, already signed in. */
  admin: TestUser;
  /** Adds a member with `role` and signs them in. */
  signIn: (
    role: MemberRow['role'],
    options?: Partial<Pick<MemberRow, 'name' | 'rank'>> & Device,
  ) => Promise<TestUser>;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.org`;
}

export async function createTestDepartment(
  server: TestServer,
  overrides: Partial<NewDepartment> = {},
): Promise<TestDepartment> {
  const { departmentId } = await createDepartment(
    server.dependencies.database,
    {
      name: 'Riverton Fire',
      timezone: 'America/New_York',
      adminName: 'Dana Morgan',
      adminEmail: createUniqueEmail(),
      ...overrides,
    },
    server.clock.now(),
  );

  async function createUser(rows: MemberRow[], device: Device): Promise<TestUser> {
    const { database } = server.dependencies;
    const member = getOnlyRow(rows);
    const department = getOnlyRow(
      await database.select().from(departments).where(eq(departments.id, departmentId)),
    );
    const token = await createSession(database, { member, department }, device, server.clock.now());
    return { member, token, api: server.api.auth(token, { type: 'bearer' }) };
  }

  const adminRows = await server.dependencies.database
    .update(members)
    .set({ passwordHash: testPasswordHash })
    .where(eq(members.departmentId, departmentId))
    .returning();

  return {
    id: departmentId,
    admin: await createUser(adminRows, {}),
    async signIn(role, { name = 'Alex Rivera', rank, ...device } = {}) {
      const credentials = { email: createUniqueEmail(), passwordHash: testPasswordHash };
      const rows = await server.dependencies.database
        .insert(members)
        .values({ departmentId, role, name, rank, ...credentials })
        .returning();
      return createUser(rows, device);
    },
  };
}
