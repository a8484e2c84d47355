import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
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
  const { isTablet } = useLayout();
  const groups = [
    {
      title: t('map.layers.scene'),
      layers: ITEM_LAYERS.map((id) => ({ id, name: t(`map.layers.${id}`) })),
    },
    { title: t('preplans.groups.overlay'), layers: useOverlays() },
  ].filter(({ layers }) => layers.length > 0);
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
    <Sheet title={t('map.layers.title')} onClose={onClose}>
      <View className={isTablet ? 'flex-row items-start gap-4' : 'gap-4'}>
        {groups.map(({ title, layers }) => (
          <View key={title} className={isTablet ? 'flex-1 gap-2' : 'gap-2'}>
            <SectionLabel>{title}</SectionLabel>
            <Card className="p-0">
              {layers.map(({ id, name }, index) => (
                <Switch
                  key={id}
                  label={name}
                  value={!hiddenLayerIds.includes(id)}
                  className={index > 0 ? 'border-t border-outline px-4' : 'px-4'}
                  onChange={(isVisible) => setLayerVisible(id, isVisible)}
                />
              ))}
            </Card>
          </View>
        ))}
      </View>
      <View className="gap-2">
        <SectionLabel>{t('map.layers.legend')}</SectionLabel>
        <View className="flex-row flex-wrap gap-y-2.5">
          {legend.map((entry) => (
            <View
              key={entry.label}
              className={`flex-row items-center gap-2 ${isTablet ? 'w-1/3' : 'w-1/2'}`}
            >
              <HydrantSymbol hydrant={entry} />
              <Text variant="detail" className="flex-1">
                {entry.label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}
