import type { Change, Template } from '@/api/generated/types.gen';
import { createRecord } from '@/domain/log/changes';
import { RECORD_DEFAULTS } from '@/domain/log/defaults';
import { deriveId } from '@/domain/log/derive-id';
import { listRecords } from '@/domain/log/records';
import type { IncidentState, RecordFields } from '@/domain/log/types';
import { normalizeName } from '@/lib/normalize-name';

type CopiedRecordType = 'task' | 'benchmark' | 'checklist';

function getRecordName(fields: { name?: string; kind?: string }): string {
  return normalizeName(fields.name ?? fields.kind ?? '');
}

export function hasTaskNamed(state: IncidentState, name: string): boolean {
  return listRecords(state, 'task').some((task) => getRecordName(task) === normalizeName(name));
}

/**
 * Appends the `items` whose names the incident lacks. Each id derives from the name, so two
 * offline devices that add the same item create one record.
 */
export function buildMissingRecords<Type extends CopiedRecordType>(
  state: IncidentState,
  recordType: Type,
  items: readonly RecordFields<Type>[],
): Change[] {
  const records = listRecords<CopiedRecordType>(state, recordType);
  const existingNames = new Set(records.map(getRecordName));
  const firstPosition = Math.max(-1, ...records.map(({ position }) => position)) + 1;
  return items
    .filter((item) => !existingNames.has(getRecordName(item)))
    .map((item, index) =>
      createRecord(state, recordType, deriveId(state.incidentId, recordType, getRecordName(item)), {
        ...item,
        position: firstPosition + index,
      }),
    );
}

/** Copies the template's content, so that later edits in Settings never alter the incident. */
export function buildTemplateRecords(state: IncidentState, template: Template): Change[] {
  const tasks = template.tasks.map(({ name, riskLevel, isRit }) => ({ name, riskLevel, isRit }));
  const benchmarks = template.benchmarks.map(({ name, nerisCode }) => ({ kind: name, nerisCode }));
  const checklists = template.checklists.map(({ name, items, trigger }) => ({
    name,
    items,
    trigger,
  }));
  return [
    ...buildMissingRecords(state, 'task', tasks),
    ...buildMissingRecords(state, 'benchmark', benchmarks),
    ...buildMissingRecords(state, 'checklist', checklists),
  ];
}

/** A template from before `rehabMin` existed can still be in the cache or the queue. */
export function getRehabMin({ rehabMin }: Pick<Template, 'rehabMin'>): number {
  return rehabMin ?? RECORD_DEFAULTS.incident.rehabMin;
}

export function buildTemplateFields(template: Template): RecordFields<'incident'> {
  const { id, category, parIntervalMin, unitTimerWarnMin, unitTimerAlarmMin } = template;
  const rehabMin = getRehabMin(template);
  return {
    templateId: id,
    category,
    parIntervalMin,
    unitTimerWarnMin,
    unitTimerAlarmMin,
    rehabMin,
  };
}
