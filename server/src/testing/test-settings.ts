import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { auditPageSchema } from '../modules/audit/schemas.js';
import { partnerCodeSchema } from '../modules/partners/schemas.js';
import { type Settings, settingsSchema } from '../modules/settings/schemas.js';
import type { TestUser } from './test-department.js';

const DEFAULT_FIELDS = {
  members: { name: 'Sam Bell', rank: 'Firefighter', role: 'member' },
  units: { callSign: 'Engine 1', type: 'engine', capacity: 4 },
  platoons: { label: 'A shift', assignments: [] },
  shifts: {
    label: 'A shift',
    start: '2026-03-14T11:00:00.000Z',
    end: '2026-03-15T11:00:00.000Z',
    platoonId: null,
    assignments: null,
  },
  'inventory-items': { name: 'Class A foam', qty: 12, sharedWithDepartmentIds: [] },
};

type Collection = keyof typeof DEFAULT_FIELDS;

export function buildRecord(collection: Collection, overrides: object = {}): { id: string } {
  return { id: randomUUID(), ...DEFAULT_FIELDS[collection], ...overrides };
}

/** Returns the new record's id. */
export async function createRecord(
  admin: TestUser,
  collection: Collection,
  overrides?: object,
): Promise<string> {
  const record = buildRecord(collection, overrides);
  await admin.api.post(`/${collection}`).send(record).expect(204);
  return record.id;
}

export async function fetchSettings(user: TestUser): Promise<Settings> {
  return settingsSchema.parse((await user.api.get('/settings').expect(200)).body);
}

/** The version of the settings that `/sync` reports to the user's devices. */
export async function fetchSettingsVersion(user: TestUser): Promise<number> {
  const response = await user.api.get('/sync/snapshot').expect(200);
  const schema = z.object({ resourceVersions: z.object({ settings: z.number().default(0) }) });
  return schema.parse(response.body).resourceVersions.settings;
}

/** Newest first. */
export async function fetchAuditTexts(admin: TestUser): Promise<string[]> {
  const response = await admin.api.get('/audit-events').expect(200);
  return auditPageSchema.parse(response.body).events.map(({ text }) => text);
}

export async function issuePartnerCode(issuer: TestUser): Promise<string> {
  return partnerCodeSchema.parse((await issuer.api.post('/partner-codes').expect(200)).body).code;
}

/** Returns the id of a partnership that `issuer` has yet to confirm. */
export async function requestPartnership(issuer: TestUser, requester: TestUser): Promise<string> {
  const code = await issuePartnerCode(issuer);
  await requester.api.post('/partners').send({ code }).expect(204);
  const { partners } = await fetchSettings(issuer);
  const partner = partners.find(
    ({ departmentId }) => departmentId === requester.member.departmentId,
  );
  if (!partner) throw new Error("partners must include the requester's department");
  return partner.id;
}

export async function createPartnership(issuer: TestUser, requester: TestUser): Promise<string> {
  const id = await requestPartnership(issuer, requester);
  await issuer.api.post(`/partners/${id}/confirm`).expect(204);
  return id;
}
