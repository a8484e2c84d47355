import { z } from 'zod';

import { runTransaction } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { defineJob } from '../../jobs/job.js';
import { idSchema } from '../../lib/schemas.js';
import { lockIncident } from '../incidents/queries.js';
import { endTransfer, loadTransfers } from './transfer-log.js';

function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

export const expireTransferJob = defineJob({
  name: 'expire-transfer',
  data: z.object({ departmentId: idSchema, incidentId: idSchema, transferId: idSchema }),
  handle: ({ departmentId, incidentId, transferId }, dependencies) =>
    runTransaction(dependencies.database, async (transaction) => {
      const incident = await lockIncident(transaction, departmentId, incidentId).catch(
        ignoreNotFound,
      );
      if (!incident) return;
      const locked = { transaction, dependencies, incident };
      const transfer = (await loadTransfers(locked)).find(({ id }) => id === transferId);
      // The queue runs on the database's clock, which can be slightly ahead of this process's.
      if (transfer?.status === 'pending') await endTransfer(locked, transfer, 'expired', null);
    }),
});
