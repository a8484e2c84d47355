import { randomUUID } from 'node:crypto';

import {
  confirmPartnership,
  createInventoryItem,
  createPartnerCode,
  getSettings,
  requestPartnership,
} from '@/api/generated/sdk.gen';

import { type ApiSession, createDepartment } from './accounts';
import type { SeedContext } from './types';

async function seedItems(
  { client }: ApiSession,
  quantitiesByName: Record<string, number>,
  sharedWithDepartmentIds: string[] = [],
): Promise<void> {
  for (const [name, qty] of Object.entries(quantitiesByName)) {
    await createInventoryItem({
      client,
      body: { id: randomUUID(), name, qty, sharedWithDepartmentIds },
    });
  }
}

/** Also creates Fairview Fire, a partner that shares items back. */
export async function seedInventory({ server, admin, emailDomain }: SeedContext): Promise<void> {
  const partnerAdmin = await createDepartment(server, {
    name: 'Fairview Fire',
    timezone: admin.department.timezone,
    adminName: 'Jordan Pike',
    adminEmail: `partner@${emailDomain}`,
  });
  const { client } = admin;
  const { code } = (await createPartnerCode({ client })).data;
  await requestPartnership({ client: partnerAdmin.client, body: { code } });
  for (const { id } of (await getSettings({ client })).data.partners) {
    await confirmPartnership({ client, path: { id } });
  }

  await seedItems(admin, {
    'Thermal imaging camera': 6,
    'Four-gas meter': 4,
    'Supply hose, 100 ft': 52,
  });
  await seedItems(admin, { 'Class A foam, 5 gal': 24, 'Spare air cylinder': 40 }, [
    partnerAdmin.department.id,
  ]);
  await seedItems(partnerAdmin, { 'Portable tank, 3,000 gal': 2, 'Rescue boat': 1 }, [
    admin.department.id,
  ]);
}
