import { and, eq, or } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { departments } from '../../db/schema/departments.js';
import { partnerships } from '../../db/schema/partners.js';
import type { Partner } from './schemas.js';

function getStatus(row: typeof partnerships.$inferSelect, departmentId: string): Partner['status'] {
  if (row.confirmedAt) return 'active';
  return row.issuerDepartmentId === departmentId
    ? 'awaitingOurConfirmation'
    : 'awaitingTheirConfirmation';
}

export async function listPartners(
  executor: QueryExecutor,
  departmentId: string,
): Promise<Partner[]> {
  const { issuerDepartmentId, requesterDepartmentId } = partnerships;
  const rows = await executor
    .select({ partnership: partnerships, partnerId: departments.id, name: departments.name })
    .from(partnerships)
    .innerJoin(
      departments,
      or(
        and(eq(issuerDepartmentId, departmentId), eq(requesterDepartmentId, departments.id)),
        and(eq(requesterDepartmentId, departmentId), eq(issuerDepartmentId, departments.id)),
      ),
    )
    .orderBy(departments.name, departments.id);
  return rows.map(({ partnership, partnerId, name }) => ({
    id: partnership.id,
    departmentId: partnerId,
    name,
    status: getStatus(partnership, departmentId),
  }));
}
