import { and, eq, inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import { members } from '../../db/schema/members.js';
import { ACTIVE_CALL_SIGN_INDEX, unitDefaultCrew, units } from '../../db/schema/units.js';
import { httpErrors } from '../../http/errors.js';
import { groupBy } from '../../lib/group-by.js';
import { assertOwnedIds, hasRecord } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { unitErrors } from './errors.js';
import type { Unit, UnitPatch } from './schemas.js';

/** Lists the department's units, retired ones included, or only the one with `unitId`. */
export async function listUnits(
  executor: QueryExecutor,
  departmentId: string,
  unitId?: string,
): Promise<Unit[]> {
  const filter = and(
    eq(units.departmentId, departmentId),
    unitId ? eq(units.id, unitId) : undefined,
  );
  const unitRows = await executor
    .select()
    .from(units)
    .where(filter)
    .orderBy(units.callSign, units.id);
  const crewRows = await executor
    .select()
    .from(unitDefaultCrew)
    .where(
      inArray(unitDefaultCrew.unitId, executor.select({ id: units.id }).from(units).where(filter)),
    )
    .orderBy(unitDefaultCrew.position);
  const crews = groupBy(crewRows, (row) => row.unitId);

  return unitRows.map(({ id, callSign, type, capacity, isRetired }) => ({
    id,
    callSign,
    type,
    capacity,
    defaultCrewMemberIds: crews.get(id)?.map(({ memberId }) => memberId) ?? [],
    isRetired,
  }));
}

async function saveUnit(write: SettingsWrite, unit: Unit): Promise<void> {
  const { transaction, departmentId } = write;
  const { id, defaultCrewMemberIds, ...columns } = unit;
  if (defaultCrewMemberIds.length > unit.capacity) {
    throw unitErrors.crewExceedsCapacity(defaultCrewMemberIds.length, unit.capacity);
  }
  await assertOwnedIds(write, members, defaultCrewMemberIds);

  try {
    await transaction
      .insert(units)
      .values({ id, departmentId, ...columns })
      .onConflictDoUpdate({ target: units.id, set: columns });
  } catch (error) {
    const isDuplicate = isUniqueViolation(error, ACTIVE_CALL_SIGN_INDEX);
    throw isDuplicate ? unitErrors.callSignInUse(unit.callSign) : error;
  }

  await transaction.delete(unitDefaultCrew).where(eq(unitDefaultCrew.unitId, id));
  if (defaultCrewMemberIds.length === 0) return;
  await transaction
    .insert(unitDefaultCrew)
    .values(defaultCrewMemberIds.map((memberId, position) => ({ unitId: id, memberId, position })));
}

export async function createUnit(write: SettingsWrite, unit: Unit): Promise<void> {
  if (await hasRecord(write, units, unit.id)) return;
  await saveUnit(write, unit);
}

export async function updateUnit(
  write: SettingsWrite,
  id: string,
  patch: UnitPatch,
): Promise<void> {
  const [unit] = await listUnits(write.transaction, write.departmentId, id);
  if (!unit) throw httpErrors.notFound('Unit', id);
  await saveUnit(write, { ...unit, ...patch });
}
