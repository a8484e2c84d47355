import { getTableName, inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { type ApiError, httpErrors } from '../../http/errors.js';
import type { SettingsWrite } from './settings-write.js';

type DepartmentTable = PgTable & { id: PgColumn; departmentId: PgColumn };

function createNotFoundError(table: DepartmentTable, id: string): ApiError {
  return httpErrors.notFound(`${getTableName(table)}.id`, id);
}

/**
 * Returns those of `ids` that `table` holds, so that a retried create or delete can succeed without
 * a second effect. Throws a 404 for an id that belongs to another department.
 */
export async function findExistingIds(
  { transaction, departmentId }: SettingsWrite,
  table: DepartmentTable,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: table.id, departmentId: table.departmentId })
    .from(table)
    .where(inArray(table.id, [...new Set(ids)]));
  const foreignRow = rows.find((row) => row.departmentId !== departmentId);
  if (foreignRow) throw createNotFoundError(table, String(foreignRow.id));
  return new Set(rows.map(({ id }) => String(id)));
}

export async function hasRecord(
  write: SettingsWrite,
  table: DepartmentTable,
  id: string,
): Promise<boolean> {
  const existingIds = await findExistingIds(write, table, [id]);
  return existingIds.has(id);
}

/** Throws a 404 unless every id names a row of `table` in the writer's department. */
export async function assertOwnedIds(
  write: SettingsWrite,
  table: DepartmentTable,
  ids: readonly string[],
): Promise<void> {
  const existingIds = await findExistingIds(write, table, ids);
  const missingId = ids.find((id) => !existingIds.has(id));
  if (missingId) throw createNotFoundError(table, missingId);
}
