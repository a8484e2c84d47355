import { updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { getRecord, listRecords } from '@/domain/log/records';
import type { Command, IncidentState } from '@/domain/log/types';

export interface ChecklistItem {
  index: number;
  text: string;
  checkedAt: string | null;
}

/** `ownerId` is the id of a checklist or of a Mayday, which holds its own copy of the items. */
function findOwner(
  state: IncidentState,
  ownerId: string,
): { name: string; items: readonly string[]; isMayday: boolean } | undefined {
  const mayday = state.records.mayday.get(ownerId);
  if (mayday) {
    const name = `Mayday ${mayday.crewName}`.trim();
    return { name, items: mayday.checklistItems, isMayday: true };
  }
  const checklist = getRecord(state, 'checklist', ownerId);
  return checklist && { name: checklist.name, items: checklist.items, isMayday: false };
}

/** Lists the items of the checklist or Mayday `ownerId`. */
export function listChecklistItems(state: IncidentState, ownerId: string): ChecklistItem[] {
  const itemRecords = listRecords(state, 'checklistItem').filter(
    ({ checklistId, maydayId }) => (maydayId ?? checklistId) === ownerId,
  );
  return (findOwner(state, ownerId)?.items ?? []).map((text, index) => ({
    index,
    text,
    checkedAt: itemRecords.find(({ itemIndex }) => itemIndex === index)?.checkedAt ?? null,
  }));
}

export const setChecklistItemChecked: Command<{
  ownerId: string;
  itemIndex: number;
  isChecked: boolean;
}> = (state, { ownerId, itemIndex, isChecked }, { at }) => {
  const owner = findOwner(state, ownerId);
  const item = listChecklistItems(state, ownerId)[itemIndex];
  if (!owner || !item || (item.checkedAt !== null) === isChecked) return null;

  const recordId = deriveId(state.incidentId, 'checklistItem', ownerId, itemIndex);
  return {
    kind: owner.isMayday ? 'maydayUpdated' : 'checklistUpdated',
    text: `${owner.name}: ${isChecked ? 'checked' : 'unchecked'} “${item.text}”`,
    changes: [
      updateRecord('checklistItem', recordId, {
        ...(owner.isMayday ? { maydayId: ownerId } : { checklistId: ownerId }),
        itemIndex,
        checkedAt: isChecked ? at : null,
        deletedAt: null,
      }),
    ],
  };
};
