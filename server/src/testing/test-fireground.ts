import { randomUUID } from 'node:crypto';

import { updateRecord } from '../modules/log/build-change.js';
import type { Change, RecordFields, RecordType } from '../modules/log/changes.js';
import { TEST_START_TIME } from './test-clock.js';
import type { TestUser } from './test-department.js';
import { appendEntry, startIncident } from './test-incident.js';

/** The time `minute` minutes after `TEST_START_TIME`, which is 10:00 in New York. */
export function getMinuteTime(minute: number): string {
  return new Date(Date.parse(TEST_START_TIME) + minute * 60_000).toISOString();
}

export function buildChange<Type extends RecordType>(
  recordType: Type,
  fields: RecordFields<Type>,
  recordId: string = randomUUID(),
): Change {
  return updateRecord(recordType, recordId, fields);
}

/**
 * Writes the first 15 minutes of a fire: Engine 1 attacks, a victim is found, and a firefighter
 * calls a Mayday. The server's clock must be past those minutes.
 */
export async function startWorkingFire(
  user: TestUser,
  fields?: RecordFields<'incident'>,
): Promise<string> {
  const incidentId = await startIncident(user, fields);
  const [unitOnSceneId, taskId, assignmentId, parCheckId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const crew = { unitOnSceneId, crewMembershipId: null, crewName: 'Engine 1' };
  const steps: [minute: number, kind: string, text: string, changes: Change[]][] = [
    [
      4,
      'unitAdded',
      'Engine 1 on scene with 2',
      [
        buildChange(
          'unitOnScene',
          { callSign: 'Engine 1', type: 'engine', status: 'onScene', arrivedAt: getMinuteTime(4) },
          unitOnSceneId,
        ),
        buildChange('crewMembership', {
          name: 'Łukasz Nguyễn',
          memberId: user.member.id,
          unitOnSceneId,
        }),
        buildChange('crewMembership', { name: null, unitOnSceneId }),
      ],
    ],
    [
      5,
      'taskAssigned',
      'Engine 1 assigned Fire attack',
      [
        buildChange('task', { name: 'Fire attack', riskLevel: 'high' }, taskId),
        buildChange(
          'assignment',
          { unitOnSceneId, taskId, assignedAt: getMinuteTime(5) },
          assignmentId,
        ),
        buildChange('unitOnScene', { status: 'assigned', assignmentId }, unitOnSceneId),
      ],
    ],
    [
      7,
      'benchmarkChanged',
      'Water on fire',
      [
        buildChange('benchmark', {
          kind: 'Water on fire',
          nerisCode: 'water_on_fire',
          reachedAt: getMinuteTime(7),
        }),
      ],
    ],
    [
      9,
      'victimAdded',
      'Victim Jane Roe found',
      [
        buildChange('victim', {
          tag: 'Jane Roe',
          triage: 'immediate',
          status: 'transported',
          location: 'Rear bedroom',
          destination: 'St. Anne’s',
          foundAt: getMinuteTime(9),
        }),
      ],
    ],
    [10, 'note', 'Owner suspects arson', []],
    [
      11,
      'markerPlaced',
      'Hazard marker placed',
      [buildChange('marker', { kind: 'hazard', lat: 1, lon: 1, note: 'Gate code 4417' })],
    ],
    [12, 'photoAdded', 'Photo added', [buildChange('photo', { takenAt: getMinuteTime(12) })]],
    [
      13,
      'parStarted',
      'PAR started',
      [
        buildChange('parCheck', { startedAt: getMinuteTime(13), reason: 'manual' }, parCheckId),
        buildChange('parResult', {
          ...crew,
          parCheckId,
          state: 'accounted',
          at: getMinuteTime(14),
        }),
      ],
    ],
    [
      15,
      'maydayDeclared',
      'MAYDAY: Engine 1',
      [
        buildChange('mayday', {
          ...crew,
          declaredAt: getMinuteTime(15),
          who: ['FF Kim'],
          what: 'Fell through the floor',
        }),
      ],
    ],
  ];
  for (const [minute, kind, text, changes] of steps) {
    await appendEntry(user, incidentId, { at: getMinuteTime(minute), kind, text, changes });
  }
  return incidentId;
}
