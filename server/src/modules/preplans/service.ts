import { and, asc, eq, inArray, sql } from 'drizzle-orm';

import { getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { files } from '../../db/schema/files.js';
import { hydrants } from '../../db/schema/hydrants.js';
import { preplans } from '../../db/schema/preplans.js';
import { httpErrors } from '../../http/errors.js';
import { normalizeAddress } from '../addresses/normalize-address.js';
import { auditSettingsWrite } from '../audit/service.js';
import type { MapDataWrite } from './map-data-write.js';
import type { Preplan, PreplanPatch } from './schemas.js';

export type PreplanRow = typeof preplans.$inferSelect;

const KIND_NAMES = { hydrants: 'hydrant file', plan: 'building plan', overlay: 'map overlay' };

export function toPreplan(row: PreplanRow): Preplan {
  const { id, kind, name, address, hazardNote, overlayType, lat, lon } = row;
  return {
    id,
    kind,
    name,
    address,
    hazardNote,
    overlayType,
    lat,
    lon,
    fileId: row.fileId,
    byteCount: row.byteCount,
    itemCount: row.itemCount,
    fileUrl: `/preplans/${id}/file`,
    uploadedAt: row.uploadedAt.toISOString(),
  };
}

export async function listPreplans(
  executor: QueryExecutor,
  departmentId: string,
): Promise<Preplan[]> {
  const rows = await executor
    .select()
    .from(preplans)
    .where(eq(preplans.departmentId, departmentId))
    .orderBy(asc(preplans.name), asc(preplans.id));
  return rows.map(toPreplan);
}

export async function getPreplanRow(
  executor: QueryExecutor,
  departmentId: string,
  preplanId: string,
): Promise<PreplanRow> {
  const [row] = await executor
    .select()
    .from(preplans)
    .where(and(eq(preplans.id, preplanId), eq(preplans.departmentId, departmentId)));
  if (!row) throw httpErrors.notFound('pre-plan', preplanId);
  return row;
}

export async function loadPreplanFile(
  executor: QueryExecutor,
  departmentId: string,
  preplanId: string,
): Promise<{ content: Buffer; contentType: string }> {
  const [file] = await executor
    .select({ content: files.content, contentType: files.contentType })
    .from(preplans)
    .innerJoin(files, eq(files.id, preplans.fileId))
    .where(and(eq(preplans.id, preplanId), eq(preplans.departmentId, departmentId)));
  if (!file) throw httpErrors.notFound('pre-plan', preplanId);
  return file;
}

export async function updatePreplan(
  { transaction, departmentId }: MapDataWrite,
  preplanId: string,
  patch: PreplanPatch,
): Promise<Preplan> {
  const row = await getPreplanRow(transaction, departmentId, preplanId);
  const updatedRows = await transaction
    .update(preplans)
    .set({
      ...patch,
      overlayType: row.kind === 'overlay' ? patch.overlayType : null,
      normalizedAddress: normalizeAddress(patch.address ?? row.address),
    })
    .where(eq(preplans.id, preplanId))
    .returning();
  return toPreplan(getOnlyRow(updatedRows));
}

/** Also deletes their files, and by cascade their hydrants and addresses. */
export async function removePreplans(
  { transaction }: MapDataWrite,
  rows: PreplanRow[],
): Promise<void> {
  await transaction.delete(preplans).where(
    inArray(
      preplans.id,
      rows.map((row) => row.id),
    ),
  );
  await transaction.delete(files).where(
    inArray(
      files.id,
      rows.map((row) => row.fileId),
    ),
  );
}

export async function deletePreplan(write: MapDataWrite, preplanId: string): Promise<void> {
  const row = await getPreplanRow(write.transaction, write.departmentId, preplanId);
  await removePreplans(write, [row]);
  await auditSettingsWrite(write, 'deletion', `Deleted the ${KIND_NAMES[row.kind]} ${row.name}`);
}

/** Recounts each import's hydrants, and removes the imports that later ones have superseded. */
export async function recountImports(write: MapDataWrite): Promise<void> {
  const rows = await write.transaction
    .update(preplans)
    .set({
      itemCount: sql`(select count(*) from ${hydrants} where ${hydrants.preplanId} = ${preplans.id})`,
    })
    .where(and(eq(preplans.departmentId, write.departmentId), eq(preplans.kind, 'hydrants')))
    .returning();
  await removePreplans(
    write,
    rows.filter((row) => row.itemCount === 0),
  );
}
