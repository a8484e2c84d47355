import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTime } from '@/components/common/elapsed-time';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IncidentState } from '@/domain/log/types';
import { hasOpenMayday } from '@/domain/safety/open-emergencies';
import { getSceneCounts } from '@/domain/units/scene-counts';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { MAX_FONT_SCALE } from '@/hooks/use-font-scale';

import { CATEGORY_ICONS } from './category-icons';
import { useStartTime } from './use-start-time';

interface ActiveIncidentCardProps {
  state: IncidentState;
  onPress: () => void;
}

export function ActiveIncidentCard({ state, onPress }: ActiveIncidentCardProps): ReactElement {
  const { t } = useTranslation();
  const { type, category, address, startedAt, source, icName } = state.incident;
  const { shortTime } = useStartTime(startedAt);
  const { onSceneCount, enrouteCount } = getSceneCounts(state);
  const isMayday = hasOpenMayday(state);
  const counts = [
    t('incidents.unitCount', { count: listActiveUnits(state).length }),
    t('incidents.peopleCount', { count: onSceneCount + enrouteCount }),
  ];

  return (
    <Card
      onPress={onPress}
      className={isMayday ? 'grow border-danger-solid pb-3.5' : 'grow pb-3.5'}
    >
      <View className="grow flex-row items-center gap-3">
        <IconTile icon={CATEGORY_ICONS[category]} tone="danger" />
        <View className="flex-1">
          <Text
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-[19px]"
          >
            {address || type}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text tone="muted" numberOfLines={2} className="shrink">
              {`${address ? type : t('incidents.noAddress')} · ${shortTime}`}
            </Text>
            {source === 'cad' && <Badge tone="accent" label={t('incidents.cad')} />}
            {isMayday && <Badge tone="danger" icon={Siren} label={t('incidents.mayday')} />}
          </View>
        </View>
      </View>
      <View className="mt-3.5 flex-row items-center gap-3 border-t border-outline pt-3">
        <View className="flex-1">
          <Text tone={icName ? 'default' : 'warning'} numberOfLines={1} className="font-bold">
            {icName ?? t('incidents.noCommander')}
          </Text>
          <Text variant="detail" tone="muted">
            {counts.join(' · ')}
          </Text>
        </View>
        <ElapsedTime variant="title" since={startedAt} />
      </View>
    </Card>
  );
}
