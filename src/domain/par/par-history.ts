import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getCrewId } from '@/domain/safety/open-emergencies';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { getCurrentPar } from './current-par';
import { listParResults, type ParCheck, type ParResult } from './par-results';

export interface PastParResult {
  result: ParResult;
  /** The crew was reported missing in this PAR, and not in error. */
  wasMissing: boolean;
}

export interface PastPar {
  check: ParCheck;
  results: PastParResult[];
  answeredCount: number;
  missingCount: number;
}

function buildPastPar(state: IncidentState, check: ParCheck): PastPar {
  const missingCrewIds = [...state.records.missingAlert.values()]
    .filter((alert) => alert.parCheckId === check.id && alert.resolution !== 'markedInError')
    .map(getCrewId);
  const results = listParResults(state, check.id).map((result) => ({
    result,
    wasMissing: missingCrewIds.includes(getCrewId(result)),
  }));
  return {
    check,
    results,
    answeredCount: results.filter(({ result }) => result.state !== 'pending').length,
    missingCount: results.filter(({ wasMissing }) => wasMissing).length,
  };
}

/** Lists every PAR but the current one, newest first. */
export const listPastPars = memoizeByState((state): readonly PastPar[] =>
  listRecords(state, 'parCheck')
    .filter((check) => check !== getCurrentPar(state)?.check)
    .map((check) => buildPastPar(state, check))
    .reverse(),
);
