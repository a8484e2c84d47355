import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import type { GuidedControl, Scenario } from '@/api/generated/types.gen';
import { listRecords } from '@/domain/log/records';
import type { IncidentRecord, IncidentState } from '@/domain/log/types';

export type DeliveredEvent = IncidentRecord<'scenarioEvent'>;

/** Lets the trainee see the result of a guided step before the next one replaces it. */
const GUIDE_ADVANCE_DELAY_MS = 2000;

/** In the order of delivery, which is the order of the script. */
export function listDeliveredEvents(state: IncidentState): readonly DeliveredEvent[] {
  return listRecords(state, 'scenarioEvent');
}

export function getScenarioDurationSec(scenario: Scenario): number {
  return scenario.script.at(-1)?.atSec ?? 0;
}

/** The control that the current guided step points at. */
export function getGuidedControl(state: IncidentState): GuidedControl | null {
  if (state.incident.status !== 'active') return null;
  return listDeliveredEvents(state).at(-1)?.guidedControl ?? null;
}

/**
 * Returns when the next event is due, in epoch milliseconds, or null when none remains. Each gap
 * runs from the previous delivery, so the script keeps its pace after a skip or an absence.
 */
export function getNextEventDueAt(state: IncidentState, scenario: Scenario): number | null {
  const deliveredEvents = listDeliveredEvents(state);
  const nextStep = scenario.script[deliveredEvents.length];
  if (!nextStep || state.incident.status !== 'active') return null;

  const previousStep = scenario.script[deliveredEvents.length - 1];
  const previousAt = Date.parse(deliveredEvents.at(-1)?.deliveredAt ?? state.incident.startedAt);
  const scheduledAt =
    previousAt + secondsToMilliseconds(nextStep.atSec - (previousStep?.atSec ?? 0));
  if (previousStep?.event.type !== 'guide') return scheduledAt;

  const { completedByKind } = previousStep.event;
  const completingEntry = state.entries.find(
    (entry) => entry.kind === completedByKind && Date.parse(entry.at) > previousAt,
  );
  return completingEntry
    ? Math.min(scheduledAt, Date.parse(completingEntry.at) + GUIDE_ADVANCE_DELAY_MS)
    : scheduledAt;
}
