import type { LogEntry } from '@/api/generated/types.gen';
import {
  orderEvacuation,
  setStrategy,
  type Strategy,
} from '@/domain/evacuation/evacuation-commands';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { markMissing } from '@/domain/par/missing-commands';

import { useEmergencyPanel } from './use-emergency-panel';
import { useRunCommand } from './use-run-command';

interface EmergencyCommands {
  declareMayday(input: Parameters<typeof declareMayday>[1]): void;
  markMissing(crewId: string): void;
  orderEvacuation(): void;
  setStrategy(strategy: Strategy): void;
}

/** Each command writes its entry first, then opens the panel or sheet that takes the details. */
export function useEmergencyCommands(): EmergencyCommands {
  const runCommand = useRunCommand();
  const showPanel = useEmergencyPanel((state) => state.showPanel);
  const setMissingCrewId = useEmergencyPanel((state) => state.setMissingCrewId);

  function showCreatedEmergency(entry: LogEntry | null): void {
    const change = entry?.changes.find(
      ({ recordType }) => recordType === 'mayday' || recordType === 'evacuation',
    );
    if (change) showPanel(change.recordId);
  }

  return {
    declareMayday: (input) =>
      showCreatedEmergency(runCommand(declareMayday, input, { hasToast: false })),
    markMissing(crewId) {
      if (runCommand(markMissing, { crewId }, { hasToast: false })) setMissingCrewId(crewId);
    },
    orderEvacuation: () => showCreatedEmergency(runCommand(orderEvacuation, undefined)),
    setStrategy: (strategy) => showCreatedEmergency(runCommand(setStrategy, { strategy })),
  };
}
