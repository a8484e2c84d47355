import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { PlannedAlert } from '@/domain/alerts/types';
import { deriveId } from '@/domain/log/derive-id';
import type { EntryDraft, IncidentState } from '@/domain/log/types';
import { listCrews } from '@/domain/safety/crews';
import { listOpenMissingAlerts } from '@/domain/safety/open-emergencies';

import { type CurrentPar, getCurrentPar } from './current-par';
import { buildParStart, describeCrewCount } from './start-par';

const ANSWER_TIMEOUT_MS = minutesToMilliseconds(3);

/** Returns when the pending crews of `par` become a prompt. They never become Missing. */
export function getAnswerDeadline(par: CurrentPar): number {
  return Date.parse(par.check.startedAt) + ANSWER_TIMEOUT_MS;
}

/**
 * Returns when the next automatic PAR is due, in epoch milliseconds. The interval runs from the
 * first answer of the latest PAR, so no crew goes longer than the interval without being called.
 * Null with nobody on scene, and while the open PAR has no answer: another would be the same PAR.
 */
export function getNextParTime(state: IncidentState): number | null {
  const crews = listCrews(state);
  const par = getCurrentPar(state);
  if (state.incident.status !== 'active' || crews.length === 0) return null;
  if (par?.isOpen && par.firstAnswerTime === null) return null;

  const intervalMs = minutesToMilliseconds(state.incident.parIntervalMin);
  const intervalStartTime =
    par?.firstAnswerTime ?? Date.parse(par?.check.startedAt ?? state.incident.startedAt);
  const dueTime = intervalStartTime + intervalMs;
  const firstArrivalTime = Math.min(
    ...crews.map(({ arrivedAt, presentSince }) =>
      arrivedAt ? Date.parse(arrivedAt) : presentSince,
    ),
  );
  return firstArrivalTime > dueTime ? firstArrivalTime + intervalMs : dueTime;
}

/** Every device derives the same id for the automatic PAR that follows the latest PAR. */
function getNextParId(state: IncidentState): string {
  return deriveId(state.incidentId, 'intervalPar', getCurrentPar(state)?.check.id ?? 'first');
}

/** Lists at most one entry, however many intervals have passed. */
export function listIntervalParEntries(state: IncidentState, now: number): EntryDraft[] {
  const dueTime = getNextParTime(state);
  if (dueTime === null || dueTime > now) return [];

  const id = getNextParId(state);
  const at = new Date(dueTime).toISOString();
  const interval = `${state.incident.parIntervalMin}-minute`;
  return [
    {
      id: deriveId(state.incidentId, 'parStarted', id),
      at,
      kind: 'parStarted',
      text: `${interval} PAR started for ${describeCrewCount(state)}`,
      changes: buildParStart(state, { id, reason: 'interval', startedAt: at }),
    },
  ];
}

function planOpenParAlerts(par: CurrentPar): PlannedAlert[] {
  const { id, reason, startedAt } = par.check;
  const subject = par.pendingRows.map(({ crew }) => crew.name).join(', ');
  const unanswered: PlannedAlert = {
    id: `${id}:unanswered`,
    kind: 'parUnanswered',
    at: getAnswerDeadline(par),
    subject,
  };
  if (reason !== 'interval' || par.firstAnswerTime !== null) return [unanswered];
  return [{ id, kind: 'parDue', at: Date.parse(startedAt), subject: '' }, unanswered];
}

/** A suspended app cannot start the PAR, so its reminder is planned along with it. */
function planNextParAlerts(state: IncidentState, dueTime: number): PlannedAlert[] {
  const id = getNextParId(state);
  const subject = listCrews(state)
    .map(({ name }) => name)
    .join(', ');
  return [
    { id, kind: 'parDue', at: dueTime, subject: '' },
    { id: `${id}:unanswered`, kind: 'parUnanswered', at: dueTime + ANSWER_TIMEOUT_MS, subject },
  ];
}

export function planParAlerts(state: IncidentState): PlannedAlert[] {
  const par = getCurrentPar(state);
  const dueTime = getNextParTime(state);
  return [
    ...(par?.isOpen ? planOpenParAlerts(par) : []),
    ...(dueTime === null ? [] : planNextParAlerts(state, dueTime)),
    ...listOpenMissingAlerts(state).map(({ id, openedAt, crewName }): PlannedAlert => ({
      id,
      kind: 'missing',
      at: Date.parse(openedAt),
      subject: crewName,
    })),
  ];
}
