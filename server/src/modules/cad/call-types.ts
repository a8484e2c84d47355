import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { cadCallTypes } from '../../db/schema/integrations.js';
import { templates } from '../../db/schema/templates.js';
import { auditSettingsWrite } from '../audit/service.js';
import type { CallTypeMapping } from '../integrations/schemas.js';
import { assertOwnedIds } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { listTemplates } from '../templates/queries.js';
import type { Template } from '../templates/schemas.js';

const MAX_LISTED_CALL_TYPES = 1000;

export function normalizeCallType(callType: string): string {
  return callType.toUpperCase().replace(/\s+/g, ' ');
}

function matchCallType(departmentId: string, callType: string): SQL | undefined {
  return and(
    eq(cadCallTypes.departmentId, departmentId),
    eq(cadCallTypes.callType, normalizeCallType(callType)),
  );
}

/** Lists mapped call types first, so that a flood of new ones never hides a mapping. */
export function listCallTypes(
  executor: QueryExecutor,
  departmentId: string,
): Promise<CallTypeMapping[]> {
  return executor
    .select({ callType: cadCallTypes.callType, templateId: cadCallTypes.templateId })
    .from(cadCallTypes)
    .where(eq(cadCallTypes.departmentId, departmentId))
    .orderBy(isNull(cadCallTypes.templateId), cadCallTypes.callType)
    .limit(MAX_LISTED_CALL_TYPES);
}

/**
 * Returns the template that `callType` is mapped to. A new call type takes the template with
 * exactly its name, and is never guessed from a keyword: STRUCT/COLLAPSE is not a fire.
 */
export async function findTemplate(
  executor: QueryExecutor,
  departmentId: string,
  callType: string,
): Promise<Template | undefined> {
  const [mapping] = await executor
    .select()
    .from(cadCallTypes)
    .where(matchCallType(departmentId, callType));
  const allTemplates = await listTemplates(executor, departmentId);
  return allTemplates.find(
    ({ id, incidentType, isRetired }) =>
      !isRetired &&
      (mapping
        ? id === mapping.templateId
        : normalizeCallType(incidentType) === normalizeCallType(callType)),
  );
}

/** Adds a call type that CAD has sent to the admin's list, unless it is already there. */
export async function recordCallType(
  executor: QueryExecutor,
  departmentId: string,
  { callType, templateId }: CallTypeMapping,
): Promise<void> {
  await executor
    .insert(cadCallTypes)
    .values({ departmentId, callType: normalizeCallType(callType), templateId })
    .onConflictDoNothing();
}

export async function mapCallType(write: SettingsWrite, mapping: CallTypeMapping): Promise<void> {
  const { transaction, departmentId } = write;
  const { templateId } = mapping;
  const callType = normalizeCallType(mapping.callType);
  await assertOwnedIds(write, templates, templateId === null ? [] : [templateId]);
  await transaction
    .insert(cadCallTypes)
    .values({ departmentId, callType, templateId })
    .onConflictDoUpdate({
      target: [cadCallTypes.departmentId, cadCallTypes.callType],
      set: { templateId },
    });
  const template = await findTemplate(transaction, departmentId, callType);
  const text = `Mapped CAD call type ${callType} to ${template?.incidentType ?? 'no template'}`;
  await auditSettingsWrite(write, 'integration', text);
}

export async function deleteCallType(write: SettingsWrite, callType: string): Promise<void> {
  const [deletedRow] = await write.transaction
    .delete(cadCallTypes)
    .where(matchCallType(write.departmentId, callType))
    .returning();
  if (!deletedRow) return;
  await auditSettingsWrite(write, 'integration', `Removed CAD call type ${deletedRow.callType}`);
}
