import type { ApiSession } from '@dev/seed/accounts';
import type { NodeDevice } from '@dev/testing/node-device';
import { expect } from '@playwright/test';

import { getIncident } from '@/api/generated/sdk.gen';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { formatMemberName } from '@/lib/member-name';

import { RADIO_COMMANDER_NAME } from './actions';

/** Each device's state, built up one entry at a time, equals a replay of the server's log. */
export function expectConvergence(
  devices: readonly NodeDevice[],
  serverState: IncidentState,
): void {
  for (const { department } of devices) {
    const state = department.incidents.loadState(serverState.incidentId);
    expect(state?.entries).toEqual(serverState.entries);
    expect(state?.records).toEqual(serverState.records);
  }
}

/** Every entry that a device wrote is stored exactly once, or waits in review on that device. */
export function expectNoLoss(
  writtenIds: ReadonlyMap<NodeDevice, string[]>,
  serverState: IncidentState,
): void {
  for (const [device, entryIds] of writtenIds) {
    const copies = [
      ...serverState.entries,
      ...device.department.queue.store.getState().refusedWrites,
    ];
    const copyCounts = entryIds.map((entryId) => copies.filter(({ id }) => id === entryId).length);
    expect(copyCounts).toEqual(entryIds.map(() => 1));
  }
}

/** Nobody is listed twice, and whoever is not listed was checked out or left with a unit. */
export function expectOneLocationEach(state: IncidentState): void {
  if (state.incident.status === 'closed') return;
  const listedPeople = [
    ...listActiveUnits(state).flatMap(({ crew }) => crew),
    ...listPeopleWithoutUnit(state),
  ];
  const listedNames = listedPeople.map(({ name }) => name);
  expect(listedNames).toEqual([...new Set(listedNames)]);

  const departedIds = listRecords(state, 'unitOnScene').flatMap(
    (unit) => unit.releasedCrewIds ?? [],
  );
  const unaccountedPeople = listRecords(state, 'crewMembership').filter(
    ({ id, name, checkedOutAt }) =>
      !listedNames.includes(name) && !checkedOutAt && !departedIds.includes(id),
  );
  expect(unaccountedPeople).toEqual([]);
}

/** A unit is shown in the hazard zone for as long as nobody has ended its high-risk assignment. */
export function expectNoHiddenHazard(state: IncidentState): void {
  if (state.incident.status === 'closed') return;
  const expectedUnitIds = listRecords(state, 'assignment')
    .filter(({ endedAt }) => endedAt === null)
    .filter(({ taskId }) => state.records.task.get(taskId)?.riskLevel === 'high')
    .map(({ unitOnSceneId }) => unitOnSceneId);
  const shownUnitIds = listActiveUnits(state)
    .filter(({ isInHazardZone }) => isInHazardZone)
    .map(({ id }) => id);
  expect(new Set(shownUnitIds)).toEqual(new Set(expectedUnitIds));
}

/** The IC's id and name belong to one person, and the server's incident row agrees. */
export async function expectOneCommander(
  state: IncidentState,
  sessions: readonly [ApiSession, ...ApiSession[]],
): Promise<void> {
  const { icMemberId, icName } = state.incident;
  const commander = sessions.find(({ member }) => member.id === icMemberId)?.member;
  expect(icName).toBe(commander ? formatMemberName(commander) : RADIO_COMMANDER_NAME);

  const { data } = await getIncident({
    client: sessions[0].client,
    path: { incidentId: state.incidentId },
  });
  expect(data).toMatchObject({ icMemberId, icName });
}
