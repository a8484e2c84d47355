import { z } from 'zod';

import { systemClock } from '../lib/clock.js';
import { emailSchema } from '../lib/schemas.js';
import { inviteMemberAsProvider } from '../modules/departments/service.js';
import { parseOptions, runCommand, useDatabase } from './command.js';

await runCommand(async () => {
  const { email } = parseOptions(z.object({ email: emailSchema }));
  const result = await useDatabase((database) =>
    inviteMemberAsProvider(database, email, systemClock.now()),
  );
  console.log(JSON.stringify(result));
});
