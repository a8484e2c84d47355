import { getSettings } from '@/api/generated/sdk.gen';
import { listBenchmarks, setBenchmarkReached } from '@/domain/benchmarks/benchmarks';
import { closeIncident } from '@/domain/closing/close-incident';
import { addNote } from '@/domain/notes/notes';
import { assignTask } from '@/domain/tasks/assign-task';
import { addUnits } from '@/domain/units/add-units';
import { listAddableUnits } from '@/domain/units/addable-units';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { addVictim, updateVictim } from '@/domain/victims/victim-commands';
import { listVictims } from '@/domain/victims/victims';

import { getTask, getUnit } from '../testing/builders/units';
import { activateAccount, type ApiSession } from './accounts';
import { DEMO_LOCATIONS } from './district/locations';
import { type IncidentWriter, startSeededIncident } from './incident-writer';
import type { SeedContext } from './types';

const DAY_MINUTES = 1440;
const MUTUAL_AID_CREW = [{ name: null }, { name: null }, { name: null }];

interface IncidentPlan {
  address: keyof typeof DEMO_LOCATIONS;
  incidentType: string;
  minutesAgo: number;
  /** A call sign that the department lacks arrives as mutual aid. */
  tasksByCallSign: Record<string, string>;
  note: string;
}

const CRASH: IncidentPlan = {
  address: 'Route 9 north, mile 42',
  incidentType: 'Vehicle crash',
  minutesAgo: 8,
  tasksByCallSign: { 'Engine 72': 'Blocking', 'Rescue 7': 'Extrication', 'Medic 7': 'Triage' },
  note: 'Two cars, one on its side. Northbound lanes closed.',
};

const CLOSED_INCIDENTS: (IncidentPlan & { durationMinutes: number })[] = [
  {
    address: '77 Mill Road',
    incidentType: 'Hazmat or gas leak',
    minutesAgo: 287,
    durationMinutes: 48,
    tasksByCallSign: {
      'Engine 2': 'Isolation',
      'Rescue 1': 'Leak control',
      'Engine 3': 'Metering',
    },
    note: 'Excavator struck a service line. Gas company on the way.',
  },
  {
    address: 'Ridge Trail parking area',
    incidentType: 'Brush fire',
    minutesAgo: DAY_MINUTES + 52,
    durationMinutes: 185,
    tasksByCallSign: {
      'Engine 4': 'Flank attack',
      'Engine 5': 'Water supply',
      'Engine 1': 'Structure defense',
    },
    note: 'About two acres of grass, moving uphill. Wind from the west.',
  },
  {
    address: '1260 Harbor Avenue',
    incidentType: 'Commercial fire',
    minutesAgo: 3 * DAY_MINUTES + 735,
    durationMinutes: 332,
    tasksByCallSign: {
      'Engine 1': 'Fire attack',
      'Ladder 1': 'Primary search',
      'Engine 3': 'Water supply',
      'Engine 4': 'RIT',
    },
    note: 'One-story warehouse, heavy smoke from side C. Sprinklers running.',
  },
  {
    address: '35 Cedar Court',
    incidentType: 'Structure fire',
    minutesAgo: 5 * DAY_MINUTES - 259,
    durationMinutes: 74,
    tasksByCallSign: {
      'Engine 2': 'Fire attack',
      'Ladder 2': 'Primary search',
      'Engine 5': 'Water supply',
    },
    note: 'Kitchen fire. The owner reports everyone out.',
  },
];

async function startPlannedIncident(
  commander: ApiSession,
  plan: IncidentPlan,
): Promise<IncidentWriter> {
  const { address, incidentType, minutesAgo } = plan;
  const incident = await startSeededIncident(commander, {
    address,
    incidentType,
    minutesAgo,
    ...DEMO_LOCATIONS[address],
  });
  incident.run(addNote, { text: plan.note }, 0.6);

  Object.entries(plan.tasksByCallSign).forEach(([callSign, taskName], index) => {
    const startTime = Date.parse(incident.getState().incident.startedAt);
    const unit = listAddableUnits(incident.getState(), incident.settings, startTime).find(
      (candidate) => candidate.callSign === callSign,
    ) ?? { unitId: null, callSign, agency: 'Fairview Fire', crew: MUTUAL_AID_CREW };
    incident.run(addUnits, { units: [unit], status: 'onScene' }, 1 + index * 1.3);
    const state = incident.getState();
    incident.run(
      assignTask,
      { unitOnSceneId: getUnit(state, callSign).id, taskId: getTask(state, taskName).id },
      1.4 + index * 1.3,
    );
  });
  return incident;
}

async function seedCrash(commander: ApiSession): Promise<void> {
  const incident = await startPlannedIncident(commander, CRASH);
  const unitOnSceneId = getUnit(incident.getState(), 'Rescue 7').id;
  incident.run(
    addVictim,
    { triage: 'immediate', location: 'Gray sedan, driver', unitOnSceneId },
    4.4,
  );
  incident.run(addVictim, { triage: 'delayed', location: 'Pickup, passenger' }, 4.9);
  incident.run(addVictim, { triage: 'minor', location: 'Shoulder' }, 5.3);
  const [, passenger] = listVictims(incident.getState());
  if (passenger) incident.run(updateVictim, { victimId: passenger.id, status: 'removed' }, 6.8);
  await incident.upload();
}

async function seedClosedIncident(
  commander: ApiSession,
  plan: (typeof CLOSED_INCIDENTS)[number],
): Promise<void> {
  const incident = await startPlannedIncident(commander, plan);
  const benchmarks = listBenchmarks(incident.getState());
  benchmarks.forEach(({ id }, index) => {
    const minute = 6 + (index * plan.durationMinutes * 0.6) / benchmarks.length;
    incident.run(setBenchmarkReached, { benchmarkId: id, isReached: true }, minute);
  });
  Object.keys(plan.tasksByCallSign).forEach((callSign, index) => {
    const unitOnSceneId = getUnit(incident.getState(), callSign).id;
    incident.run(
      setUnitStatus,
      { unitOnSceneId, status: 'available' },
      plan.durationMinutes * 0.8 + index,
    );
  });
  incident.run(closeIncident, undefined, plan.durationMinutes);
  await incident.upload();
}

/** Seeds a running crash and four closed incidents, commanded in turn by an officer and the chief. */
export async function seedOtherIncidents({ admin, emailDomain }: SeedContext): Promise<void> {
  const { data: settings } = await getSettings({ client: admin.client });
  const officer = settings.members.findLast(
    ({ role, hasAccount }) => role === 'officer' && !hasAccount,
  );
  const officerSession = officer
    ? await activateAccount(admin, officer.id, `officer@${emailDomain}`)
    : admin;

  await seedCrash(officerSession);
  for (const [index, plan] of CLOSED_INCIDENTS.entries()) {
    await seedClosedIncident(index % 2 === 0 ? officerSession : admin, plan);
  }
}
