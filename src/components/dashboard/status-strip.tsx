import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { getRitTask, isRitMissing, listRitUnits } from '@/domain/tasks/rit';
import { getSceneCounts } from '@/domain/units/scene-counts';
import { getShortCallSign } from '@/domain/units/short-call-signs';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { useDashboard } from './dashboard-context';
import { SlotList } from './slot-list';

const MAX_FONT_SCALE = 1.2;

interface StatProps {
  value: string;
  label: string;
  /** A name follows its label, and is truncated before any count is. */
  isName?: boolean;
}

/** One line on a tablet. On a phone the value sits above its label, to leave room for three. */
function Stat({ value, label, isName = false }: StatProps): ReactElement {
  const { isTablet } = useLayout();
  const hasLargeText = useFontScale() > 1;
  const rowClassName = isName ? 'flex-row-reverse gap-1' : 'flex-row gap-1';
  return (
    <View
      accessible
      aria-label={isName ? `${label} ${value}` : `${value} ${label}`}
      className={`${isTablet ? rowClassName : ''} ${isName || (hasLargeText && !isTablet) ? 'shrink' : ''}`}
    >
      <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} className="max-w-40 font-bold">
        {value}
      </Text>
      <Text
        variant={isTablet ? 'body' : 'caption'}
        tone="muted"
        numberOfLines={isTablet ? 1 : 2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

function RitStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { selectTask } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const ritTask = useIncidentState(getRitTask);
  const isMissing = useIncidentState(isRitMissing);
  const names = useIncidentState((state) =>
    listRitUnits(state).map(({ callSign }, _index, units) =>
      isTablet && units.length === 1 ? callSign : getShortCallSign(state, callSign),
    ),
  );
  if (!ritTask) return null;

  if (isMissing) {
    return (
      <Pressable
        aria-label={t('board.rit.missing')}
        accessibilityHint={t('board.rit.assignHint')}
        disabled={isReadOnly}
        className="min-h-13 justify-center"
        onPress={() => selectTask(ritTask.id)}
      >
        <View className="flex-row items-center gap-1.5 rounded-lg bg-warning-soft px-2.5 py-1.5">
          {isTablet && <Icon as={TriangleAlert} size={16} tone="warning" />}
          <Text
            variant="detail"
            tone="warning"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="font-bold"
          >
            {t('board.rit.missingShort')}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Stat isName label={t('board.rit.label')} value={names.join(', ') || t('board.rit.none')} />
  );
}

export function StatusStrip(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { registry } = useDashboard();
  const { hazardZoneCount, onSceneCount } = useIncidentState(getSceneCounts);

  return (
    <View
      className={`min-h-13 flex-row items-center border-b border-outline ${isTablet ? 'gap-5 px-4' : 'justify-between gap-2.5 px-3'}`}
    >
      <SlotList slots={registry.statusLeading} />
      <Stat value={String(hazardZoneCount)} label={t('dashboard.inHazardZone')} />
      <Stat value={String(onSceneCount)} label={t('dashboard.onScene')} />
      <RitStatus />
      {isTablet && (
        <View className="flex-1 flex-row items-center justify-end gap-4">
          <SlotList slots={registry.statusTrailing} />
        </View>
      )}
    </View>
  );
}
