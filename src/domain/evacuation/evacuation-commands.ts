import type { Change } from '@/api/generated/types.gen';
import { createRecord, updateRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import { listRecords } from '@/domain/log/records';
import { isRepeatedTap } from '@/domain/log/repeated-tap';
import type {
  Command,
  CommandContext,
  EntryDraft,
  IncidentRecord,
  IncidentState,
} from '@/domain/log/types';
import { buildParStart } from '@/domain/par/start-par';
import { type Crew, listCrews } from '@/domain/safety/crews';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import { buildStatusChanges } from '@/domain/units/set-unit-status';
import { getUnitSummary } from '@/domain/units/unit-summary';

import { getOpenEvacuation, listOpenEvacuations } from './open-evacuation';

export type Strategy = NonNullable<IncidentRecord<'incident'>['strategy']>;

export const listHazardZoneCrews = memoizeByState((state): readonly Crew[] =>
  listCrews(state).filter(({ group }) => group === 'hazardZone'),
);

function getCrewRecordId(state: IncidentState, evacuationId: string, unitId: string): string {
  return deriveId(state.incidentId, 'evacuationCrew', evacuationId, unitId);
}

function buildEvacuationOrder(state: IncidentState, { at, createId }: CommandContext): EntryDraft {
  const evacuationId = createId();
  const crews = listHazardZoneCrews(state);
  const parChanges = buildParStart(state, { id: createId(), reason: 'evacuation', startedAt: at });
  const crewNames = crews.map(({ name }) => name).join(', ') || 'no crew in the hazard zone';
  return {
    kind: 'evacuationOrdered',
    text: `Evacuation ordered: ${crewNames}${parChanges.length > 0 ? '. PAR started' : ''}`,
    changes: [
      createRecord(state, 'evacuation', evacuationId, { orderedAt: at }),
      ...crews.map((crew) =>
        createRecord(state, 'evacuationCrew', getCrewRecordId(state, evacuationId, crew.id), {
          evacuationId,
          unitOnSceneId: crew.id,
          crewName: crew.name,
          lastLocation: crew.division?.name ?? '',
        }),
      ),
      ...parChanges,
    ],
  };
}

/** Lists every crew in the hazard zone to be tracked out, and supersedes the open PAR. */
export const orderEvacuation: Command<void> = (state, _input, context) => {
  const latestOrder = listRecords(state, 'evacuation').at(-1);
  if (isRepeatedTap(state, latestOrder?.createdByEntryId, context.deviceTime)) return null;
  return getOpenEvacuation(state) ? null : buildEvacuationOrder(state, context);
};

/** False for a fire that is defensive from the start, and during an evacuation. */
export function isEvacuationImpliedByDefensive(state: IncidentState): boolean {
  if (getOpenEvacuation(state)) return false;
  return state.incident.strategy === 'offensive' || listHazardZoneCrews(state).length > 0;
}

export const setStrategy: Command<{ strategy: Strategy }> = (state, { strategy }, context) => {
  if (state.incident.strategy === strategy) return null;
  const change = updateRecord('incident', state.incidentId, { strategy });
  const text = `Strategy is ${strategy}`;
  if (strategy === 'offensive' || !isEvacuationImpliedByDefensive(state)) {
    return { kind: 'strategyChanged', text, changes: [change] };
  }
  const order = buildEvacuationOrder(state, context);
  return { ...order, text: `${text}. ${order.text}`, changes: [change, ...order.changes] };
};

/** A crew that is out no longer holds its high-risk task, and is no longer in its division. */
function buildExitChanges(state: IncidentState, unitOnSceneId: string, at: string): Change[] {
  const unit = getUnitSummary(state, unitOnSceneId);
  if (!unit?.isInHazardZone) return [];
  return [
    ...buildStatusChanges(state, unit, 'available', at),
    updateRecord('unitOnScene', unit.id, { divisionId: null }),
  ];
}

/** Records that a crew has left the hazard zone. Its head count is still asked in the PAR. */
export const markCrewOut: Command<{ unitOnSceneId: string }> = (state, input, { at }) => {
  const evacuation = getOpenEvacuation(state);
  const row = evacuation?.rows.find(({ unitOnSceneId }) => unitOnSceneId === input.unitOnSceneId);
  if (!evacuation || !row || row.outAt !== null) return null;

  const { unitOnSceneId, name, lastLocation } = row;
  const isLast = evacuation.outCount + 1 === evacuation.rows.length;
  return {
    kind: 'evacuationUpdated',
    text: `${name} is out${isLast ? '. All crews are out' : ''}`,
    changes: [
      updateRecord('evacuationCrew', getCrewRecordId(state, evacuation.id, unitOnSceneId), {
        evacuationId: evacuation.id,
        unitOnSceneId,
        crewName: name,
        lastLocation,
        outAt: at,
        deletedAt: null,
      }),
      ...buildExitChanges(state, unitOnSceneId, at),
    ],
  };
};

/** Withdraws the order. Crews that are still inside keep their tasks. */
export const cancelEvacuation: Command<void> = (state, _input, { at }) => {
  const evacuation = getOpenEvacuation(state);
  if (!evacuation) return null;
  const insideNames = evacuation.rows.filter(({ outAt }) => outAt === null).map(({ name }) => name);
  return {
    kind: 'evacuationUpdated',
    text: `Evacuation canceled. Still inside: ${insideNames.join(', ')}`,
    changes: listOpenEvacuations(state).map(({ id }) =>
      updateRecord('evacuation', id, { cancelledAt: at }),
    ),
  };
};
