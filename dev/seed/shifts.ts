import { randomUUID } from 'node:crypto';

import { applyShiftBatch, createPlatoon, getSettings } from '@/api/generated/sdk.gen';
import type { Platoon, ShiftAssignment, Unit } from '@/api/generated/types.gen';
import { generateShifts, getPlatoonId, ROTATION_PATTERNS } from '@/domain/shifts/rotation';
import { addCalendarDays } from '@/lib/calendar-date';
import { toWallClock } from '@/lib/time-zone';

import { seedMembers } from './roster';
import type { SeedContext } from './types';

const SHIFT_CHANGE_TIME = '07:00';
/** In the pattern ABC, the 32nd day belongs to B shift. */
const DAYS_BEFORE_CURRENT_SHIFT = 31;

const A_SHIFT_CREWS = {
  'Engine 1': ['Capt Joel Barnes', 'Eng Mia Foster', 'FF Raj Patel'],
  'Ladder 1': ['Lt Dina Marsh', 'Eng Carl Jensen', 'FF Theo Brooks'],
  'Medic 1': ['PM Ivy Chen', 'PM Paul Russo'],
};

const C_SHIFT_CREWS = {
  'Engine 1': ['Capt Renee Walsh', 'Eng Hugo Silva', 'FF Kira Stone'],
  'Ladder 1': ['Lt Miles Porter', 'Eng Lena Vogel', 'FF Isaac Hart'],
  'Medic 1': ['PM Zoe Larkin', 'PM Abe Keane'],
};

async function seedCrews(
  context: SeedContext,
  units: Unit[],
  crews: Partial<Record<string, string[]>>,
): Promise<ShiftAssignment[]> {
  const assignments: ShiftAssignment[] = [];
  for (const { id: unitId, callSign } of units) {
    const memberIds = await seedMembers(context, crews[callSign] ?? []);
    assignments.push(...memberIds.map((memberId) => ({ memberId, unitId })));
  }
  return assignments;
}

/** A 24/48 rotation in which B shift, made of the default crews, is on duty now. */
export async function seedShifts(context: SeedContext): Promise<void> {
  const { client, member, department } = context.admin;
  const { units } = (await getSettings({ client })).data;
  const defaultAssignments = units.flatMap(({ id: unitId, defaultCrewMemberIds }) =>
    defaultCrewMemberIds.map((memberId) => ({ memberId, unitId })),
  );
  const assignmentsByLetter = {
    A: await seedCrews(context, units, A_SHIFT_CREWS),
    B: [...defaultAssignments, { memberId: member.id, unitId: null }],
    C: await seedCrews(context, units, C_SHIFT_CREWS),
  };

  const platoons = new Map<string, Platoon>();
  for (const [letter, assignments] of Object.entries(assignmentsByLetter)) {
    const body = { id: getPlatoonId(department.id, letter), label: `${letter} shift`, assignments };
    await createPlatoon({ client, body });
    platoons.set(letter, body);
  }

  const { date, time } = toWallClock(Date.now(), department.timezone);
  const currentShiftDate = time < SHIFT_CHANGE_TIME ? addCalendarDays(date, -1) : date;
  const rotation = {
    pattern: ROTATION_PATTERNS.twentyFourFortyEight,
    firstDate: addCalendarDays(currentShiftDate, -DAYS_BEFORE_CURRENT_SHIFT),
    monthCount: 6,
    startTime: SHIFT_CHANGE_TIME,
    endTime: SHIFT_CHANGE_TIME,
    timeZone: department.timezone,
  };
  const shifts = generateShifts(rotation, platoons, randomUUID);
  await applyShiftBatch({ client, body: { shifts, deletedShiftIds: [] } });
}
