import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';

import type { Scenario } from '@/api/generated/types.gen';
import { deliverEvent } from '@/domain/simulator/deliver-event';
import { getNextEventDueAt, listDeliveredEvents } from '@/domain/simulator/script';

import { useIncidentState } from './use-incident-state';
import { useIsReadOnly } from './use-is-read-only';
import { useNow } from './use-now';
import { useRunCommand } from './use-run-command';

interface ScriptPlayer {
  /** Epoch milliseconds, or null when no event remains. */
  nextEventDueAt: number | null;
  deliverNextEvent: () => void;
}

/** Plays the script while its dashboard is in front, so leaving the dashboard pauses it. */
export function useScriptPlayer(scenario: Scenario): ScriptPlayer {
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const isFocused = useIsFocused();
  const { eventIndex, nextEventDueAt } = useIncidentState((state) => ({
    eventIndex: listDeliveredEvents(state).length,
    nextEventDueAt: getNextEventDueAt(state, scenario),
  }));
  // The ticker lags the clock by up to a second, and the dispatch must not wait for it.
  const isDue = useNow(
    (now) => nextEventDueAt !== null && (eventIndex === 0 || now >= nextEventDueAt),
  );

  const deliverNextEvent = useCallback(() => {
    runCommand(deliverEvent, { scenario, eventIndex }, { hasToast: false });
  }, [eventIndex, runCommand, scenario]);

  useEffect(() => {
    if (isDue && isFocused && !isReadOnly) deliverNextEvent();
  }, [deliverNextEvent, isDue, isFocused, isReadOnly]);

  return { nextEventDueAt, deliverNextEvent };
}
