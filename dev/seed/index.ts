import { queryDatabase } from '../stack/database';
import { createDepartment, type ServerAddress, setSubscription } from './accounts';
import type { SeedContext } from './types';

const EMAIL_DOMAIN = 'bugle.test';

export const DEMO_LOGINS = [
  { email: `chief@${EMAIL_DOMAIN}`, description: 'admin of Alder Creek Fire' },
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
  server: ServerAddress,
  emailDomain: string,
): Promise<SeedContext> {
  const admin = await createDepartment(server, {
    name: 'Alder Creek Fire',
    timezone: getLocalTimezone(),
    adminName: 'Dana Morgan',
    adminEmail: `chief@${emailDomain}`,
  });
  const context = { server, admin, emailDomain };
  return context;
}

export async function seedDemoData(server: ServerAddress): Promise<void> {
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
