import { useState } from 'react';

import { moveUnitToDivision } from '@/domain/divisions/division-commands';
import type { UnitSummary } from '@/domain/units/types';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

export interface UnitMove {
  /** The unit that the next tap on a division moves. */
  selectedUnit: UnitSummary | undefined;
  toggleUnit: (unitOnSceneId: string) => void;
  moveUnit: (unitOnSceneId: string, divisionId: string | null) => void;
}

export function useUnitMove(): UnitMove {
  const runCommand = useRunCommand();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedUnit = useIncidentState((state) =>
    listActiveUnits(state).find(({ id }) => id === selectedId),
  );

  return {
    selectedUnit,
    toggleUnit: (unitOnSceneId) =>
      setSelectedId(unitOnSceneId === selectedId ? null : unitOnSceneId),
    moveUnit(unitOnSceneId, divisionId) {
      runCommand(moveUnitToDivision, { unitOnSceneId, divisionId });
      setSelectedId(null);
    },
  };
}
