import { v4 } from 'uuid';

import type { Department, Member, Settings } from '@/api/generated/types.gen';
import { createEmptySettings } from '@/domain/settings/settings-edit';

import { COMMANDER } from './incident';

export const DEPARTMENT: Department = {
  id: '33333333-3333-4333-8333-333333333333',
  name: 'Alder Creek Fire',
  timezone: 'UTC',
  subscriptionActive: true,
};

export function buildMember(overrides: Partial<Member> = {}): Member {
  const name = overrides.name ?? 'Sam Bell';
  return {
    id: v4(),
    departmentId: DEPARTMENT.id,
    name,
    rank: 'Firefighter',
    role: 'member',
    email: `${name.toLowerCase().replaceAll(' ', '.')}@example.test`,
    isActive: true,
    hasAccount: true,
    ...overrides,
  };
}

/** The IC of `buildIncident`. */
export const ADMIN = buildMember(COMMANDER);
export const OFFICER = buildMember({ name: 'Lee Shaw', rank: 'Captain', role: 'officer' });
export const FIREFIGHTER = buildMember();

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  const members = [ADMIN, OFFICER, FIREFIGHTER];
  return { ...createEmptySettings(DEPARTMENT), members, ...overrides };
}
