import type { EntryDraft } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { listAssignmentRepairs } from './assignment-conflicts';
import { listCrewRepairs } from './crew-conflicts';
import { listMaydayRepairs } from './mayday-conflicts';

/**
 * Where last-write-wins has dropped a Mayday, a crew in the hazard zone or a person, lists the
 * entry that puts it back. Being entries, repairs also reach the server, viewers and exports.
 */
export const listRepairEntries = memoizeByState((state): EntryDraft[] => [
  ...listMaydayRepairs(state),
  ...listAssignmentRepairs(state),
  ...listCrewRepairs(state),
]);
