import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTime } from '@/components/common/elapsed-time';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { getLatestBenchmark } from '@/domain/benchmarks/benchmarks';
import type { IncidentState } from '@/domain/log/types';
import { listOpenMaydays, listOpenMissingAlerts } from '@/domain/safety/open-emergencies';
import { isRitMissing, listRitUnits } from '@/domain/tasks/rit';
import { getSceneCounts } from '@/domain/units/scene-counts';
import type { UnitSummary } from '@/domain/units/types';
import { listUnitsOnScene } from '@/domain/units/unit-summary';
import { listVictims } from '@/domain/victims/victims';
import { useFontScale } from '@/hooks/use-font-scale';
import { groupBy } from '@/lib/group-by';

/** At the default text size. A value moves under its label when two columns do not fit. */
const COLUMN_WIDTH = 128;

/** No-break spaces keep each call sign on one line. */
function formatCallSigns(units: readonly UnitSummary[]): string {
  return units.map((unit) => unit.callSign.replaceAll(' ', '\u00a0')).join(', ');
}

interface FigureProps {
  label: string;
  children: ReactNode;
}

function Figure({ label, children }: FigureProps): ReactElement {
  return (
    <View className="min-w-[30%] grow gap-0.5 rounded-control bg-surface-raised p-3">
      <Text variant="heading" isTabular>
        {children}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

interface BriefingProps {
  state: IncidentState;
}

/** What an incoming IC needs before accepting. It stays live while the offer is open. */
export function Briefing({ state }: BriefingProps): ReactElement {
  const { t } = useTranslation();
  const columnWidth = COLUMN_WIDTH * useFontScale();
  const { startedAt, strategy } = state.incident;
  const { onSceneCount, hazardZoneCount } = getSceneCounts(state);
  const maydayCount = listOpenMaydays(state).length;
  const missingCount = listOpenMissingAlerts(state).length;
  const emergencies = [
    maydayCount > 0 && t('transfer.briefing.maydays', { count: maydayCount }),
    missingCount > 0 && t('transfer.briefing.missing', { count: missingCount }),
  ].filter(Boolean);
  const hazardZoneUnits = listUnitsOnScene(state).filter((unit) => unit.isInHazardZone);
  const hazardZoneLines = [...groupBy(hazardZoneUnits, ({ division }) => division?.name)].map(
    ([name, units]) => [name, formatCallSigns(units)].filter(Boolean).join(': '),
  );

  const rows = [
    { key: 'strategy', value: strategy && t(`transfer.briefing.${strategy}`) },
    { key: 'hazardZone', value: hazardZoneLines.join('\n') },
    {
      key: 'rit',
      value: formatCallSigns(listRitUnits(state)),
      isWarning: isRitMissing(state),
    },
    { key: 'benchmark', value: getLatestBenchmark(state)?.kind },
    { key: 'victims', value: listVictims(state).length },
  ] as const;

  return (
    <View className="gap-3">
      {emergencies.length > 0 && (
        <Banner tone="danger" icon={Siren} title={emergencies.join(' · ')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Figure label={t('transfer.briefing.elapsed')}>
          <ElapsedTime since={startedAt} variant="heading" />
        </Figure>
        <Figure label={t('transfer.briefing.onScene')}>{onSceneCount}</Figure>
        <Figure label={t('transfer.briefing.inHazardZone')}>{hazardZoneCount}</Figure>
      </View>
      <View className="gap-2">
        {rows.map((row) => (
          <View key={row.key} className="flex-row flex-wrap gap-x-3">
            <Text tone="muted" style={{ width: columnWidth }}>
              {t(`transfer.briefing.${row.key}`)}
            </Text>
            <Text
              tone={'isWarning' in row && row.isWarning ? 'warning' : 'default'}
              className="grow font-semibold"
              style={{ flexBasis: columnWidth }}
            >
              {row.value || t('transfer.briefing.none')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
