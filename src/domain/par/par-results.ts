import type { Change } from '@/api/generated/types.gen';
import { updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { listRecords } from '@/domain/log/records';
import type { IncidentRecord, IncidentState, RecordFields } from '@/domain/log/types';
import { buildCrewFields, type Crew } from '@/domain/safety/crews';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import { groupBy } from '@/lib/group-by';

export type ParCheck = IncidentRecord<'parCheck'>;
export type ParResult = IncidentRecord<'parResult'>;

/** Only the latest PAR takes answers. It supersedes every earlier one. */
export function getLatestParCheck(state: IncidentState): ParCheck | undefined {
  return listRecords(state, 'parCheck').at(-1);
}

const groupResultsByPar = memoizeByState((state) =>
  groupBy(listRecords(state, 'parResult'), ({ parCheckId }) => parCheckId),
);

export function listParResults(state: IncidentState, parCheckId: string): readonly ParResult[] {
  return groupResultsByPar(state).get(parCheckId) ?? [];
}

export function getParResultId(state: IncidentState, parCheckId: string, crewId: string): string {
  return deriveId(state.incidentId, 'parResult', parCheckId, crewId);
}

/** Names the crew as well, because one that arrived after the PAR started has no record yet. */
export function buildResultChange(
  state: IncidentState,
  parCheckId: string,
  crew: Crew,
  fields: RecordFields<'parResult'>,
): Change {
  return updateRecord('parResult', getParResultId(state, parCheckId, crew.id), {
    ...buildCrewFields(crew),
    parCheckId,
    expectedCount: crew.headCount,
    ...fields,
  });
}
