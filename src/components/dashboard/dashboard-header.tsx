import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuideHighlight } from '@/components/simulator/guide-highlight';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/join-details';
import { formatElapsed, formatTime } from '@/lib/time';

import { useDashboard } from './dashboard-context';
import { DashboardMenu } from './dashboard-menu';
import { HeaderReadout } from './header-readout';
import { SlotList } from './slot-list';

function IncidentClock(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { startedAt, closedAt } = useIncidentState((state) => state.incident);
  const elapsedMs = useNow(
    (now) => (closedAt ? Date.parse(closedAt) : now) - Date.parse(startedAt),
  );
  const time = formatElapsed(elapsedMs);
  // With hours, the clock would push the Mayday button off a phone.
  const isNarrow = !isTablet && elapsedMs >= hoursToMilliseconds(1);

  return (
    <View className="px-1">
      <Text
        role="timer"
        aria-label={t('dashboard.clockLabel', { time })}
        variant={isNarrow ? 'title' : 'clock'}
        isTabular
        maxFontSizeMultiplier={1.1}
      >
        {time}
      </Text>
      <GuideHighlight controls={['clock']} />
    </View>
  );
}

interface IncidentTitleProps {
  onBack: () => void;
}

function IncidentTitle({ onBack }: IncidentTitleProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { timezone } = useDashboard();
  const { address, type, startedAt, icName } = useIncidentState((state) => state.incident);
  // Without an address, the title already shows the type.
  const subtitle = address ? type : t('dashboard.noAddress');
  const details = isTablet
    ? [subtitle, t('dashboard.startedAt', { time: formatTime(startedAt, timezone) })]
    : [icName ?? t('dashboard.noCommander'), subtitle];

  return (
    <View className="flex-1 flex-row items-center">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          className={isTablet ? '' : 'text-lg'}
        >
          {address || type}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {joinDetails(...details)}
        </Text>
      </View>
    </View>
  );
}

function CommandReadout(): ReactElement {
  const { t } = useTranslation();
  const icName = useIncidentState((state) => state.incident.icName);
  return (
    <HeaderReadout label={t('dashboard.command')}>
      <Text variant="heading" tone={icName ? 'default' : 'warning'} numberOfLines={1}>
        {icName ?? t('dashboard.noCommander')}
      </Text>
    </HeaderReadout>
  );
}

/** Takes the place of the PAR countdown on a phone, whose title has no room for the start time. */
function StartReadout(): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const { status, startedAt } = useIncidentState((state) => state.incident);
  if (status === 'active') return null;
  return (
    <HeaderReadout label={t('dashboard.started')}>
      <Text variant="subheading" isTabular className="font-bold">
        {formatTime(startedAt, timezone)}
      </Text>
    </HeaderReadout>
  );
}

function HeaderActions(): ReactElement {
  const { registry } = useDashboard();
  return (
    <View className="flex-row gap-2">
      <SlotList slots={registry.headerActions} />
      <GuideHighlight controls={['mayday']} />
    </View>
  );
}

interface DashboardHeaderProps {
  onBack: () => void;
}

export function DashboardHeader({ onBack }: DashboardHeaderProps): ReactElement {
  const { isTablet } = useLayout();
  const { registry } = useDashboard();

  if (isTablet) {
    return (
      <View className="min-h-[76px] flex-row items-center gap-3.5 border-b border-outline py-2 pl-1.5 pr-3">
        <IncidentTitle onBack={onBack} />
        <IncidentClock />
        <SlotList slots={registry.headerReadouts} />
        <CommandReadout />
        <View className="h-10 border-l border-outline" />
        <SlotList slots={registry.headerToggles} />
        <DashboardMenu />
        <HeaderActions />
      </View>
    );
  }

  return (
    <View className="border-b border-outline pb-2">
      <View className="flex-row items-center pr-1">
        <IncidentTitle onBack={onBack} />
        <DashboardMenu />
      </View>
      <View className="flex-row items-center gap-2 px-3">
        <View className="flex-1 flex-row items-center gap-2">
          <IncidentClock />
          <SlotList slots={registry.headerReadouts} />
          <StartReadout />
        </View>
        <HeaderActions />
      </View>
    </View>
  );
}
