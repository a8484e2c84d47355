import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { departments } from './departments.js';

export const DEFAULT_REHAB_MIN = 20;

export const templateCategory = pgEnum('template_category', [
  'fire',
  'crash',
  'brush',
  'hazmat',
  'medical',
  'other',
]);
export const riskLevel = pgEnum('risk_level', ['normal', 'high']);
export const nerisCode = pgEnum('neris_code', [
  'command_established',
  'completed_sizeup',
  'rapid_intervention_established',
  'primary_search_begin',
  'primary_search_complete',
  'water_on_fire',
  'fire_knocked_down',
  'fire_under_control',
  'suppression_complete',
  'extrication_complete',
]);
export const checklistTriggerKind = pgEnum('checklist_trigger_kind', [
  'elapsed',
  'benchmark',
  'unitCount',
  'mayday',
]);

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    /** Creation order, which is also the display order. */
    position: integer().generatedAlwaysAsIdentity(),
    incidentType: text().notNull(),
    category: templateCategory().notNull(),
    parIntervalMin: integer().notNull(),
    unitTimerWarnMin: integer().notNull(),
    unitTimerAlarmMin: integer().notNull(),
    rehabMin: integer().notNull().default(DEFAULT_REHAB_MIN),
    isRetired: boolean().notNull().default(false),
  },
  (table) => [index('templates_department_index').on(table.departmentId)],
);

/** Columns of a named, ordered element of a template. Its id is unique within the template. */
const templateElementColumns = {
  templateId: uuid()
    .notNull()
    .references(() => templates.id),
  id: uuid().notNull(),
  position: integer().notNull(),
  name: text().notNull(),
};

export const templateTasks = pgTable(
  'template_tasks',
  {
    ...templateElementColumns,
    riskLevel: riskLevel().notNull(),
    isRit: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.id] })],
);

export const templateBenchmarks = pgTable(
  'template_benchmarks',
  { ...templateElementColumns, nerisCode: nerisCode() },
  (table) => [primaryKey({ columns: [table.templateId, table.id] })],
);

export const templateChecklists = pgTable(
  'template_checklists',
  {
    ...templateElementColumns,
    items: text().array().notNull(),
    triggerKind: checklistTriggerKind().notNull(),
    triggerValue: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.id] })],
);
