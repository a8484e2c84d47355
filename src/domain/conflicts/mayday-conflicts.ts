import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { EntryDraft, IncidentEntry, IncidentState, RecordFields } from '@/domain/log/types';
import { getCrewId, type Mayday } from '@/domain/safety/open-emergencies';

import { listRecordWrites, type RecordWrite } from './record-writes';
import { getRepairIdentity } from './repair-entry';

type MaydayWrite = RecordWrite<'mayday'>;

function listMaydayWrites(state: IncidentState, maydayId: string): MaydayWrite[] {
  const undoneIds = new Set(state.entries.map(({ undoesEntryId }) => undoesEntryId));
  return listRecordWrites(state, 'mayday', maydayId).filter(
    ({ entry }) => !entry.undoesEntryId && !undoneIds.has(entry.id),
  );
}

/** Maps each named crew to the write that named it, unless it was since replaced or resolved. */
function mapUnresolvedCrews(writes: readonly MaydayWrite[]): Map<string, MaydayWrite> {
  const writesByCrewId = new Map<string, MaydayWrite>();
  for (const write of writes) {
    const { unitOnSceneId, crewMembershipId, replacedCrewId, resolvedAt } = write.fields;
    const crewId = unitOnSceneId ?? crewMembershipId;
    if (replacedCrewId) writesByCrewId.delete(replacedCrewId);
    if (!crewId) continue;
    if (resolvedAt) writesByCrewId.delete(crewId);
    else writesByCrewId.set(crewId, write);
  }
  return writesByCrewId;
}

/** Returns the what, where and air that `memberId` last reported. */
function getReportedDetails(
  writes: readonly MaydayWrite[],
  memberId: IncidentEntry['memberId'],
): RecordFields<'mayday'> {
  const reports = writes
    .filter(({ entry }) => entry.memberId === memberId)
    .map(({ fields }) => fields);
  return {
    what: reports.findLast(({ what }) => what !== undefined)?.what ?? '',
    where: reports.findLast(({ where }) => where !== undefined)?.where ?? '',
    air: reports.findLast(({ air }) => air !== undefined)?.air ?? null,
  };
}

function listSplitEntries(state: IncidentState, mayday: Mayday): EntryDraft[] {
  const writes = listMaydayWrites(state, mayday.id);
  return [...mapUnresolvedCrews(writes)].flatMap(([crewId, { entry, fields }]) => {
    const maydayId = deriveId(state.incidentId, 'mayday', mayday.id, crewId);
    if (crewId === getCrewId(mayday) || state.records.mayday.has(maydayId)) return [];

    const reportedNames = writes.flatMap((write) => write.fields.who ?? []);
    return {
      ...getRepairIdentity(state, maydayId, { entryId: entry.id, at: entry.at }),
      kind: 'maydayDeclared',
      text: `MAYDAY kept open for ${fields.crewName}: two devices recorded different crews for one Mayday`,
      changes: [
        createRecord(state, 'mayday', maydayId, {
          ...fields,
          ...getReportedDetails(writes, entry.memberId),
          replacedCrewId: null,
          declaredAt: mayday.declaredAt,
          checklistItems: mayday.checklistItems,
          who: (fields.crewMemberNames ?? []).filter((name) => reportedNames.includes(name)),
        }),
      ],
    };
  });
}

/** A Mayday holds one crew. Each other crew that a device named on it gets a Mayday of its own. */
export function listMaydayRepairs(state: IncidentState): EntryDraft[] {
  return [...state.records.mayday.values()].flatMap((mayday) => listSplitEntries(state, mayday));
}
