import type { Command, EntryDraft, IncidentState } from '@/domain/log/types';
import type { Division } from '@/domain/units/types';

import { type CurrentPar, getCurrentPar, type ParRow } from './current-par';
import { buildResultChange } from './par-results';

export interface DivisionAnswer {
  division: Division;
  /** The pending crews that the supervisor's answer covers. */
  rows: ParRow[];
}

function describeRow({ crew }: ParRow): string {
  const hasCount = crew.headCount > 0 && crew.group !== 'noUnit';
  return hasCount
    ? `${crew.name} accounted, ${crew.headCount} of ${crew.headCount}`
    : `${crew.name} accounted`;
}

function buildAccountedEntry(
  state: IncidentState,
  par: CurrentPar,
  { rows, text, at }: { rows: readonly ParRow[]; text: string; at: string },
): EntryDraft {
  const isComplete =
    rows.length === par.pendingRows.length && par.rows.every((row) => row.state !== 'missing');
  return {
    kind: 'parAccounted',
    text: isComplete ? `${text}. PAR complete` : text,
    changes: rows.map(({ crew }) =>
      buildResultChange(state, par.check.id, crew, {
        state: 'accounted',
        at,
        presentCount: crew.headCount,
        deletedAt: null,
      }),
    ),
  };
}

/** Applies only to a pending crew, so it never closes a Missing alert. */
export const markAccounted: Command<{ crewId: string }> = (state, { crewId }, { at }) => {
  const par = getCurrentPar(state);
  const row = par?.pendingRows.find(({ crew }) => crew.id === crewId);
  if (!par || !row) return null;
  return buildAccountedEntry(state, par, { rows: [row], text: describeRow(row), at });
};

/** Lists the divisions with a pending crew. A crew with an open Mayday must answer for itself. */
export function listDivisionAnswers(par: CurrentPar): DivisionAnswer[] {
  const answersById = new Map<string, DivisionAnswer>();
  for (const row of par.pendingRows) {
    const { division } = row.crew;
    if (!division || row.hasMayday) continue;
    const rows = [...(answersById.get(division.id)?.rows ?? []), row];
    answersById.set(division.id, { division, rows });
  }
  return [...answersById.values()];
}

export const markDivisionAccounted: Command<{ divisionId: string }> = (state, input, { at }) => {
  const par = getCurrentPar(state);
  const answer =
    par && listDivisionAnswers(par).find(({ division }) => division.id === input.divisionId);
  if (!par || !answer) return null;

  const { division, rows } = answer;
  const supervisor = division.supervisorName ? ` by ${division.supervisorName}` : '';
  const crewNames = rows.map(({ crew }) => crew.name).join(', ');
  const text = `${division.name} accounted${supervisor}: ${crewNames}`;
  return buildAccountedEntry(state, par, { rows, text, at });
};

/** Withdraws an Accounted that was given to the wrong crew, after its Undo has expired. */
export const markPending: Command<{ crewId: string }> = (state, { crewId }) => {
  const par = getCurrentPar(state);
  const row = par?.rows.find(({ crew }) => crew.id === crewId);
  if (!par || row?.state !== 'accounted') return null;
  return {
    kind: 'parUpdated',
    text: `${row.crew.name} PAR answer withdrawn`,
    changes: [
      buildResultChange(state, par.check.id, row.crew, {
        state: 'pending',
        at: null,
        presentCount: null,
      }),
    ],
  };
};
