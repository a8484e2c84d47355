import { eq, inArray } from 'drizzle-orm';

import { getOnlyRow } from '../../db/database.js';
import { departments } from '../../db/schema/departments.js';
import { platoons, shiftAssignments, shifts } from '../../db/schema/shifts.js';
import { ApiError, httpErrors } from '../../http/errors.js';
import { auditSettingsWrite } from '../audit/service.js';
import { assertOwnedIds, findExistingIds } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { assertOwnedAssignments } from './assignments.js';
import { findShift } from './queries.js';
import type { Shift, ShiftBatch, ShiftPatch } from './schemas.js';

const MAX_SHIFT_DAYS = 14;
const MAX_SHIFT_MS = MAX_SHIFT_DAYS * 24 * 60 * 60 * 1000;

function assertValidPeriod({ start, end }: Shift): void {
  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs > 0 && durationMs <= MAX_SHIFT_MS) return;
  throw new ApiError(
    422,
    'invalidShiftPeriod',
    `end must be after start (${start}) by at most ${MAX_SHIFT_DAYS} days, received ${end}`,
  );
}

async function insertShifts(write: SettingsWrite, newShifts: Shift[]): Promise<void> {
  if (newShifts.length === 0) return;
  const { transaction, departmentId } = write;
  newShifts.forEach(assertValidPeriod);
  await assertOwnedIds(
    write,
    platoons,
    newShifts.flatMap(({ platoonId }) => platoonId ?? []),
  );
  await assertOwnedAssignments(
    write,
    newShifts.flatMap(({ assignments }) => assignments ?? []),
  );

  await transaction.insert(shifts).values(
    newShifts.map(({ id, label, start, end, platoonId, assignments }) => ({
      id,
      departmentId,
      label,
      startsAt: new Date(start),
      endsAt: new Date(end),
      platoonId,
      hasOwnAssignments: assignments !== null,
    })),
  );
  const assignmentRows = newShifts.flatMap(({ id: shiftId, assignments }) =>
    (assignments ?? []).map((assignment, position) => ({ ...assignment, shiftId, position })),
  );
  if (assignmentRows.length > 0) await transaction.insert(shiftAssignments).values(assignmentRows);
}

export async function createShifts(write: SettingsWrite, newShifts: Shift[]): Promise<void> {
  const existingIds = await findExistingIds(
    write,
    shifts,
    newShifts.map(({ id }) => id),
  );
  await insertShifts(
    write,
    newShifts.filter(({ id }) => !existingIds.has(id)),
  );
}

export async function updateShift(
  write: SettingsWrite,
  id: string,
  patch: ShiftPatch,
): Promise<void> {
  const shift = await findShift(write.transaction, write.departmentId, id);
  if (!shift) throw httpErrors.notFound('Shift', id);
  await write.transaction.delete(shifts).where(eq(shifts.id, id));
  await insertShifts(write, [{ ...shift, ...patch }]);
}

export async function deleteShifts(write: SettingsWrite, ids: string[]): Promise<void> {
  const { transaction, departmentId } = write;
  const existingIds = await findExistingIds(write, shifts, ids);
  const deletedRows = await transaction
    .delete(shifts)
    .where(inArray(shifts.id, [...existingIds]))
    .returning();
  const [firstRow] = deletedRows;
  if (!firstRow) return;

  const { timezone } = getOnlyRow(
    await transaction.select().from(departments).where(eq(departments.id, departmentId)),
  );
  const startTimes = deletedRows.map(({ startsAt }) => startsAt.getTime());
  const dates = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeZone: timezone,
  }).formatRange(Math.min(...startTimes), Math.max(...startTimes));
  const subject = deletedRows.length === 1 ? firstRow.label : `${deletedRows.length} shifts`;
  await auditSettingsWrite(write, 'deletion', `Deleted ${subject} from the calendar (${dates})`);
}

export async function applyShiftBatch(write: SettingsWrite, batch: ShiftBatch): Promise<void> {
  await deleteShifts(write, batch.deletedShiftIds);
  await createShifts(write, batch.shifts);
}
