import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { getOnlyRow } from '../../db/database.js';
import { createTestDepartment, type TestUser } from '../test-department.js';
import { startIncident } from '../test-incident.js';
import type { TestServer } from '../test-server.js';
import {
  createPartnership,
  createRecord,
  fetchSettings,
  requestPartnership,
} from '../test-settings.js';

/** Each kind of record, and the path segments and body fields that hold its id. */
export const ID_NAMES_BY_KIND = {
  member: ['members', 'memberId', 'crewMemberIds', 'defaultCrewMemberIds'],
  session: ['devices'],
  unit: ['units', 'unitId'],
  template: ['templates', 'templateId'],
  platoon: ['platoons', 'platoonId'],
  shift: ['shifts', 'deletedShiftIds'],
  inventoryItem: ['inventory-items'],
  partnership: ['partners'],
  partnerDepartment: ['sharedWithDepartmentIds'],
  incident: ['incidents', 'export', 'incidentId'],
  resourceRequest: ['requests'],
  hydrant: ['hydrants'],
  preplan: ['preplans'],
};

export type RecordKind = keyof typeof ID_NAMES_BY_KIND;

export interface PopulatedDepartment {
  id: string;
  admin: TestUser;
  ids: Record<RecordKind, string>;
}

async function fetchOnlyId(user: TestUser, path: string, listName: string): Promise<string> {
  const response = await user.api.get(path).expect(200);
  const body = z.record(z.string(), z.unknown()).parse(response.body);
  return getOnlyRow(z.array(z.object({ id: z.string() })).parse(body[listName])).id;
}

/** Creates a department that owns one record of every kind that a request can name. */
export async function createPopulatedDepartment(server: TestServer): Promise<PopulatedDepartment> {
  const { id, admin } = await createTestDepartment(server);
  const partner = await createTestDepartment(server);
  const requester = await createTestDepartment(server);
  await createPartnership(admin, partner.admin);

  const incidentId = await startIncident(admin);
  const requestId = randomUUID();
  await admin.api
    .post('/eoc/requests')
    .send({ id: requestId, incidentId, resourceType: 'Engine', qty: 1, isDraft: true })
    .expect(200);
  await admin.api
    .post('/preplans')
    .field('kind', 'hydrants')
    .attach('file', Buffer.from('lat,lon,gpm\n42.37,-71.1,1200\n'), 'hydrants.csv')
    .expect(200);
  const { templates } = await fetchSettings(admin);

  const ids = {
    member: await createRecord(admin, 'members'),
    session: await fetchOnlyId(admin, '/account/devices', 'devices'),
    unit: await createRecord(admin, 'units'),
    template: getOnlyRow(templates.slice(-1)).id,
    platoon: await createRecord(admin, 'platoons'),
    shift: await createRecord(admin, 'shifts'),
    inventoryItem: await createRecord(admin, 'inventory-items'),
    partnership: await requestPartnership(admin, requester.admin),
    partnerDepartment: partner.id,
    incident: incidentId,
    resourceRequest: requestId,
    hydrant: await fetchOnlyId(admin, '/hydrants', 'hydrants'),
    preplan: await fetchOnlyId(admin, '/preplans', 'preplans'),
  };
  return { id, admin, ids };
}
