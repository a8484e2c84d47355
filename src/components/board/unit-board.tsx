import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DropScrollView } from '@/components/drag/drop-scroll-view';
import { DropTarget } from '@/components/drag/drop-target';
import { NoUnitCard } from '@/components/staffing/no-unit-card';
import { exceedsSpanOfControl, listUnitGroups } from '@/domain/divisions/unit-groups';
import { listPeopleWithoutUnit } from '@/domain/staffing/people';
import type { UnitGroup } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';

import { type ArrivalActions, ArrivalTiles } from './arrival-tiles';
import { computeBoardLayout, getSpanWidth } from './board-layout';
import { GroupHeading } from './group-heading';
import { UnitCard } from './unit-card';
import { describeGroupCounts } from './unit-text';

interface UnitBoardProps {
  onUnitPress: (unitOnSceneId: string) => void;
  /** Adds their tiles after the last unit. */
  arrivalActions?: ArrivalActions;
  /** Rests at the bottom of the pane, and scrolls away when the units need the room. */
  footer?: ReactNode;
}

/** Every unit's card, grouped by division. */
export function UnitBoard({ onUnitPress, arrivalActions, footer }: UnitBoardProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const dimensions = useWindowDimensions();
  const [paneWidth, setPaneWidth] = useState<number | null>(null);
  const allGroups = useIncidentState(listUnitGroups);
  const hasPeopleWithoutUnit = useIncidentState((state) => listPeopleWithoutUnit(state).length > 0);

  const extraCellCount = Number(hasPeopleWithoutUnit) + Number(arrivalActions !== undefined);
  const countCells = (group: UnitGroup): number =>
    group.units.length + (group.division ? 0 : extraCellCount);
  const groups = allGroups.filter((group) => countCells(group) > 0);
  const layout = computeBoardLayout({
    width: (paneWidth ?? dimensions.width) - (isTablet ? 32 : 24),
    groupSizes: groups.map(countCells),
    unitCount: groups.reduce((total, group) => total + group.units.length, 0),
    isTablet,
    fontScale: dimensions.fontScale,
  });
  const { cardSize, cardWidth, gap } = layout;

  return (
    <DropScrollView
      contentClassName={`grow justify-between gap-4 ${isTablet ? 'px-4' : 'px-3'} ${cardSize === 'regular' ? 'py-3' : 'py-2'}`}
      onWidthChange={setPaneWidth}
    >
      <View className="flex-row flex-wrap" style={{ columnGap: gap, rowGap: gap * 1.5 }}>
        {groups.map((group, index) => (
          <View
            key={group.division?.id ?? ''}
            className="gap-1.5"
            style={{ width: getSpanWidth(layout, layout.columnSpans[index] ?? 1) }}
          >
            <GroupHeading
              name={
                group.division?.name ??
                t(groups.length > 1 ? 'board.group.unassigned' : 'board.group.units')
              }
              details={joinDetails(group.division?.supervisorName, describeGroupCounts(group, t))}
              isColumn={isTablet && cardSize !== 'regular'}
              excessiveUnitCount={exceedsSpanOfControl(group) ? group.units.length : undefined}
            />
            <View className="flex-row flex-wrap" style={{ gap }}>
              {group.units.map((unit) => (
                <DropTarget key={unit.id} id={unit.id} width={cardWidth}>
                  {(isOver) => (
                    <UnitCard
                      unit={unit}
                      size={cardSize}
                      width={cardWidth}
                      isHighlighted={isOver}
                      onPress={onUnitPress}
                    />
                  )}
                </DropTarget>
              ))}
              {!group.division && hasPeopleWithoutUnit && (
                <View style={{ width: cardWidth }}>
                  <NoUnitCard size={cardSize} />
                </View>
              )}
              {!group.division && arrivalActions && (
                <View style={{ width: cardWidth }}>
                  <ArrivalTiles
                    {...arrivalActions}
                    className={cardSize === 'regular' ? 'min-h-24 grow' : 'min-h-14 grow'}
                  />
                </View>
              )}
            </View>
          </View>
        ))}
      </View>
      {footer}
    </DropScrollView>
  );
}
