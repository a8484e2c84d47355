import { randomUUID } from 'node:crypto';

import { applyShiftBatch, createMember, createPlatoon, createUnit } from '@/api/generated/sdk.gen';
import type { NewMember, NewUnit, Platoon } from '@/api/generated/types.gen';
import { generateShifts, getPlatoonId, ROTATION_PATTERNS } from '@/domain/shifts/rotation';
import { addCalendarDays } from '@/lib/calendar-date';
import { toWallClock } from '@/lib/time-zone';

import type { ApiSession } from './accounts';

const CONCURRENT_REQUEST_COUNT = 4;
const CREW_SIZE = 2;

async function sendAll<Body>(
  bodies: Body[],
  send: (body: Body) => Promise<unknown>,
): Promise<void> {
  for (let index = 0; index < bodies.length; index += CONCURRENT_REQUEST_COUNT) {
    await Promise.all(bodies.slice(index, index + CONCURRENT_REQUEST_COUNT).map(send));
  }
}

/** Adds "Member 1" and "Engine 1" onward, and a year of 24/48 shifts that staff every unit. */
export async function seedLargeDepartment(
  { client, department }: ApiSession,
  memberCount: number,
  unitCount: number,
): Promise<void> {
  const members = Array.from({ length: memberCount }, (_, index): NewMember => ({
    id: randomUUID(),
    name: `Member ${index + 1}`,
    rank: 'Firefighter',
    role: 'member',
  }));
  const units = Array.from({ length: unitCount }, (_, index): NewUnit => ({
    id: randomUUID(),
    callSign: `Engine ${index + 1}`,
    type: 'engine',
    capacity: 4,
  }));
  await sendAll(members, (body) => createMember({ client, body }));
  await sendAll(units, (body) => createUnit({ client, body }));

  const letters = [...ROTATION_PATTERNS.twentyFourFortyEight];
  const platoons = new Map<string, Platoon>();
  for (const [platoonIndex, letter] of letters.entries()) {
    const assignments = members
      .filter((_, index) => index % letters.length === platoonIndex)
      .map(({ id }, index) => ({
        memberId: id,
        unitId: units[Math.floor(index / CREW_SIZE)]?.id ?? null,
      }));
    const body = { id: getPlatoonId(department.id, letter), label: `${letter} shift`, assignments };
    await createPlatoon({ client, body });
    platoons.set(letter, body);
  }
  const rotation = {
    pattern: ROTATION_PATTERNS.twentyFourFortyEight,
    firstDate: addCalendarDays(toWallClock(Date.now(), department.timezone).date, -1),
    monthCount: 12,
    startTime: '07:00',
    endTime: '07:00',
    timeZone: department.timezone,
  };
  const shifts = generateShifts(rotation, platoons, randomUUID);
  await applyShiftBatch({ client, body: { shifts, deletedShiftIds: [] } });
}
