import type { ApiSession } from '@dev/seed/accounts';
import { type IncidentWriter, startSeededIncident } from '@dev/seed/incident-writer';

import { addTask } from '@/domain/incidents/edit-incident';

import { seedUnit } from './board';

export const LONG_CALL_SIGN = 'North Tuolumne County Heavy Rescue 4412';
const LONG_TASK_NAME = 'Search the mezzanine storage and loading dock offices';
const LONG_DIVISION_NAME = 'Northeast warehouse mezzanine and loading dock';

/** Seeds a fire in its second hour, whose address, call signs, task and division are very long. */
export async function seedLongNames(session: ApiSession): Promise<IncidentWriter> {
  const incident = await startSeededIncident(session, {
    address: '14200 Old Stagecoach Mountain Road Northeast, Building 12, rear entrance',
    minutesAgo: 75,
  });
  incident.run(addTask, { name: LONG_TASK_NAME, isHighRisk: true }, 1);
  seedUnit(incident, LONG_CALL_SIGN, {
    crew: ['Maximiliana Featherstonehaugh-Villanueva', 'Bartholomew Oyelaran-Whitcombe'],
    task: LONG_TASK_NAME,
    division: LONG_DIVISION_NAME,
    minute: 2,
  });
  seedUnit(incident, 'Forest Service Hotshot Crew Bravo', {
    crew: ['Konstantinos Papadopoulos'],
    task: 'RIT',
    division: LONG_DIVISION_NAME,
    minute: 62,
  });
  seedUnit(incident, 'Engine 1', { crew: ['Ana Ortiz'], minute: 70 });
  await incident.upload();
  return incident;
}
