import { updateRecord } from '@/domain/log/changes';
import type { EntryDraft, IncidentEntry, IncidentState } from '@/domain/log/types';
import {
  listOpenMaydays,
  listOpenMissingAlerts,
  type Mayday,
  type MissingAlert,
} from '@/domain/safety/open-emergencies';

import { listRecordWrites } from './record-writes';
import { getRepairIdentity } from './repair-entry';

const REASON = 'another device changed the names without seeing them';

interface NameWrite {
  entry: IncidentEntry;
  fields: { who?: string[]; missingNames?: string[]; removedNames?: string[] };
}

/** Lists the names that one of `writes` added, none removed, and `currentNames` lacks. */
function listLostNames(writes: readonly NameWrite[], currentNames: readonly string[]): string[] {
  const reportedNames = new Set<string>();
  for (const { entry, fields } of writes) {
    const { removedNames } = fields;
    const names = fields.who ?? fields.missingNames;
    if (!names) continue;
    // An undo, and a write with no removedNames, replace the whole list.
    if (removedNames && !entry.undoesEntryId)
      removedNames.forEach((name) => reportedNames.delete(name));
    else reportedNames.clear();
    names.forEach((name) => reportedNames.add(name));
  }
  return [...reportedNames].filter((name) => !currentNames.includes(name));
}

function listWhoRepairs(state: IncidentState, mayday: Mayday): EntryDraft[] {
  const writes = listRecordWrites(state, 'mayday', mayday.id);
  // Another crew that was named on this Mayday has one of its own, which holds its members.
  const otherCrewNames = writes
    .flatMap(({ fields }) => fields.crewMemberNames ?? [])
    .filter((name) => !mayday.crewMemberNames.includes(name));
  const lostNames = listLostNames(writes, mayday.who).filter(
    (name) => !otherCrewNames.includes(name),
  );
  const overwrite = mayday.fieldWrites.who;
  if (lostNames.length === 0 || !overwrite) return [];

  const who = [...lostNames, ...mayday.who];
  return [
    {
      ...getRepairIdentity(state, mayday.id, overwrite),
      kind: 'maydayUpdated',
      text: `${lostNames.join(', ')} kept on the Mayday: ${REASON}`,
      changes: [updateRecord('mayday', mayday.id, { who, removedNames: [] })],
    },
  ];
}

function listMissingNameRepairs(state: IncidentState, alert: MissingAlert): EntryDraft[] {
  const writes = listRecordWrites(state, 'missingAlert', alert.id);
  const lostNames = listLostNames(writes, alert.missingNames);
  const overwrite = alert.fieldWrites.missingNames;
  if (lostNames.length === 0 || !overwrite) return [];

  const missingNames = [...lostNames, ...alert.missingNames];
  const maxPresentCount = Math.max(0, (alert.expectedCount ?? 0) - missingNames.length);
  const presentCount = Math.min(alert.presentCount ?? Infinity, maxPresentCount);
  return [
    {
      ...getRepairIdentity(state, alert.id, overwrite),
      kind: 'missingUpdated',
      text: `${lostNames.join(', ')} (${alert.crewName}) still missing: ${REASON}`,
      changes: [
        updateRecord('missingAlert', alert.id, { missingNames, presentCount, removedNames: [] }),
      ],
    },
  ];
}

/** A name stays on an open Mayday or Missing until a device that shows it takes it off. */
export function listNameRepairs(state: IncidentState): EntryDraft[] {
  return [
    ...listOpenMaydays(state).flatMap((mayday) => listWhoRepairs(state, mayday)),
    ...listOpenMissingAlerts(state).flatMap((alert) => listMissingNameRepairs(state, alert)),
  ];
}
