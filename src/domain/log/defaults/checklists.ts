import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const CHECKLIST_DEFAULTS: RecordDefaults<
  'benchmark' | 'checklist' | 'checklistState' | 'checklistItem'
> = {
  benchmark: { kind: '', nerisCode: null, position: 0, reachedAt: null },
  checklist: { name: '', items: [], trigger: { kind: 'elapsed', value: '0' }, position: 0 },
  checklistState: { checklistId: '', triggeredAt: EPOCH, dismissedAt: null },
  checklistItem: { checklistId: null, maydayId: null, itemIndex: 0, checkedAt: null },
};
