import { ApiError } from '../../http/errors.js';
import { isUnique } from '../settings/field-schemas.js';
import { MAX_ELEMENT_COUNTS, type Template, type TemplateChecklist } from './schemas.js';

const MAX_TRIGGER_VALUE = 999;

function createTemplateError(message: string): ApiError {
  return new ApiError(422, 'invalidTemplate', message);
}

function isIntegerText(text: string, min: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= MAX_TRIGGER_VALUE;
}

/** Returns what `trigger.value` must be, or null when it is valid. */
function findTriggerRequirement(
  { kind, value }: TemplateChecklist['trigger'],
  benchmarkNames: string[],
): string | null {
  switch (kind) {
    case 'elapsed':
      return isIntegerText(value, 0) ? null : `an integer from 0 to ${MAX_TRIGGER_VALUE}`;
    case 'unitCount':
      return isIntegerText(value, 1) ? null : `an integer from 1 to ${MAX_TRIGGER_VALUE}`;
    case 'benchmark':
      return benchmarkNames.includes(value) ? null : 'the name of a benchmark in this template';
    case 'mayday':
      return value === '' ? null : 'empty';
  }
}

/** Checks the rules that span fields, which a patch's schema cannot see. */
export function assertValidTemplate(template: Template): void {
  const { unitTimerWarnMin, unitTimerAlarmMin } = template;
  if (unitTimerWarnMin >= unitTimerAlarmMin) {
    throw createTemplateError(
      `unitTimerWarnMin must be below unitTimerAlarmMin (${unitTimerAlarmMin}), received ${unitTimerWarnMin}`,
    );
  }

  for (const listName of ['tasks', 'benchmarks', 'checklists'] as const) {
    const elementCount = template[listName].length;
    if (elementCount <= MAX_ELEMENT_COUNTS[listName]) continue;
    throw createTemplateError(
      `${listName} must hold at most ${MAX_ELEMENT_COUNTS[listName]} elements, received ${elementCount}`,
    );
  }

  const benchmarkNames = template.benchmarks.map(({ name }) => name);
  if (!isUnique(benchmarkNames)) throw createTemplateError('benchmarks must not repeat a name');

  template.checklists.forEach(({ trigger }, index) => {
    const requirement = findTriggerRequirement(trigger, benchmarkNames);
    if (requirement === null) return;
    throw createTemplateError(
      `checklists.${index}.trigger.value must be ${requirement}, received "${trigger.value}"`,
    );
  });
}
