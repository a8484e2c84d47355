import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useOverlays } from '@/hooks/use-map-data';

import { HydrantSymbol } from '../pins/hydrant-symbol';

const ITEM_LAYERS = ['hydrant', 'unit', 'marker', 'plan'] as const;
const FLOW_COLORS = ['blue', 'green', 'orange', 'red', 'gray'] as const;

interface LayersSheetProps {
  /** Scene item types and overlay ids. */
  hiddenLayerIds: readonly string[];
  onChange: (hiddenLayerIds: readonly string[]) => void;
  onClose: () => void;
}

export function LayersSheet({ hiddenLayerIds, onChange, onClose }: LayersSheetProps): ReactElement {
  const { t } = useTranslation();
  const layers = [
    ...ITEM_LAYERS.map((id) => ({ id, name: t(`map.layers.${id}`) })),
    ...useOverlays(),
  ];
  const legend = [
    ...FLOW_COLORS.map((flowColor) => ({
      flowColor,
      isInService: true,
      label: t(`map.flowClasses.${flowColor}`),
    })),
    { flowColor: 'gray' as const, isInService: false, label: t('map.hydrant.outOfService') },
  ];

  function setLayerVisible(layerId: string, isVisible: boolean): void {
    onChange(
      isVisible ? hiddenLayerIds.filter((id) => id !== layerId) : [...hiddenLayerIds, layerId],
    );
  }

  return (
    <Sheet size="sm" title={t('map.layers.title')} onClose={onClose}>
      <View>
        {layers.map(({ id, name }) => (
          <Switch
            key={id}
            label={name}
            value={!hiddenLayerIds.includes(id)}
            onChange={(isVisible) => setLayerVisible(id, isVisible)}
          />
        ))}
      </View>
      <SectionLabel>{t('map.layers.legend')}</SectionLabel>
      <View className="flex-row flex-wrap gap-y-2.5">
        {legend.map((entry) => (
          <View key={entry.label} className="w-1/2 flex-row items-center gap-2">
            <HydrantSymbol hydrant={entry} />
            <Text variant="detail" className="flex-1">
              {entry.label}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
