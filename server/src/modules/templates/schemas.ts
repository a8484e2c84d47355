import { z } from 'zod';

import { DEFAULT_REHAB_MIN, nerisCode, riskLevel } from '../../db/schema/templates.js';
import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { checklistTriggerSchema } from '../log/records/checklists.js';
import { incidentCategorySchema } from '../log/records/incident.js';
import { createRecordListSchema } from '../settings/field-schemas.js';

export const MAX_ELEMENT_COUNTS = { tasks: 60, benchmarks: 30, checklists: 20 };

const minutesSchema = z.int().min(1).max(240);

const nerisCodeSchema = z.enum(nerisCode.enumValues);

const templateTaskSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(60).min(1),
    riskLevel: z.enum(riskLevel.enumValues),
    isRit: z.boolean().describe('A unit that holds this task is the rapid intervention team.'),
  })
  .meta({ id: 'TemplateTask' });

const templateBenchmarkSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(60)
      .min(1)
      .describe("Becomes the `kind` of the incident's benchmark record."),
    nerisCode: nerisCodeSchema.nullable(),
  })
  .meta({ id: 'TemplateBenchmark' });

const templateChecklistSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(60).min(1),
    items: z.array(createTextSchema(120).min(1)).min(1).max(30),
    trigger: checklistTriggerSchema,
  })
  .meta({ id: 'TemplateChecklist' });

const templateFields = {
  incidentType: createTextSchema(60).min(1),
  category: incidentCategorySchema,
  parIntervalMin: minutesSchema,
  unitTimerWarnMin: minutesSchema,
  unitTimerAlarmMin: minutesSchema,
  rehabMin: minutesSchema,
  tasks: createRecordListSchema(templateTaskSchema, MAX_ELEMENT_COUNTS.tasks),
  benchmarks: createRecordListSchema(templateBenchmarkSchema, MAX_ELEMENT_COUNTS.benchmarks),
  checklists: createRecordListSchema(templateChecklistSchema, MAX_ELEMENT_COUNTS.checklists),
  isRetired: z.boolean(),
};

export const templateSchema = z
  .object({ id: idSchema, ...templateFields, rehabMin: minutesSchema.default(DEFAULT_REHAB_MIN) })
  .meta({ id: 'Template' });

export const templatePatchSchema = z
  .strictObject({
    ...templateFields,
    knownElementIds: z
      .array(idSchema)
      .max(MAX_ELEMENT_COUNTS.tasks + MAX_ELEMENT_COUNTS.benchmarks + MAX_ELEMENT_COUNTS.checklists)
      .describe(
        'The tasks, benchmarks and checklists that the editor had. A list in the patch keeps any other stored element. If absent, the list replaces the stored one.',
      ),
  })
  .partial()
  .meta({ id: 'TemplatePatch' });

export type NerisCode = z.infer<typeof nerisCodeSchema>;
export type Template = z.infer<typeof templateSchema>;
export type TemplatePatch = z.infer<typeof templatePatchSchema>;
export type TemplateTask = z.infer<typeof templateTaskSchema>;
export type TemplateChecklist = z.infer<typeof templateChecklistSchema>;
