import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { DragTray } from '@/components/drag/drag-tray';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { DivisionUnitChip } from './division-unit-chip';
import type { UnitMove } from './use-unit-move';

interface UnassignedTrayProps {
  move: UnitMove;
}

/** The units that are in no division. */
export function UnassignedTray({ move }: UnassignedTrayProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { activeTabId } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const units = useIncidentState((state) =>
    listActiveUnits(state).filter((unit) => !unit.division),
  );
  const { selectedUnit } = move;
  // On a tablet it stays, because removing it would reflow the panels beside it.
  if (units.length === 0 && (isReadOnly || (!isTablet && !selectedUnit))) return null;

  return (
    <DragTray
      title={t('board.group.unassigned')}
      hint={isReadOnly || units.length === 0 ? undefined : t('board.palette.hint')}
      instruction={selectedUnit && t('divisions.tapDivision', { callSign: selectedUnit.callSign })}
      isActive={activeTabId === 'divisions'}
    >
      {units.map((unit) => (
        <DivisionUnitChip
          key={unit.id}
          unit={unit}
          axis={isTablet ? 'horizontal' : 'vertical'}
          move={move}
        />
      ))}
      {selectedUnit?.division && (
        <Button
          label={t('divisions.unassign', { callSign: selectedUnit.callSign })}
          variant="link"
          className="border-2 border-dashed border-accent"
          onPress={() => move.moveUnit(selectedUnit.id, null)}
        />
      )}
      {units.length === 0 && !selectedUnit && (
        <Text variant="detail" tone="muted">
          {t('divisions.noneUnassigned')}
        </Text>
      )}
    </DragTray>
  );
}
