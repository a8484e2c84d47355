import { z } from 'zod';

import { runTransaction } from '../../db/database.js';
import { defineJob } from '../../jobs/job.js';
import { idSchema } from '../../lib/schemas.js';
import { findIncidentRow } from '../incidents/queries.js';
import { lockDepartmentLog } from '../log/storage.js';
import { endTransfer, loadTransfers } from './transfer-log.js';

export const expireTransferJob = defineJob({
  name: 'expire-transfer',
  data: z.object({ departmentId: idSchema, incidentId: idSchema, transferId: idSchema }),
  handle: ({ departmentId, incidentId, transferId }, dependencies) =>
    runTransaction(dependencies.database, async (transaction) => {
      await lockDepartmentLog(transaction, departmentId);
      const incident = await findIncidentRow(transaction, departmentId, incidentId);
      if (!incident || incident.deletedAt) return;
      const locked = { transaction, dependencies, incident };
      const transfer = (await loadTransfers(locked)).find(({ id }) => id === transferId);
      // The queue runs on the database's clock, which can be slightly ahead of this process's.
      if (transfer?.status === 'pending') await endTransfer(locked, transfer, 'expired', null);
    }),
});
