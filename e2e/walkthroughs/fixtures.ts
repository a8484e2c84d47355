import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { seedCad } from '@dev/seed/integrations';
import { seedRoster } from '@dev/seed/roster';

import type { Dispatch } from '@/api/generated/types.gen';

import { test as base } from '../support/fixtures';

/** Adds `dispatchCall`, and gives the `admin` fixture's department a roster and a CAD link. */
export const test = base.extend<{ dispatchCall: (call: Partial<Dispatch>) => Promise<void> }>({
  dispatchCall: async ({ admin, server }, use) => {
    const context = { server, admin, emailDomain: `${admin.department.id}.bugle.test` };
    await Promise.all([seedRoster(context), seedCad(context)]);
    // Every message of a test describes the same call.
    const dispatch = buildSampleDispatch();
    await use(async (call) => {
      await sendDispatch(server.url, admin.department.id, { ...dispatch, ...call });
    });
  },
});
