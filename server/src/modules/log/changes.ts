import { z } from 'zod';

import { checklistChanges } from './records/checklists.js';
import { dispatchChanges } from './records/dispatch.js';
import { incidentChanges } from './records/incident.js';
import { markerChanges } from './records/markers.js';
import { photoChanges } from './records/photos.js';
import { resourceRequestChanges } from './records/resource-requests.js';
import { safetyChanges } from './records/safety.js';
import { simulatorChanges } from './records/simulator.js';
import { transferChanges } from './records/transfers.js';
import { unitChanges } from './records/units.js';
import { victimChanges } from './records/victims.js';

export const changeSchema = z
  .discriminatedUnion('recordType', [
    ...incidentChanges,
    ...unitChanges,
    ...safetyChanges,
    ...checklistChanges,
    ...victimChanges,
    ...markerChanges,
    ...photoChanges,
    ...transferChanges,
    ...resourceRequestChanges,
    ...simulatorChanges,
    ...dispatchChanges,
  ])
  .meta({ id: 'Change' });

export type Change = z.infer<typeof changeSchema>;
export type RecordType = Change['recordType'];
export type RecordFields<Type extends RecordType> = Extract<Change, { recordType: Type }>['fields'];
export type RecordReference = Pick<Change, 'recordType' | 'recordId'>;

export function hasChangeTo(entry: { changes: Change[] }, record: RecordReference): boolean {
  return entry.changes.some(
    ({ recordType, recordId }) => recordType === record.recordType && recordId === record.recordId,
  );
}
