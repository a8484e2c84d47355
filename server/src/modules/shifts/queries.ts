import { subYears } from 'date-fns';
import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { platoonAssignments, platoons, shiftAssignments, shifts } from '../../db/schema/shifts.js';
import { groupBy } from '../../lib/group-by.js';
import type { Platoon, Shift, ShiftAssignment } from './schemas.js';

function toAssignments(rows: ShiftAssignment[] = []): ShiftAssignment[] {
  return rows.map(({ memberId, unitId }) => ({ memberId, unitId }));
}

export async function listPlatoons(
  executor: QueryExecutor,
  departmentId: string,
): Promise<Platoon[]> {
  const platoonRows = await executor
    .select()
    .from(platoons)
    .where(eq(platoons.departmentId, departmentId))
    .orderBy(platoons.label, platoons.id);
  const platoonIds = platoonRows.map(({ id }) => id);
  const assignmentRows = await executor
    .select()
    .from(platoonAssignments)
    .where(inArray(platoonAssignments.platoonId, platoonIds))
    .orderBy(platoonAssignments.position);
  const assignments = groupBy(assignmentRows, (row) => row.platoonId);
  return platoonRows.map(({ id, label }) => ({
    id,
    label,
    assignments: toAssignments(assignments.get(id)),
  }));
}

async function listShifts(
  executor: QueryExecutor,
  departmentId: string,
  ...conditions: SQL[]
): Promise<Shift[]> {
  const shiftRows = await executor
    .select()
    .from(shifts)
    .where(and(eq(shifts.departmentId, departmentId), ...conditions))
    .orderBy(shifts.startsAt, shifts.id);
  const staffedShiftIds = shiftRows.filter((row) => row.hasOwnAssignments).map(({ id }) => id);
  const assignmentRows = await executor
    .select()
    .from(shiftAssignments)
    .where(inArray(shiftAssignments.shiftId, staffedShiftIds))
    .orderBy(shiftAssignments.position);
  const assignments = groupBy(assignmentRows, (row) => row.shiftId);
  return shiftRows.map(({ id, label, startsAt, endsAt, platoonId, hasOwnAssignments }) => ({
    id,
    label,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
    platoonId,
    assignments: hasOwnAssignments ? toAssignments(assignments.get(id)) : null,
  }));
}

/** Lists future shifts too, and omits those that ended more than a year before `now`. */
export function listRecentShifts(
  executor: QueryExecutor,
  departmentId: string,
  now: Date,
): Promise<Shift[]> {
  return listShifts(executor, departmentId, gt(shifts.endsAt, subYears(now, 1)));
}

/** A shift includes its start and excludes its end. */
export function listShiftsOnDuty(
  executor: QueryExecutor,
  departmentId: string,
  time: Date,
): Promise<Shift[]> {
  return listShifts(executor, departmentId, lte(shifts.startsAt, time), gt(shifts.endsAt, time));
}

export async function findShift(
  executor: QueryExecutor,
  departmentId: string,
  id: string,
): Promise<Shift | undefined> {
  const [shift] = await listShifts(executor, departmentId, eq(shifts.id, id));
  return shift;
}
