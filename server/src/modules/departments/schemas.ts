import { z } from 'zod';

import type { DepartmentRow } from '../../db/schema/departments.js';
import { createTextSchema, idSchema } from '../../lib/schemas.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const departmentSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(120).min(1),
    timezone: z.string().max(64).refine(isTimeZone, 'must be an IANA time zone'),
    subscriptionActive: z.boolean(),
  })
  .meta({ id: 'Department' });

type Department = z.infer<typeof departmentSchema>;

export function toDepartment({
  id,
  name,
  timezone,
  subscriptionActive,
}: DepartmentRow): Department {
  return { id, name, timezone, subscriptionActive };
}
