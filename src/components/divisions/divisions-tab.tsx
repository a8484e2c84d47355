import Network from 'lucide-react-native/icons/network';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { DropZoneProvider } from '@/components/drag/drag-provider';
import { DropScrollView } from '@/components/drag/drop-scroll-view';
import { DropTarget } from '@/components/drag/drop-target';
import { listUnitGroups } from '@/domain/divisions/unit-groups';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { DivisionPanel } from './division-panel';
import { DivisionSuggestions } from './division-suggestions';
import { UnassignedTray } from './unassigned-tray';
import { useUnitMove } from './use-unit-move';

const MIN_PANEL_WIDTHS = { tablet: 180, phone: 160 };
const GAP = 10;
const PADDING = 12;

function getPanelWidth(paneWidth: number, minWidth: number): number {
  const width = paneWidth - 2 * PADDING + GAP;
  const columnCount = Math.max(Math.floor(width / (minWidth + GAP)), 1);
  return Math.floor(width / columnCount) - GAP;
}

export function DivisionsTab(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const dimensions = useWindowDimensions();
  const isReadOnly = useIsReadOnly();
  const groups = useIncidentState(listUnitGroups);
  const move = useUnitMove();
  const [paneWidth, setPaneWidth] = useState(dimensions.width);
  const minWidth = MIN_PANEL_WIDTHS[isTablet ? 'tablet' : 'phone'] * useFontScale();
  const hasDivisions = groups.some((group) => group.division);

  return (
    <DropZoneProvider>
      <View className={isTablet ? 'flex-1 flex-row' : 'flex-1'}>
        <DropScrollView contentClassName="grow gap-3 py-3" onWidthChange={setPaneWidth}>
          {!isReadOnly && <DivisionSuggestions />}
          {hasDivisions ? (
            <View className="flex-row flex-wrap" style={{ gap: GAP, paddingHorizontal: PADDING }}>
              {groups.map((group) => {
                const { division } = group;
                if (!division) return null;
                return (
                  <DropTarget
                    key={division.id}
                    id={division.id}
                    width={getPanelWidth(paneWidth, minWidth)}
                  >
                    {(isOver) => (
                      <DivisionPanel
                        division={division}
                        group={group}
                        move={move}
                        isHighlighted={isOver}
                      />
                    )}
                  </DropTarget>
                );
              })}
            </View>
          ) : (
            <EmptyState
              icon={Network}
              title={t('divisions.empty.title')}
              description={isReadOnly ? undefined : t('divisions.empty.description')}
            />
          )}
        </DropScrollView>
        <UnassignedTray move={move} />
      </View>
    </DropZoneProvider>
  );
}
