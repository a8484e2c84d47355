import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Measurement } from '@/domain/map/measurement';
import { toRoundedFeet } from '@/lib/geo/distance';
import { HYDRANT_COLORS } from '@/lib/map-colors';

import { formatHydrant } from '../hydrant-text';

/** `stacked` is three short lines without labels; the others are three labeled columns. */
export type ReadoutLayout = 'stacked' | 'narrow' | 'wide';

interface ColumnProps {
  label: string;
  hasDivider?: boolean;
  children: ReactNode;
}

function Column({ label, hasDivider, children }: ColumnProps): ReactElement {
  return (
    <View accessible className={hasDivider ? 'shrink gap-0.5 border-l border-outline pl-4' : ''}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface MeasureReadoutsProps {
  measurement: Measurement;
  layout: ReadoutLayout;
}

export function MeasureReadouts({ measurement, layout }: MeasureReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { feet, meters, hoseLengthCount, nearest } = measurement;
  const nearestFeet = nearest ? toRoundedFeet(nearest.meters) : 0;
  const valueVariant = layout === 'wide' ? 'heading' : 'subheading';
  const hoseText = t('map.measure.hoseLengths', { count: hoseLengthCount });

  const distance = (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant={layout === 'wide' ? 'title' : 'heading'} isTabular>
        {t('map.feet', { feet })}
      </Text>
      <Text tone="muted" isTabular>
        {t('map.meters', { meters })}
      </Text>
    </View>
  );
  const hydrant = (
    <>
      <View className="flex-row items-center gap-1.5">
        {nearest && (
          <View
            className="h-3 w-3 rounded-full"
            style={{ backgroundColor: HYDRANT_COLORS[nearest.hydrant.flowColor] }}
          />
        )}
        <Text variant={valueVariant} numberOfLines={2} className="shrink font-bold">
          {nearest ? formatHydrant(t, nearest.hydrant) : t('map.measure.noHydrant')}
        </Text>
      </View>
      {nearestFeet > 0 && (
        <Text variant="detail" tone="muted" isTabular>
          {t('map.measure.hydrantAway', { feet: nearestFeet })}
        </Text>
      )}
    </>
  );

  if (layout === 'stacked') {
    return (
      <View accessible className="gap-0.5">
        {distance}
        <Text variant="detail" tone="muted">
          {hoseText}
        </Text>
        {hydrant}
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-4">
      <Column label={t('map.measure.distance')}>{distance}</Column>
      <Column hasDivider label={t('map.nearestHydrant')}>
        {hydrant}
      </Column>
      <Column hasDivider label={t('map.measure.hose')}>
        <Text variant={valueVariant} className="font-bold">
          {hoseText}
        </Text>
      </Column>
    </View>
  );
}
