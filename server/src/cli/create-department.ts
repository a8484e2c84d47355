import { z } from 'zod';

import { systemClock } from '../lib/clock.js';
import { emailSchema } from '../lib/schemas.js';
import { departmentSchema } from '../modules/departments/schemas.js';
import { createDepartment } from '../modules/departments/service.js';
import { memberSchema } from '../modules/members/schemas.js';
import { parseOptions, runCommand, useDatabase } from './command.js';

const optionsSchema = z.object({
  name: departmentSchema.shape.name,
  timezone: departmentSchema.shape.timezone,
  'admin-name': memberSchema.shape.name,
  'admin-email': emailSchema,
});

await runCommand(async () => {
  const options = parseOptions(optionsSchema);
  const department = {
    name: options.name,
    timezone: options.timezone,
    adminName: options['admin-name'],
    adminEmail: options['admin-email'],
  };
  const result = await useDatabase((database) =>
    createDepartment(database, department, systemClock.now()),
  );
  console.log(JSON.stringify(result));
});
