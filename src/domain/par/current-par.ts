import type { IncidentState } from '@/domain/log/types';
import { compareCrewGroups, type Crew, type CrewGroup, listCrews } from '@/domain/safety/crews';
import { getCrewId } from '@/domain/safety/open-emergencies';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { findMissingCrew, type MissingCrew } from './missing-crews';
import { getLatestParCheck, listParResults, type ParCheck, type ParResult } from './par-results';

export interface ParRow {
  crew: Crew;
  group: CrewGroup;
  /** `missing` for as long as the crew has an open alert, whatever was answered since. */
  state: ParResult['state'];
  answeredAt: string | null;
  /** The head count at the time of the answer. */
  accountedCount: number;
  missing: MissingCrew | undefined;
  hasMayday: boolean;
}

export interface CurrentPar {
  check: ParCheck;
  /** Hazard zone first. */
  rows: ParRow[];
  pendingRows: ParRow[];
  isOpen: boolean;
  /** Epoch milliseconds, or null before the first answer. */
  firstAnswerTime: number | null;
}

function buildRow(state: IncidentState, crew: Crew, result: ParResult | undefined): ParRow {
  const missing = findMissingCrew(state, crew.id);
  const isAccounted = result?.state === 'accounted';
  return {
    crew,
    // A crew that leaves the hazard zone keeps its row, so the list does not move during a PAR.
    group: result?.wasInHazardZone ? 'hazardZone' : crew.group,
    state: missing ? 'missing' : isAccounted ? 'accounted' : 'pending',
    answeredAt: result?.at ?? null,
    accountedCount: result?.presentCount ?? crew.headCount,
    missing,
    hasMayday: getUnitEmergency(state, crew.id) === 'mayday',
  };
}

function hasUncountedMember({ state, crew, accountedCount }: ParRow): boolean {
  return state === 'accounted' && crew.headCount > accountedCount;
}

function buildCurrentPar(state: IncidentState, check: ParCheck): CurrentPar {
  const results = listParResults(state, check.id);
  const resultCrewIds = results.map(getCrewId);
  const getCallIndex = ({ id }: Crew): number =>
    resultCrewIds.includes(id) ? resultCrewIds.indexOf(id) : results.length;

  const recordedRows = [...listCrews(state)]
    .sort((first, second) => getCallIndex(first) - getCallIndex(second))
    .map((crew) => buildRow(state, crew, results[getCallIndex(crew)]))
    .sort(compareCrewGroups);

  // Completion is derived, so it holds after any merge or undo. Whoever arrives or joins a crew
  // during a PAR is called in it; after its last answer they do not reopen it.
  const answerTimes = results.flatMap(({ at }) => (at === null ? [] : [Date.parse(at)]));
  const lastActivityTime = Math.max(Date.parse(check.startedAt), ...answerTimes);
  const isOpen = recordedRows.some((row) =>
    row.state === 'pending'
      ? resultCrewIds.includes(row.crew.id) || row.crew.presentSince <= lastActivityTime
      : hasUncountedMember(row) && row.crew.lastJoinTime <= lastActivityTime,
  );
  const rows = isOpen
    ? recordedRows.map((row): ParRow =>
        hasUncountedMember(row) ? { ...row, state: 'pending' } : row,
      )
    : recordedRows.filter((row) => row.state !== 'pending');

  return {
    check,
    rows,
    pendingRows: rows.filter((row) => row.state === 'pending'),
    isOpen,
    firstAnswerTime: answerTimes.length > 0 ? Math.min(...answerTimes) : null,
  };
}

const getCachedPar = memoizeByState((state) => {
  const check = state.incident.status === 'active' ? getLatestParCheck(state) : undefined;
  return { par: check && buildCurrentPar(state, check) };
});

/** Returns the latest PAR, open or complete. Undefined before the first and after closing. */
export function getCurrentPar(state: IncidentState): CurrentPar | undefined {
  return getCachedPar(state).par;
}
