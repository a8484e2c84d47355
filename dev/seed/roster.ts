import { randomUUID } from 'node:crypto';

import { createMember, createUnit, getSettings, updateMember } from '@/api/generated/sdk.gen';
import type { NewMember, UnitType } from '@/api/generated/types.gen';

import { activateAccount } from './accounts';
import type { SeedContext } from './types';

const RANKS: Record<string, Pick<NewMember, 'rank' | 'role'>> = {
  DC: { rank: 'Deputy chief', role: 'admin' },
  BC: { rank: 'Battalion chief', role: 'officer' },
  Capt: { rank: 'Captain', role: 'officer' },
  Lt: { rank: 'Lieutenant', role: 'officer' },
  Eng: { rank: 'Engineer', role: 'member' },
  FF: { rank: 'Firefighter', role: 'member' },
  PM: { rank: 'Paramedic', role: 'member' },
};

const UNITS: [callSign: string, type: UnitType, capacity: number, defaultCrew: string[]][] = [
  ['Engine 1', 'engine', 4, ['Capt Ana Ortiz', 'Eng Marcus Bell', 'FF Grace Kim']],
  ['Engine 2', 'engine', 4, ['Lt Owen Hale', 'Eng Rosa Diaz', 'FF Petra Novak']],
  ['Engine 3', 'engine', 4, ['Lt Iris Grant', 'Eng Caleb Moss', 'FF Kevin Yang']],
  ['Engine 4', 'engine', 4, ['Capt Tom Shaw', 'Eng Ken Ito', 'FF Leah Boyd', 'FF Eli Nash']],
  ['Engine 5', 'engine', 4, ['Lt Nora Dunn', 'Eng Victor Pratt', 'FF Luis Vega']],
  ['Ladder 1', 'ladder', 5, ['Lt Maya Reyes', 'Eng Daniel Park', 'FF Tess Ward', 'FF Andre Cole']],
  ['Ladder 2', 'ladder', 5, ['Capt Hannah Webb', 'Eng Erik Lund', 'FF Sam Cruz']],
  ['Rescue 1', 'rescue', 4, ['Lt Priya Singh', 'FF Jack Lowe']],
  ['Medic 1', 'medic', 2, ['PM Julia Frey', 'PM Noah Adams']],
  ['Medic 2', 'medic', 2, ['PM Omar Haddad', 'PM Beth Sloan']],
  ['Tender 1', 'tender', 2, ['Eng Walt Greer']],
  ['Brush 1', 'brush', 3, ['Lt Casey Quinn', 'FF Ben Tate']],
  ['Battalion 1', 'chief', 2, []],
];

const MEMBERS_WITHOUT_UNIT = ['DC Robin Ellis', 'FF Chris Doyle', 'FF Amara Okafor'];

const ACCOUNT_NAMES: Partial<Record<string, string>> = {
  'Ana Ortiz': 'captain',
  'Grace Kim': 'firefighter',
};

/** Adds people written as "Capt Ana Ortiz", and returns their ids. */
export async function seedMembers({ admin }: SeedContext, people: string[]): Promise<string[]> {
  const members = people.map((person) => {
    const [abbreviation = '', ...nameParts] = person.split(' ');
    const rankAndRole = RANKS[abbreviation];
    if (!rankAndRole) throw new Error(`person must start with a known rank, received "${person}"`);
    return { id: randomUUID(), name: nameParts.join(' '), ...rankAndRole };
  });
  await Promise.all(members.map((body) => createMember({ client: admin.client, body })));
  return members.map(({ id }) => id);
}

export async function seedRoster(context: SeedContext): Promise<void> {
  const { client, member } = context.admin;
  const rank = 'Battalion chief';
  await updateMember({ client, path: { id: member.id }, body: { rank } });
  // Later seeds write log text from this session's member.
  member.rank = rank;

  await seedMembers(context, MEMBERS_WITHOUT_UNIT);
  for (const [callSign, type, capacity, crew] of UNITS) {
    const defaultCrewMemberIds = await seedMembers(context, crew);
    await createUnit({
      client,
      body: { id: randomUUID(), callSign, type, capacity, defaultCrewMemberIds },
    });
  }

  for (const { id, name } of (await getSettings({ client })).data.members) {
    const accountName = ACCOUNT_NAMES[name];
    if (accountName)
      await activateAccount(context.admin, id, `${accountName}@${context.emailDomain}`);
  }
}
