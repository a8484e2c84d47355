import { queryDatabase } from '../stack/database';
import { createDepartment, type ServerAddress, setSubscription } from './accounts';
import { seedAlderFire } from './alder-fire';
import { seedBirchFire } from './birch-fire';
import type { IncidentWriter } from './incident-writer';
import { seedCad, seedEoc } from './integrations';
import { seedInventory } from './inventory';
import { addMapRecords, seedDistrict } from './map';
import { seedOtherIncidents } from './other-incidents';
import { seedPhotos } from './photos';
import { seedRoster } from './roster';
import { addSafetyRecords } from './safety';
import { shareIncident } from './sharing';
import { seedShifts } from './shifts';
import { seedCommandTransfers } from './transfer';
import type { SeedContext, SeedServer } from './types';

export interface DemoDepartment extends SeedContext {
  /** The active house fire at 418 Alder Street. */
  alderFire: IncidentWriter;
}

const EMAIL_DOMAIN = 'bugle.test';

export const DEMO_LOGINS = [
  { email: `chief@${EMAIL_DOMAIN}`, description: 'admin of Alder Creek Fire' },
  { email: `captain@${EMAIL_DOMAIN}`, description: 'officer of Alder Creek Fire' },
  { email: `firefighter@${EMAIL_DOMAIN}`, description: 'member of Alder Creek Fire' },
  { email: `partner@${EMAIL_DOMAIN}`, description: 'admin of a partner department' },
  { email: `empty@${EMAIL_DOMAIN}`, description: 'admin of a new, empty department' },
  { email: `inactive@${EMAIL_DOMAIN}`, description: 'inactive subscription' },
];

function getLocalTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export async function hasDemoData(server: ServerAddress): Promise<boolean> {
  const { rowCount } = await queryDatabase(server.databaseUrl, (client) =>
    client.query('SELECT 1 FROM members WHERE email LIKE $1', [`%@${EMAIL_DOMAIN}`]),
  );
  return Boolean(rowCount);
}

/** Creates the fictional Alder Creek Fire with every feature's demo data. */
export async function seedDemoDepartment(
  server: SeedServer,
  emailDomain: string,
): Promise<DemoDepartment> {
  const admin = await createDepartment(server, {
    name: 'Alder Creek Fire',
    timezone: getLocalTimezone(),
    adminName: 'Dana Morgan',
    adminEmail: `chief@${emailDomain}`,
  });
  const context = { server, admin, emailDomain };
  await seedRoster(context);
  await seedShifts(context);
  await seedInventory(context);
  await seedDistrict(context);
  await seedCad(context);
  await seedOtherIncidents(context);
  await seedBirchFire(context);

  const alderFire = await seedAlderFire(context);
  addSafetyRecords(alderFire);
  addMapRecords(alderFire);
  await alderFire.upload();
  await shareIncident(context, alderFire);
  await seedPhotos(context, alderFire);
  await seedEoc(context, alderFire);
  await seedCommandTransfers(context);
  return { ...context, alderFire };
}

export async function seedDemoData(server: SeedServer): Promise<void> {
  const timezone = getLocalTimezone();
  await seedDemoDepartment(server, EMAIL_DOMAIN);
  await createDepartment(server, {
    name: 'Pine Hollow Volunteer Fire',
    timezone,
    adminName: 'Sam Keller',
    adminEmail: `empty@${EMAIL_DOMAIN}`,
  });
  const { department } = await createDepartment(server, {
    name: 'Granite Falls Fire',
    timezone,
    adminName: 'Lee Carver',
    adminEmail: `inactive@${EMAIL_DOMAIN}`,
  });
  await setSubscription(server, department.id, false);
}
