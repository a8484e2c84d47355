import { randomUUID } from 'node:crypto';

import { DEFAULT_REHAB_MIN } from '../../../db/schema/templates.js';
import type { Template } from '../schemas.js';
import { COMMERCIAL_FIRE, RURAL_FIRE, STRUCTURE_FIRE } from './building-fires.js';
import { BLANK, BRUSH_FIRE, HAZMAT, VEHICLE_CRASH } from './other-incidents.js';

const DEFINITIONS = [
  STRUCTURE_FIRE,
  COMMERCIAL_FIRE,
  RURAL_FIRE,
  VEHICLE_CRASH,
  BRUSH_FIRE,
  HAZMAT,
  BLANK,
];

/** Returns the built-in templates with new ids. */
export function buildBuiltInTemplates(): Template[] {
  return DEFINITIONS.map((definition) => ({
    ...definition,
    id: randomUUID(),
    rehabMin: DEFAULT_REHAB_MIN,
    isRetired: false,
    tasks: definition.tasks.map((task) => ({ ...task, id: randomUUID() })),
    benchmarks: definition.benchmarks.map(({ name, nerisCode }) => ({
      id: randomUUID(),
      name,
      nerisCode: nerisCode ?? null,
    })),
    checklists: definition.checklists.map((checklist) => ({ ...checklist, id: randomUUID() })),
  }));
}
