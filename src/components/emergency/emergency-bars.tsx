import Megaphone from 'lucide-react-native/icons/megaphone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
import type { IncidentState } from '@/domain/log/types';
import { listMissingCrews, type MissingCrew } from '@/domain/par/missing-crews';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { getUnitSummary } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';

import { EmergencySegment } from './emergency-segment';

/** A crew with a Mayday appears once, as the Mayday. */
function listMissingWithoutMayday(state: IncidentState): MissingCrew[] {
  return listMissingCrews(state).filter(
    ({ crewId }) => getUnitEmergency(state, crewId) !== 'mayday',
  );
}

interface MissingSegmentProps {
  crew: MissingCrew;
  isCompact: boolean;
  onPress?: () => void;
}

function MissingSegment({ crew, ...props }: MissingSegmentProps): ReactElement {
  const { t } = useTranslation();
  const { crewId, name, openedAt, presentCount: present, expectedCount: expected } = crew;
  const location = useIncidentState((state) => getUnitSummary(state, crewId)?.division?.name);
  const count = present !== null && t('par.count', { present, expected });
  return (
    <EmergencySegment
      label={t('mayday.missingLabel')}
      since={openedAt}
      description={joinDetails(name, location, count, crew.missingNames.join(', '))}
      tone="on-danger"
      {...props}
    />
  );
}

interface BarProps {
  /** The Mayday or evacuation whose panel is showing. */
  shownId?: string;
  onShowPanel?: (id: string) => void;
  /** The bar's buttons. */
  children?: ReactNode;
}

interface MaydayBarProps extends BarProps {
  onOpenMissing?: (crewId: string) => void;
}

/** The solid red bar of every open Mayday and Missing alert. */
export function MaydayBar({
  shownId,
  onShowPanel,
  onOpenMissing,
  children,
}: MaydayBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isActive = useIncidentState((state) => state.incident.status === 'active');
  const maydays = useIncidentState(listOpenMaydays);
  const missingCrews = useIncidentState(listMissingWithoutMayday);
  const segmentCount = maydays.length + missingCrews.length;
  if (!isActive || segmentCount === 0) return null;

  const isCompact = !isTablet || segmentCount > 1;
  return (
    <View
      role="alert"
      aria-live="assertive"
      className="flex-row items-center gap-2 bg-danger-solid px-2 py-1"
    >
      {isTablet && (
        <View className="pl-2.5">
          <Icon as={Siren} size={26} tone="on-danger" />
        </View>
      )}
      {/* Many Missing alerts would otherwise push the board and the tabs off the screen. */}
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        className="max-h-[136px] flex-1"
        contentContainerClassName="flex-row flex-wrap gap-x-2"
      >
        {maydays.map(({ id, declaredAt, crewName, where, lastLocation, taskName }) => (
          <EmergencySegment
            key={id}
            label={t('mayday.label')}
            since={declaredAt}
            description={joinDetails(
              crewName || t('mayday.unknownCrew'),
              where || lastLocation,
              taskName,
            )}
            tone="on-danger"
            isCompact={isCompact}
            isShown={id === shownId}
            isSelected={segmentCount > 1 && id === shownId}
            onPress={onShowPanel && (() => onShowPanel(id))}
          />
        ))}
        {missingCrews.map((crew) => (
          <MissingSegment
            key={crew.crewId}
            crew={crew}
            isCompact={isCompact}
            onPress={onOpenMissing && (() => onOpenMissing(crew.crewId))}
          />
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

/** The amber bar of an evacuation, which names the crews that are still inside. */
export function EvacuationBar({ shownId, onShowPanel, children }: BarProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const evacuation = useIncidentState(getOpenEvacuation);
  if (!evacuation) return null;

  const { id, orderedAt, rows, outCount } = evacuation;
  const names = rows
    .filter(({ outAt }) => outAt === null)
    .map(({ name }) => name)
    .join(', ');
  return (
    <View
      role="alert"
      aria-live="assertive"
      className="flex-row items-center gap-2 bg-warning-solid px-2 py-1"
    >
      {isTablet && (
        <View className="pl-2.5">
          <Icon as={Megaphone} size={26} tone="on-warning" />
        </View>
      )}
      <View className="flex-1 flex-row">
        <EmergencySegment
          label={t('mayday.evacuation.label')}
          since={orderedAt}
          description={joinDetails(
            isTablet && t('mayday.evacuation.progress', { out: outCount, count: rows.length }),
            t('mayday.evacuation.inside', { names }),
          )}
          tone="on-warning"
          isCompact={!isTablet}
          isShown={id === shownId}
          onPress={onShowPanel && (() => onShowPanel(id))}
        />
      </View>
      {children}
    </View>
  );
}
