import { and, asc, eq, type SQL, sql } from 'drizzle-orm';

import { getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { hydrants } from '../../db/schema/hydrants.js';
import { httpErrors } from '../../http/errors.js';
import { normalizeAddress } from '../addresses/normalize-address.js';
import { auditSettingsWrite } from '../audit/service.js';
import type { MapDataWrite } from '../preplans/map-data-write.js';
import { recountImports } from '../preplans/service.js';
import { getFlowColor } from './flow-color.js';
import type { Hydrant, HydrantPatch } from './schemas.js';

const { id, label, address, comment, lat, lon, gpm, isInService } = hydrants;
const HYDRANT_COLUMNS = { id, label, address, comment, lat, lon, gpm, isInService };

function toHydrant(row: Omit<Hydrant, 'flowColor'>): Hydrant {
  return Object.assign(row, { flowColor: getFlowColor(row.gpm) });
}

function isOwnHydrant(departmentId: string, hydrantId: string): SQL | undefined {
  return and(eq(hydrants.id, hydrantId), eq(hydrants.departmentId, departmentId));
}

/** Lists hydrants by label prefix and then by number (H-9, H-10, N-1), and unlabeled last. */
export async function listHydrants(
  executor: QueryExecutor,
  departmentId: string,
): Promise<Hydrant[]> {
  const rows = await executor
    .select(HYDRANT_COLUMNS)
    .from(hydrants)
    .where(eq(hydrants.departmentId, departmentId))
    .orderBy(
      sql`${hydrants.label} = ''`,
      sql`rtrim(${hydrants.label}, '0123456789')`,
      sql`length(${hydrants.label})`,
      asc(hydrants.label),
      asc(hydrants.id),
    );
  return rows.map(toHydrant);
}

export async function updateHydrant(
  { transaction, departmentId }: MapDataWrite,
  hydrantId: string,
  patch: HydrantPatch,
): Promise<Hydrant> {
  const [row] = await transaction
    .select()
    .from(hydrants)
    .where(isOwnHydrant(departmentId, hydrantId));
  if (!row) throw httpErrors.notFound('hydrant', hydrantId);

  const updatedRows = await transaction
    .update(hydrants)
    .set({
      ...patch,
      normalizedAddress: normalizeAddress(patch.address ?? row.address),
      isMarkedOutOfService: patch.isInService === undefined ? undefined : !patch.isInService,
    })
    .where(eq(hydrants.id, hydrantId))
    .returning(HYDRANT_COLUMNS);
  return toHydrant(getOnlyRow(updatedRows));
}

export async function deleteHydrant(write: MapDataWrite, hydrantId: string): Promise<void> {
  const [row] = await write.transaction
    .delete(hydrants)
    .where(isOwnHydrant(write.departmentId, hydrantId))
    .returning();
  if (!row) throw httpErrors.notFound('hydrant', hydrantId);
  await recountImports(write);
  await auditSettingsWrite(
    write,
    'deletion',
    `Deleted hydrant ${row.label || `at ${row.lat}, ${row.lon}`}`,
  );
}
