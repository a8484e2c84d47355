import type { EntryDraft } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { listAssignmentRepairs } from './assignment-conflicts';
import { listCrewRepairs } from './crew-conflicts';
import { listHeadCountRepairs } from './head-count-conflicts';
import { listMaydayRepairs } from './mayday-conflicts';
import { listNameRepairs } from './name-conflicts';
import { listPlacementRepairs } from './placement-conflicts';

/**
 * Where a merge has dropped a Mayday, a crew in the hazard zone or a person, or counted one twice,
 * lists the entry that corrects it. Being entries, repairs reach the server, viewers and exports.
 */
export const listRepairEntries = memoizeByState((state): EntryDraft[] => [
  ...listMaydayRepairs(state),
  ...listNameRepairs(state),
  ...listAssignmentRepairs(state),
  ...listCrewRepairs(state),
  ...listPlacementRepairs(state),
  ...listHeadCountRepairs(state),
]);
