import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { getOnlyRow } from '../../db/database.js';
import { initializeRecord } from '../../modules/log/build-change.js';
import { TEST_START_TIME } from '../test-clock.js';
import { createTestDepartment, type TestUser } from '../test-department.js';
import { appendEntry, startIncident } from '../test-incident.js';
import type { TestServer } from '../test-server.js';
import {
  createPartnership,
  createRecord,
  fetchSettings,
  requestPartnership,
} from '../test-settings.js';

export const JPEG_IMAGE = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

/** Each kind of record, and the path segments and body fields that hold its id. */
export const ID_NAMES_BY_KIND = {
  member: ['members', 'memberId', 'toMemberId', 'crewMemberIds', 'defaultCrewMemberIds'],
  session: ['devices'],
  unit: ['units', 'unitId'],
  template: ['templates', 'templateId'],
  platoon: ['platoons', 'platoonId'],
  shift: ['shifts', 'deletedShiftIds'],
  inventoryItem: ['inventory-items'],
  partnership: ['partners'],
  partnerDepartment: ['sharedWithDepartmentIds'],
  incident: ['incidents', 'export', 'incidentId'],
  /** An incident whose command has been offered to the admin. */
  offeredIncident: ['offeredIncident'],
  transfer: ['transferId'],
  photo: ['photos'],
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

async function createPhoto(author: TestUser, incidentId: string): Promise<string> {
  const id = randomUUID();
  const changes = [initializeRecord('photo', id, { takenAt: TEST_START_TIME })];
  await appendEntry(author, incidentId, { kind: 'photoAdded', changes });
  await author.api
    .put(`/incidents/${incidentId}/photos/${id}`)
    .type('image/jpeg')
    .send(JPEG_IMAGE)
    .expect(204);
  return id;
}

async function offerCommand(
  commander: TestUser,
  incidentId: string,
  receiver: TestUser,
): Promise<string> {
  const id = randomUUID();
  await commander.api
    .post(`/incidents/${incidentId}/transfer`)
    .send({ id, toMemberId: receiver.member.id })
    .expect(200);
  return id;
}

/** Creates a department that owns one record of every kind that a request can name. */
export async function createPopulatedDepartment(server: TestServer): Promise<PopulatedDepartment> {
  const { id, admin, signIn } = await createTestDepartment(server);
  const officer = await signIn('officer');
  const partner = await createTestDepartment(server);
  const requester = await createTestDepartment(server);
  await createPartnership(admin, partner.admin);

  const incidentId = await startIncident(admin);
  const offeredIncidentId = await startIncident(officer);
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
    member: officer.member.id,
    session: await fetchOnlyId(admin, '/account/devices', 'devices'),
    unit: await createRecord(admin, 'units'),
    template: getOnlyRow(templates.slice(-1)).id,
    platoon: await createRecord(admin, 'platoons'),
    shift: await createRecord(admin, 'shifts'),
    inventoryItem: await createRecord(admin, 'inventory-items'),
    partnership: await requestPartnership(admin, requester.admin),
    partnerDepartment: partner.id,
    incident: incidentId,
    offeredIncident: offeredIncidentId,
    transfer: await offerCommand(officer, offeredIncidentId, admin),
    photo: await createPhoto(admin, incidentId),
    resourceRequest: requestId,
    hydrant: await fetchOnlyId(admin, '/hydrants', 'hydrants'),
    preplan: await fetchOnlyId(admin, '/preplans', 'preplans'),
  };
  return { id, admin, ids };
}
