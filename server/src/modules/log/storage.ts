import { eq, getTableColumns, sql } from 'drizzle-orm';

import { definePreparedQuery, getOnlyRow, type Transaction } from '../../db/database.js';
import { logEntries, type LogEntryRow } from '../../db/schema/log.js';
import { syncStates } from '../../db/schema/sync.js';
import { NOTIFY_DEPARTMENT } from '../sync/notifications.js';

const matchDepartment = eq(syncStates.departmentId, sql.placeholder('departmentId'));

const getLockQuery = definePreparedQuery((executor) =>
  executor
    .select({ lastSequence: syncStates.lastSequence })
    .from(syncStates)
    .where(matchDepartment)
    .for('update')
    .prepare('lock_department_log'),
);

/** Blocks the department's other log writers until commit, and returns its last sequence. */
export async function lockDepartmentLog(
  transaction: Transaction,
  departmentId: string,
): Promise<number> {
  return getOnlyRow(await getLockQuery(transaction).execute({ departmentId })).lastSequence;
}

const columnDefinitions = sql.join(
  Object.entries(getTableColumns(logEntries)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  ),
  sql`, `,
);

// Rows travel as one JSON parameter, so the same prepared statement serves any batch size.
const getInsertQuery = definePreparedQuery((executor) => {
  const rows = sql`jsonb_to_recordset(${sql.placeholder('rows')}) as entry(${columnDefinitions})`;
  const insertion = executor.insert(logEntries).select(sql`select * from ${rows}`);
  return executor
    .with(executor.$with('insertion').as(insertion))
    .update(syncStates)
    .set({ lastSequence: sql`${sql.placeholder('lastSequence')}` })
    .where(matchDepartment)
    .returning({ notification: NOTIFY_DEPARTMENT })
    .prepare('insert_log_entries');
});

/** Inserts `rows`, advances the sequence and notifies, in one round trip. Hold the lock first. */
export async function insertEntryRows(
  transaction: Transaction,
  rows: LogEntryRow[],
): Promise<void> {
  const lastRow = rows.at(-1);
  if (!lastRow) return;
  await getInsertQuery(transaction).execute({
    rows: JSON.stringify(rows),
    departmentId: lastRow.departmentId,
    lastSequence: lastRow.sequence,
  });
}
