import { type ApiSession, createAccount } from '@dev/seed/accounts';
import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import { type NodeDevice, startNodeDevice } from '@dev/testing/node-device';
import fc from 'fast-check';

import { listDueEntries } from '@/domain/automatic-entries';
import { closeIncident } from '@/domain/closing/close-incident';
import { addUnits } from '@/domain/units/add-units';

import { expect, test } from '../support/fixtures';
import { ACTIONS, type Choices, UNITS } from './actions';
import { clearFaults, FAULTS } from './faults';
import {
  expectConvergence,
  expectNoHiddenHazard,
  expectNoLoss,
  expectOneCommander,
  expectOneLocationEach,
} from './invariants';

// Three devices run the app's real queue, sync loop and commands against the real server. The
// seed fixes each history's steps; how requests interleave with them still depends on timing.
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 12);
const HISTORY_SEED = Number(process.env.HISTORY_SEED ?? 1);
const HISTORY_TIMEOUT_MS = 20_000;

type Sessions = readonly [ApiSession, ApiSession, ApiSession];
type StepName = keyof typeof ACTIONS | keyof typeof FAULTS;

interface Step {
  name: StepName;
  deviceIndex: number;
  choices: Choices;
}

/** Relative frequencies. Every other step has DEFAULT_WEIGHT. */
const WEIGHTS: Partial<Record<string, number>> = {
  advanceRequests: 30,
  movePerson: 16,
  setUnitStatus: 16,
  assignTask: 16,
  disconnect: 12,
  reconnect: 8,
  switchMember: 1,
  closeIncident: 1,
  declareMayday: 1,
  markMissing: 1,
};
const DEFAULT_WEIGHT = 4;

// Object.keys loses the key types.
const STEP_NAMES = Object.keys({ ...ACTIONS, ...FAULTS }) as StepName[];
const choiceArbitrary = fc.noBias(fc.nat(999));
const historyArbitrary = fc.array(
  fc.record<Step>({
    name: fc.oneof(
      ...STEP_NAMES.map((name) => ({
        arbitrary: fc.constant(name),
        weight: WEIGHTS[name] ?? DEFAULT_WEIGHT,
      })),
    ),
    deviceIndex: fc.nat(2),
    choices: fc.tuple(choiceArbitrary, choiceArbitrary),
  }),
  { minLength: 40, maxLength: 80, size: 'max' },
);

function isFault(name: StepName): name is keyof typeof FAULTS {
  return name in FAULTS;
}

/** Waits until every queue is empty and every device has read the server's whole log. */
async function waitUntilSettled(
  devices: NodeDevice[],
  session: ApiSession,
  incidentId: string,
): Promise<void> {
  async function isSettled(): Promise<boolean> {
    devices.forEach(({ services }) => services.connection.requestRetry());
    const isIdle = ({ department: { queue, sync } }: NodeDevice): boolean =>
      queue.store.getState().pendingCount === 0 && sync.store.getState().isInSync;
    if (!devices.every(isIdle)) return false;
    const { entries } = await fetchIncidentState(session, incidentId);
    return devices.every(
      ({ department }) =>
        department.incidents.loadState(incidentId)?.entries.length === entries.length,
    );
  }
  await expect.poll(isSettled, { intervals: [10, 25, 50], timeout: HISTORY_TIMEOUT_MS }).toBe(true);
}

/** Each device writes what is due, repairs included, as the app does once a second. */
function writeDueEntries(devices: NodeDevice[], incidentId: string): void {
  for (const { department, services } of devices) {
    const state = department.incidents.loadState(incidentId);
    const drafts = state ? listDueEntries(state, services.clock.getTime()) : [];
    drafts.forEach((draft) => department.writer.writeAutomaticEntry(incidentId, draft));
  }
}

async function runHistory(
  sessions: Sessions,
  steps: Step[],
): Promise<{ writtenCount: number; refusedCount: number }> {
  const [admin] = sessions;
  // The firefighter is the first IC, so some writes lose their authority before they upload.
  const incident = await startSeededIncident(sessions[2], { minutesAgo: 25 });
  const devices = await Promise.all(sessions.map((session) => startNodeDevice(session)));
  const writtenIds = new Map(devices.map((device): [NodeDevice, string[]] => [device, []]));
  try {
    await waitUntilSettled(devices, admin, incident.id);
    // Units that every device holds from the start make conflicting edits likely.
    const arrival = { units: UNITS.slice(0, 2), status: 'onScene' } as const;
    devices[0]?.department.writer.runCommand(incident.id, addUnits, arrival);
    await waitUntilSettled(devices, admin, incident.id);
    for (const { name, deviceIndex, choices } of steps) {
      const device = devices[deviceIndex];
      const state = device?.department.incidents.loadState(incident.id);
      if (!device || !state)
        throw new Error(`Device ${deviceIndex} has lost incident ${incident.id}`);
      if (isFault(name)) {
        await FAULTS[name]({ device, sessions, choices });
      } else if (state.incident.status === 'active') {
        const entry = ACTIONS[name]({ device, state, choices });
        if (entry) writtenIds.get(device)?.push(entry.id);
      }
    }

    devices.forEach(clearFaults);
    await waitUntilSettled(devices, admin, incident.id);
    writeDueEntries(devices, incident.id);
    await waitUntilSettled(devices, admin, incident.id);
    const serverState = await fetchIncidentState(admin, incident.id);
    expectConvergence(devices, serverState);
    expectNoLoss(writtenIds, serverState);
    expectOneLocationEach(serverState);
    expectNoHiddenHazard(serverState);
    await expectOneCommander(serverState, sessions);

    // What the devices hold on disk must agree too.
    await Promise.all(devices.map((device) => device.restart()));
    await waitUntilSettled(devices, admin, incident.id);
    expectConvergence(devices, await fetchIncidentState(admin, incident.id));
    const refusedCount = devices.flatMap(
      ({ department }) => department.queue.store.getState().refusedWrites,
    ).length;

    // Closing keeps this incident out of the next history's snapshots.
    const officerDevice = devices.find(
      ({ department }) => department.getSession().member.role !== 'member',
    );
    officerDevice?.department.writer.runCommand(incident.id, closeIncident, undefined);
    await waitUntilSettled(devices, admin, incident.id);
    return { writtenCount: [...writtenIds.values()].flat().length, refusedCount };
  } finally {
    devices.forEach(({ services }) => services.stop());
  }
}

test('three devices converge and lose nothing, whatever fails', async ({ admin }) => {
  test.setTimeout(HISTORY_COUNT * HISTORY_TIMEOUT_MS);
  const sessions: Sessions = [
    admin,
    await createAccount(admin, { name: 'Lee Shaw', rank: 'Captain', role: 'officer' }),
    await createAccount(admin, { name: 'Sam Bell', rank: 'Firefighter', role: 'member' }),
  ];
  const totals = { writtenCount: 0, refusedCount: 0 };

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (steps) => {
      const { writtenCount, refusedCount } = await runHistory(sessions, steps);
      totals.writtenCount += writtenCount;
      totals.refusedCount += refusedCount;
    }),
    // Shrinking needs a failure to repeat exactly, which timing does not guarantee.
    { numRuns: HISTORY_COUNT, seed: HISTORY_SEED, endOnFailure: true },
  );

  console.info(
    `${HISTORY_COUNT} histories from seed ${HISTORY_SEED}: ${totals.writtenCount} entries written, ${totals.refusedCount} in review`,
  );
});
