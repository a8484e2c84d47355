import { z } from 'zod';

import { checklistTriggerSchema } from '../log/records/checklists.js';
import { incidentCategorySchema } from '../log/records/incident.js';
import { guidedControlSchema } from '../log/records/simulator.js';
import { unitSchema } from '../units/schemas.js';

const secondsSchema = z.int().min(0);
const textSchema = z.string().min(1);
const personSchema = z.strictObject({ name: textSchema, rank: textSchema });

const scenarioEventSchema = z
  .discriminatedUnion('type', [
    z.strictObject({
      type: z.literal('dispatch'),
      message: textSchema,
      units: z.array(
        z.strictObject({
          callSign: textSchema,
          type: unitSchema.shape.type,
          headCount: z.int().min(1),
          officer: personSchema.optional(),
          agency: textSchema.optional().describe('Set for a mutual aid unit.'),
        }),
      ),
    }),
    z.strictObject({ type: z.literal('arrival'), callSign: textSchema, message: textSchema }),
    z.strictObject({ type: z.literal('responder'), person: personSchema, message: textSchema }),
    z.strictObject({
      type: z.literal('radio'),
      speaker: textSchema,
      message: textSchema,
      isUrgent: z.boolean().optional(),
      cue: textSchema.optional().describe('The name by which an objective refers to this event.'),
      taskName: textSchema.optional().describe('A unit that holds this task replaces `speaker`.'),
      unassignedMessage: textSchema
        .optional()
        .describe('Replaces `message` when no unit holds `taskName`.'),
    }),
    z.strictObject({
      type: z.literal('guide'),
      message: textSchema,
      control: guidedControlSchema.optional(),
      cue: textSchema.optional(),
      completedByKind: textSchema
        .optional()
        .describe('An entry of this kind brings the next event forward.'),
    }),
  ])
  .meta({ id: 'ScenarioEvent' });

const expectedActionSchema = z
  .discriminatedUnion('type', [
    z.strictObject({ type: z.literal('assignTask'), taskName: textSchema }),
    z.strictObject({ type: z.literal('markBenchmark'), benchmarkName: textSchema }),
    z.strictObject({ type: z.literal('recordVictims'), victimCount: z.int().min(1) }),
    z.strictObject({ type: z.literal('transportVictims'), victimCount: z.int().min(1) }),
    z.strictObject({
      type: z.literal('writeEntry'),
      kind: textSchema,
      isEarlyAllowed: z.boolean().optional().describe('Counts an entry written before the cue.'),
    }),
    z.strictObject({ type: z.literal('deployRit') }),
    z.strictObject({ type: z.literal('replaceRit') }),
  ])
  .meta({ id: 'ExpectedAction' });

const objectiveText = { title: textSchema, advice: textSchema };

const scenarioObjectiveSchema = z
  .discriminatedUnion('type', [
    z.strictObject({
      type: z.literal('firstAssignment'),
      ...objectiveText,
      limitSec: secondsSchema,
    }),
    z.strictObject({ type: z.literal('ritBeforeEntry'), ...objectiveText }),
    z.strictObject({ type: z.literal('parsOnTime'), ...objectiveText, limitSec: secondsSchema }),
    z.strictObject({ type: z.literal('redTimers'), ...objectiveText, limitSec: secondsSchema }),
    z.strictObject({
      type: z.literal('response'),
      ...objectiveText,
      limitSec: secondsSchema,
      cue: textSchema,
      action: expectedActionSchema,
    }),
  ])
  .meta({ id: 'ScenarioObjective' });

/** Part of the scenario, so that a department's template edits cannot break its objectives. */
const scenarioTemplateSchema = z.strictObject({
  incidentType: textSchema,
  category: incidentCategorySchema,
  parIntervalMin: z.int().min(1),
  unitTimerWarnMin: z.int().min(1),
  unitTimerAlarmMin: z.int().min(1),
  highRiskTasks: z.array(textSchema),
  normalTasks: z.array(textSchema),
  ritTask: textSchema.nullable(),
  benchmarks: z.array(textSchema),
  checklists: z.array(
    z.strictObject({
      name: textSchema,
      trigger: checklistTriggerSchema,
      items: z.array(textSchema),
    }),
  ),
});

export const scenarioSchema = z
  .strictObject({
    id: z.uuid(),
    title: textSchema,
    summary: textSchema,
    difficulty: z.enum(['guided', 'routine', 'hard']),
    address: textSchema,
    template: scenarioTemplateSchema,
    script: z.array(z.strictObject({ atSec: secondsSchema, event: scenarioEventSchema })).min(1),
    objectives: z.array(scenarioObjectiveSchema).min(1),
  })
  .meta({ id: 'Scenario' });

export const scenarioListSchema = z
  .object({ scenarios: z.array(scenarioSchema) })
  .meta({ id: 'ScenarioList' });

export type Scenario = z.infer<typeof scenarioSchema>;
