import { PDFDocument } from 'pdf-lib';
import type { Test } from 'supertest';

import { type Hydrant, hydrantListSchema } from '../modules/hydrants/schemas.js';
import {
  type Preplan,
  preplanListSchema,
  uploadResultSchema,
} from '../modules/preplans/schemas.js';
import type { TestUser } from './test-department.js';

type UploadFields = { kind: Preplan['kind'] } & Record<string, string>;

export function uploadFile(user: TestUser, content: string | Buffer, fields: UploadFields): Test {
  return user.api.post('/preplans').field(fields).attach('file', Buffer.from(content), 'upload');
}

/** Uploads a file that must be accepted, and returns its pre-plan. */
export async function createPreplan(
  user: TestUser,
  content: string | Buffer,
  fields: UploadFields,
): Promise<Preplan> {
  const response = await uploadFile(user, content, fields).expect(200);
  return uploadResultSchema.parse(response.body).preplan;
}

export async function fetchHydrants(user: TestUser): Promise<Hydrant[]> {
  return hydrantListSchema.parse((await user.api.get('/hydrants').expect(200)).body).hydrants;
}

export async function fetchPreplans(user: TestUser): Promise<Preplan[]> {
  return preplanListSchema.parse((await user.api.get('/preplans').expect(200)).body).preplans;
}

export async function buildPdf(pageCount: number): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) document.addPage();
  return Buffer.from(await document.save());
}

export function buildAddressOverlay(points: [address: string, lon: number, lat: number][]): string {
  const features = points.map(([address, ...coordinates]) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: { Full_Addr: address, Owner: 'A. Resident' },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
