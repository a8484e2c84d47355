import type { ApiSession } from '@dev/seed/accounts';
import { type IncidentWriter, startSeededIncident } from '@dev/seed/incident-writer';
import type { Locator, Page } from '@playwright/test';

import { seedUnit } from './board';

export function getEmergencyBar(page: Page, text: string | RegExp): Locator {
  return page.getByRole('alert').filter({ hasText: text });
}

/** Seeds a fire with Engine 1 and Ladder 1 in the hazard zone, both assigned in its first minute. */
export async function seedHouseFire(session: ApiSession, minutesAgo = 4): Promise<IncidentWriter> {
  const incident = await startSeededIncident(session, { address: '418 Alder Street', minutesAgo });
  seedUnit(incident, 'Engine 1', {
    crew: ['Ana Ortiz', 'Sam Bell', 'Joe Kim'],
    task: 'Fire attack',
    division: 'Floor 1',
    minute: 0.5,
  });
  seedUnit(incident, 'Ladder 1', {
    crew: ['Eva Reyes', 'Min Park'],
    task: 'Primary search',
    division: 'Floor 2',
    minute: 0.9,
  });
  await incident.upload();
  return incident;
}
