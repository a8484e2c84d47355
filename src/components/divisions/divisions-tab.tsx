import Network from 'lucide-react-native/icons/network';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { DropZoneProvider } from '@/components/drag/drag-provider';
import { Draggable } from '@/components/drag/draggable';
import { DropScrollView } from '@/components/drag/drop-scroll-view';
import { DropTarget } from '@/components/drag/drop-target';
import { Text } from '@/components/ui/text';
import { moveUnitToDivision } from '@/domain/divisions/division-commands';
import { listUnitGroups } from '@/domain/divisions/unit-groups';
import type { UnitGroup, UnitSummary } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';

import { DivisionPanel } from './division-panel';
import { DivisionSheet } from './division-sheet';
import { DivisionSuggestions } from './division-suggestions';
import { DivisionUnitChip } from './division-unit-chip';

const UNASSIGNED_TARGET_ID = 'unassigned';
const MIN_PANEL_WIDTH = 170;
const MAX_COLUMN_COUNT = 4;
const GAP = 10;
const PADDING = 16;

function getTargetId(group: UnitGroup): string {
  return group.division?.id ?? UNASSIGNED_TARGET_ID;
}

function getPanelWidth(paneWidth: number, fontScale: number): number {
  const width = paneWidth - 2 * PADDING + GAP;
  const fittingCount = Math.floor(width / (MIN_PANEL_WIDTH * Math.max(fontScale, 1) + GAP));
  return Math.floor(width / Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT)) - GAP;
}

interface DivisionGridProps {
  groups: readonly UnitGroup[];
}

function DivisionGrid({ groups }: DivisionGridProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const [paneWidth, setPaneWidth] = useState(window.width);
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const [editedDivisionId, setEditedDivisionId] = useState<string | null>(null);
  const selectedUnit = groups.flatMap(({ units }) => units).find(({ id }) => id === selectedUnitId);
  const editedDivision = groups.find(({ division }) => division?.id === editedDivisionId)?.division;

  function moveUnit(unit: UnitSummary, targetId: string): void {
    const divisionId = targetId === UNASSIGNED_TARGET_ID ? null : targetId;
    runCommand(moveUnitToDivision, { unitOnSceneId: unit.id, divisionId });
    setSelectedUnitId(null);
  }

  function renderPanel(group: UnitGroup, isHighlighted: boolean): ReactElement {
    const { division, units } = group;
    const canMoveHere = selectedUnit && !units.includes(selectedUnit);
    return (
      <DivisionPanel
        group={group}
        isHighlighted={isHighlighted}
        onMoveHere={canMoveHere ? () => moveUnit(selectedUnit, getTargetId(group)) : undefined}
        onEdit={division && !isReadOnly ? () => setEditedDivisionId(division.id) : undefined}
      >
        {units.map((unit) => (
          <Draggable
            key={unit.id}
            item={{ id: unit.id, label: unit.callSign }}
            axis="horizontal"
            isDisabled={isReadOnly}
            onDrop={(targetId) => moveUnit(unit, targetId)}
          >
            <DivisionUnitChip
              unit={unit}
              isSelected={unit === selectedUnit}
              isReadOnly={isReadOnly}
              onPress={() => setSelectedUnitId(unit === selectedUnit ? null : unit.id)}
            />
          </Draggable>
        ))}
      </DivisionPanel>
    );
  }

  return (
    <DropZoneProvider>
      <DropScrollView contentClassName="gap-2.5 px-4 pb-4 pt-2.5" onWidthChange={setPaneWidth}>
        {!isReadOnly && (
          <Text
            variant="detail"
            tone={selectedUnit ? 'accent' : 'muted'}
            numberOfLines={1}
            aria-live="polite"
          >
            {selectedUnit
              ? t('divisions.tapDivision', { callSign: selectedUnit.callSign })
              : t('divisions.hint')}
          </Text>
        )}
        <View className="flex-row flex-wrap" style={{ gap: GAP }}>
          {groups.map((group) => (
            <DropTarget
              key={getTargetId(group)}
              id={getTargetId(group)}
              width={getPanelWidth(paneWidth, window.fontScale)}
            >
              {(isOver) => renderPanel(group, isOver)}
            </DropTarget>
          ))}
        </View>
      </DropScrollView>
      {editedDivision && (
        <DivisionSheet division={editedDivision} onClose={() => setEditedDivisionId(null)} />
      )}
    </DropZoneProvider>
  );
}

export function DivisionsTab(): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const groups = useIncidentState(listUnitGroups);
  const hasDivisions = groups.some((group) => group.division);

  return (
    <View className="flex-1">
      {!isReadOnly && <DivisionSuggestions />}
      {hasDivisions ? (
        <DivisionGrid groups={groups} />
      ) : (
        <EmptyState
          icon={Network}
          title={t('divisions.empty.title')}
          description={isReadOnly ? undefined : t('divisions.empty.description')}
        />
      )}
    </View>
  );
}
