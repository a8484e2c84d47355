import type { Template, TemplateBenchmark, TemplateChecklist } from '@/api/generated';

import { isSameName } from './search-records';

export function hasOtherWithName(
  elements: readonly { id: string; name: string }[],
  id: string,
  name: string,
): boolean {
  return elements.some((other) => other.id !== id && isSameName(other.name, name));
}

export function upsertElement<Element extends { id: string }>(
  elements: readonly Element[],
  element: Element,
): Element[] {
  return elements.some(({ id }) => id === element.id)
    ? elements.map((existing) => (existing.id === element.id ? element : existing))
    : [...elements, element];
}

export function removeElement<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
): Element[] {
  return elements.filter((element) => element.id !== id);
}

export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const movedElements = [...elements];
  movedElements.splice(toIndex, 0, ...movedElements.splice(fromIndex, 1));
  return movedElements;
}

export function listTriggeredChecklists(
  template: Template,
  benchmarkName: string | undefined,
): TemplateChecklist[] {
  return template.checklists.filter(
    ({ trigger }) => trigger.kind === 'benchmark' && trigger.value === benchmarkName,
  );
}

/** A trigger holds its benchmark's name, so a rename also updates the checklists that it opens. */
export function buildBenchmarkPatch(
  template: Template,
  benchmark: TemplateBenchmark,
): Partial<Template> {
  const benchmarks = upsertElement(template.benchmarks, benchmark);
  const previousName = template.benchmarks.find(({ id }) => id === benchmark.id)?.name;
  const triggeredChecklists = listTriggeredChecklists(template, previousName);
  if (triggeredChecklists.length === 0) return { benchmarks };

  const trigger = { kind: 'benchmark', value: benchmark.name } as const;
  const checklists = template.checklists.map((checklist) =>
    triggeredChecklists.includes(checklist) ? { ...checklist, trigger } : checklist,
  );
  return { benchmarks, checklists };
}

/** A new template starts with the department's Mayday checklist, which every incident needs. */
export function buildBlankTemplate(templates: readonly Template[]): Omit<Template, 'id'> {
  const maydayChecklist = templates
    .filter(({ isRetired }) => !isRetired)
    .flatMap(({ checklists }) => checklists)
    .find(({ trigger }) => trigger.kind === 'mayday');
  return {
    incidentType: '',
    category: 'fire',
    parIntervalMin: 15,
    unitTimerWarnMin: 10,
    unitTimerAlarmMin: 20,
    tasks: [],
    benchmarks: [],
    checklists: maydayChecklist ? [maydayChecklist] : [],
    isRetired: false,
  };
}
