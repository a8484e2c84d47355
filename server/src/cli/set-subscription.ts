import { z } from 'zod';

import { idSchema } from '../lib/schemas.js';
import { setSubscription } from '../modules/departments/service.js';
import { parseOptions, runCommand, useDatabase } from './command.js';

const optionsSchema = z.object({ 'department-id': idSchema, active: z.stringbool() });

await runCommand(async () => {
  const { 'department-id': departmentId, active } = parseOptions(optionsSchema);
  await useDatabase((database) => setSubscription(database, departmentId, active));
  console.log(JSON.stringify({ departmentId, subscriptionActive: active }));
});
