import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../../db/database.js';
import { preplans } from '../../db/schema/preplans.js';
import { httpErrors } from '../../http/errors.js';
import { normalizeAddress } from '../addresses/normalize-address.js';
import { storeFile } from '../files/service.js';
import { cleanText } from './file-text.js';
import type { MapDataWrite } from './map-data-write.js';
import type { CheckedUpload } from './read-upload.js';
import { MAX_NAME_LENGTH, type PreplanUpload, type UploadResult } from './schemas.js';
import {
  getPreplanRow,
  type PreplanRow,
  recountImports,
  removePreplans,
  toPreplan,
} from './service.js';

interface UploadInput {
  fields: PreplanUpload;
  fileName: string;
  upload: CheckedUpload;
}

async function findReplacedRow(
  { transaction, departmentId }: MapDataWrite,
  { kind, replacesId }: PreplanUpload,
): Promise<PreplanRow | undefined> {
  if (replacesId === undefined) return undefined;
  const row = await getPreplanRow(transaction, departmentId, replacesId);
  if (row.kind !== kind) {
    throw httpErrors.invalidRequest(
      `kind must be ${row.kind} to replace ${replacesId}, received ${kind}`,
    );
  }
  return row;
}

async function insertPreplan(
  { transaction, departmentId, now }: MapDataWrite,
  { fields, fileName, upload }: UploadInput,
  replacedRow: PreplanRow | undefined,
): Promise<string> {
  const { content, contentType, detectedOverlayType } = upload;
  const fileId = await storeFile(transaction, departmentId, { content, contentType });
  // A hydrant import is known by its file name, so a replacement does not inherit the old one.
  const details = { ...(fields.kind === 'hydrants' ? {} : replacedRow), ...fields };
  const rows = await transaction
    .insert(preplans)
    .values({
      departmentId,
      kind: fields.kind,
      name: details.name ?? (cleanText(fileName, MAX_NAME_LENGTH) || fields.kind),
      address: details.address,
      normalizedAddress: normalizeAddress(details.address ?? ''),
      lat: details.lat,
      lon: details.lon,
      hazardNote: details.hazardNote,
      overlayType: detectedOverlayType && (details.overlayType ?? detectedOverlayType),
      fileId,
      byteCount: content.length,
      itemCount: 0,
      uploadedAt: now,
    })
    .returning({ id: preplans.id });
  return getOnlyRow(rows).id;
}

/**
 * Saves an upload as a new pre-plan. When it replaces an import, the hydrants that both files list
 * move to the new one first, so only those that the new file omits are deleted.
 */
export async function saveUpload(write: MapDataWrite, input: UploadInput): Promise<UploadResult> {
  const replacedRow = await findReplacedRow(write, input.fields);
  const preplanId = await insertPreplan(write, input, replacedRow);
  const itemCount = await input.upload.saveItems(write, preplanId);
  const rows = await write.transaction
    .update(preplans)
    .set({ itemCount })
    .where(eq(preplans.id, preplanId))
    .returning();

  if (replacedRow) await removePreplans(write, [replacedRow]);
  if (input.fields.kind === 'hydrants') await recountImports(write);

  const { failedCount, rowErrors } = input.upload;
  const importedCount = input.fields.kind === 'plan' ? 1 : itemCount;
  return { preplan: toPreplan(getOnlyRow(rows)), importedCount, failedCount, rowErrors };
}
