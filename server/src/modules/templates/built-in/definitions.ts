import type { NerisCode, Template, TemplateChecklist, TemplateTask } from '../schemas.js';

export type TaskDefinition = Omit<TemplateTask, 'id'>;
export type ChecklistDefinition = Omit<TemplateChecklist, 'id'>;

export interface BenchmarkDefinition {
  name: string;
  nerisCode?: NerisCode;
}

/** A template without ids. Each department receives its own editable copy. */
export interface TemplateDefinition extends Omit<
  Template,
  'id' | 'rehabMin' | 'isRetired' | 'tasks' | 'benchmarks' | 'checklists'
> {
  tasks: TaskDefinition[];
  benchmarks: BenchmarkDefinition[];
  checklists: ChecklistDefinition[];
}

export function defineHighRiskTasks(...names: string[]): TaskDefinition[] {
  return names.map((name) => ({ name, riskLevel: 'high', isRit: false }));
}

export function defineNormalTasks(...names: string[]): TaskDefinition[] {
  return names.map((name) => ({ name, riskLevel: 'normal', isRit: false }));
}

export const RIT_TASK: TaskDefinition = { name: 'RIT', riskLevel: 'normal', isRit: true };

export const MAYDAY_CHECKLIST: ChecklistDefinition = {
  name: 'Mayday',
  trigger: { kind: 'mayday', value: '' },
  items: [
    'Acknowledge the caller',
    'Get who, what, where and air',
    'Clear the channel',
    'Send RIT',
    'Call next alarm and a medic',
    'Assign a new RIT',
    'Name a rescue supervisor',
    'PAR the nearest crews',
    'Keep water on the fire',
  ],
};
