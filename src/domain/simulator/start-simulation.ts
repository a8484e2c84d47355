import type { Scenario, Template } from '@/api/generated/types.gen';
import { startIncident } from '@/domain/incidents/start-incident';
import type { Command } from '@/domain/log/types';

function buildTemplate({ id, template }: Scenario, createId: () => string): Template {
  const { highRiskTasks, normalTasks, ritTask, benchmarks, checklists, ...fields } = template;
  const buildTask = (name: string): Template['tasks'][number] => ({
    id: createId(),
    name,
    riskLevel: highRiskTasks.includes(name) ? 'high' : 'normal',
    isRit: name === ritTask,
  });
  return {
    ...fields,
    id,
    isRetired: false,
    tasks: [...(ritTask ? [ritTask] : []), ...highRiskTasks, ...normalTasks].map(buildTask),
    benchmarks: benchmarks.map((name) => ({ id: createId(), name, nerisCode: null })),
    checklists: checklists.map((checklist) => ({ ...checklist, id: createId() })),
  };
}

/** Starts an ordinary incident that is flagged as a simulation of `scenario`. */
export const startSimulation: Command<{ scenario: Scenario }> = (state, { scenario }, context) => {
  const template = buildTemplate(scenario, context.createId);
  return startIncident(
    state,
    { template, address: scenario.address, scenarioId: scenario.id },
    context,
  );
};
