import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SharedDashboard, VictimCounts } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { formatElapsed, formatTime } from '@/lib/time';

const STALE_AFTER_MS = 15_000;
const VICTIM_COUNT_KEYS = ['immediate', 'delayed', 'minor', 'deceased', 'transported'] as const;

interface VictimSummaryProps {
  counts: VictimCounts;
}

function VictimSummary({ counts }: VictimSummaryProps): ReactElement {
  const { t } = useTranslation();
  const details = VICTIM_COUNT_KEYS.filter((key) => counts[key] > 0).map((key) =>
    t(`sharing.viewer.victimCounts.${key}`, { count: counts[key] }),
  );
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon as={HeartPulse} size={18} />
      <Text variant="detail" className="shrink font-semibold">
        {[t('sharing.viewer.victims', { count: counts.total }), ...details].join(' · ')}
      </Text>
    </View>
  );
}

interface ViewerBannerProps {
  dashboard: SharedDashboard;
  closedAt: string | null;
}

/** Says whose dashboard this is, how old its data is and how many victims there are. */
export function ViewerBanner({ dashboard, closedAt }: ViewerBannerProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { departmentName, timezone, generatedAt, changedAt, victimCounts } = dashboard;
  const ageMs = useNow((now) => Math.max(0, now - Date.parse(generatedAt)));
  const isStale = ageMs >= STALE_AFTER_MS;
  const tone = isStale ? 'warning' : 'accent';
  const updateStatusTexts = [
    isStale
      ? t('sharing.viewer.stale', { age: formatElapsed(ageMs) })
      : t('sharing.viewer.current', { count: Math.floor(ageMs / 1000) }),
    closedAt
      ? t('sharing.viewer.closed', { time: formatTime(closedAt, timezone) })
      : t('sharing.viewer.lastChange', { time: formatTime(changedAt, timezone) }),
  ];

  const updateStatusLine = (
    <View className={`shrink flex-row flex-wrap gap-x-3 ${isTablet ? 'grow' : 'w-full'}`}>
      {updateStatusTexts.map((text, index) => (
        <Text key={index} variant="detail" tone={tone} isTabular>
          {text}
        </Text>
      ))}
    </View>
  );

  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-b border-outline px-4 py-2.5 ${isStale ? 'bg-warning-soft' : 'bg-accent-soft'}`}
      >
        <View className="shrink flex-row items-center gap-2">
          <Icon as={isStale ? CloudOff : Eye} size={18} tone={tone} />
          <Text variant="detail" tone={tone} className="shrink font-semibold">
            {t('sharing.viewer.readOnly', { department: departmentName })}
          </Text>
        </View>
        {isTablet && updateStatusLine}
        <VictimSummary counts={victimCounts} />
        {!isTablet && updateStatusLine}
      </View>
    </MaxFontScaleContext>
  );
}
