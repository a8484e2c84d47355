import { randomUUID } from 'node:crypto';

import type { Unit } from '../modules/units/schemas.js';
import type { TestUser } from './test-department.js';

/** Adds a roster unit through the API and returns its id. */
export async function createUnit(
  admin: TestUser,
  callSign: string,
  overrides: Partial<Unit> = {},
): Promise<string> {
  const unit = { id: randomUUID(), callSign, type: 'engine', capacity: 6, ...overrides };
  const response = await admin.api.post('/units').send(unit);
  if (!response.ok) throw new Error(`POST /units answered ${response.status}: ${response.text}`);
  return unit.id;
}
