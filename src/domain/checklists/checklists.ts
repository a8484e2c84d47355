import { updateRecord } from '@/domain/log/changes';
import { listRecords } from '@/domain/log/records';
import type { Command, IncidentRecord, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { type ChecklistItem, listChecklistItems } from './checklist-items';

export interface ChecklistSummary {
  id: string;
  name: string;
  trigger: IncidentRecord<'checklist'>['trigger'];
  items: ChecklistItem[];
  checkedCount: number;
  triggeredAt: string | null;
  /** Triggered, with an item still unchecked. */
  isDue: boolean;
  isDismissed: boolean;
}

function findChecklistState(
  state: IncidentState,
  checklistId: string,
): IncidentRecord<'checklistState'> | undefined {
  return listRecords(state, 'checklistState').find((record) => record.checklistId === checklistId);
}

/** Lists checklists in template order, without the Mayday checklist, which each Mayday copies. */
export const listChecklists = memoizeByState((state): readonly ChecklistSummary[] =>
  listRecords(state, 'checklist')
    .filter(({ trigger }) => trigger.kind !== 'mayday')
    .sort((first, second) => first.position - second.position)
    .map(({ id, name, trigger }) => {
      const items = listChecklistItems(state, id);
      const checkedCount = items.filter(({ checkedAt }) => checkedAt !== null).length;
      const checklistState = findChecklistState(state, id);
      return {
        id,
        name,
        trigger,
        items,
        checkedCount,
        triggeredAt: checklistState?.triggeredAt ?? null,
        isDue: checklistState !== undefined && checkedCount < items.length,
        isDismissed: Boolean(checklistState?.dismissedAt),
      };
    }),
);

/** Lists the due checklists that nobody has started or postponed, newest first. */
export const listPromptedChecklists = memoizeByState((state): readonly ChecklistSummary[] =>
  listChecklists(state)
    .filter(({ isDue, isDismissed, checkedCount }) => isDue && !isDismissed && checkedCount === 0)
    .sort((first, second) => (second.triggeredAt ?? '').localeCompare(first.triggeredAt ?? '')),
);

/** Hides the prompts of `checklistIds` on every device. The checklists stay due. */
export const postponeChecklists: Command<{ checklistIds: readonly string[] }> = (
  state,
  { checklistIds },
  { at },
) => {
  const checklists = listPromptedChecklists(state).filter(({ id }) => checklistIds.includes(id));
  if (checklists.length === 0) return null;
  return {
    kind: 'checklistUpdated',
    text: `Checklist postponed: ${checklists.map(({ name }) => name).join(', ')}`,
    changes: checklists.flatMap(({ id }) => {
      const checklistState = findChecklistState(state, id);
      return checklistState
        ? [updateRecord('checklistState', checklistState.id, { dismissedAt: at })]
        : [];
    }),
  };
};
