import { eq, inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import {
  templateBenchmarks,
  templateChecklists,
  templates,
  templateTasks,
} from '../../db/schema/templates.js';
import { groupBy } from '../../lib/group-by.js';
import type { Template } from './schemas.js';

/** Lists the department's templates, retired ones included. */
export async function listTemplates(
  executor: QueryExecutor,
  departmentId: string,
): Promise<Template[]> {
  const templateRows = await executor
    .select()
    .from(templates)
    .where(eq(templates.departmentId, departmentId))
    .orderBy(templates.position);
  const templateIds = templateRows.map(({ id }) => id);

  const taskRows = await executor
    .select()
    .from(templateTasks)
    .where(inArray(templateTasks.templateId, templateIds))
    .orderBy(templateTasks.position);
  const benchmarkRows = await executor
    .select()
    .from(templateBenchmarks)
    .where(inArray(templateBenchmarks.templateId, templateIds))
    .orderBy(templateBenchmarks.position);
  const checklistRows = await executor
    .select()
    .from(templateChecklists)
    .where(inArray(templateChecklists.templateId, templateIds))
    .orderBy(templateChecklists.position);
  const tasks = groupBy(taskRows, (row) => row.templateId);
  const benchmarks = groupBy(benchmarkRows, (row) => row.templateId);
  const checklists = groupBy(checklistRows, (row) => row.templateId);

  return templateRows.map((row) => ({
    id: row.id,
    incidentType: row.incidentType,
    category: row.category,
    parIntervalMin: row.parIntervalMin,
    unitTimerWarnMin: row.unitTimerWarnMin,
    unitTimerAlarmMin: row.unitTimerAlarmMin,
    rehabMin: row.rehabMin,
    isRetired: row.isRetired,
    tasks: (tasks.get(row.id) ?? []).map(({ id, name, riskLevel, isRit }) => ({
      id,
      name,
      riskLevel,
      isRit,
    })),
    benchmarks: (benchmarks.get(row.id) ?? []).map(({ id, name, nerisCode }) => ({
      id,
      name,
      nerisCode,
    })),
    checklists: (checklists.get(row.id) ?? []).map(
      ({ id, name, items, triggerKind, triggerValue }) => ({
        id,
        name,
        items,
        trigger: { kind: triggerKind, value: triggerValue },
      }),
    ),
  }));
}

/** Inserts or overwrites `template`. The caller has checked that no other department owns its id. */
export async function storeTemplate(
  executor: QueryExecutor,
  departmentId: string,
  template: Template,
): Promise<void> {
  const { id: templateId, tasks, benchmarks, checklists, ...columns } = template;
  await executor
    .insert(templates)
    .values({ id: templateId, departmentId, ...columns })
    .onConflictDoUpdate({ target: templates.id, set: columns });

  for (const table of [templateTasks, templateBenchmarks, templateChecklists]) {
    await executor.delete(table).where(eq(table.templateId, templateId));
  }
  if (tasks.length > 0) {
    await executor
      .insert(templateTasks)
      .values(tasks.map((task, position) => ({ ...task, templateId, position })));
  }
  if (benchmarks.length > 0) {
    await executor
      .insert(templateBenchmarks)
      .values(benchmarks.map((benchmark, position) => ({ ...benchmark, templateId, position })));
  }
  if (checklists.length > 0) {
    await executor.insert(templateChecklists).values(
      checklists.map(({ trigger, ...checklist }, position) => ({
        ...checklist,
        templateId,
        position,
        triggerKind: trigger.kind,
        triggerValue: trigger.value,
      })),
    );
  }
}
