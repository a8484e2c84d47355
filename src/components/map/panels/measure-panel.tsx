import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { logMeasurement, type Measurement } from '@/domain/map/measurement';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { toRoundedFeet } from '@/lib/geo/distance';
import { HYDRANT_COLORS } from '@/lib/map-colors';

import { formatHydrant } from '../hydrant-text';
import { MapPanel } from './map-panel';
import { Readout } from './readout';
import { WaterSupplyNotes } from './water-supply-notes';

interface MeasurePanelProps {
  measurement: Measurement;
  onClear: () => void;
  onLogged: () => void;
}

export function MeasurePanel({ measurement, onClear, onLogged }: MeasurePanelProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const { feet, meters, hoseLengthCount, nearest } = measurement;
  const nearestFeet = nearest ? toRoundedFeet(nearest.meters) : 0;
  const valueVariant = isTablet ? 'heading' : 'subheading';

  function addToLog(): void {
    if (runCommand(logMeasurement, measurement)) onLogged();
  }

  const distanceReadout = (
    <Readout label={t('map.measure.distance')}>
      <Text variant={isTablet ? 'title' : 'heading'} isTabular>
        {t('map.feet', { feet })}
      </Text>
      <Text tone="muted" isTabular className={isTablet ? 'pt-2' : 'pt-0.5'}>
        {t('map.meters', { meters })}
      </Text>
    </Readout>
  );
  const hydrantReadout = (
    <Readout
      label={
        nearestFeet > 0
          ? t('map.measure.hydrantAway', { feet: nearestFeet })
          : t('map.nearestHydrant')
      }
      className={isTablet ? 'shrink border-l border-outline pl-5' : 'w-full'}
    >
      {nearest && (
        <View
          className="h-3 w-3 rounded-full"
          style={{ backgroundColor: HYDRANT_COLORS[nearest.hydrant.flowColor] }}
        />
      )}
      <Text variant={valueVariant} numberOfLines={2} className="shrink font-bold">
        {nearest ? formatHydrant(t, nearest.hydrant) : t('map.measure.noHydrant')}
      </Text>
    </Readout>
  );
  const hoseReadout = (
    <Readout label={t('map.measure.hose')} className="border-l border-outline pl-5">
      <Text variant={valueVariant} className="shrink font-bold">
        {t('map.measure.hoseLengths', { count: hoseLengthCount })}
      </Text>
    </Readout>
  );

  return (
    <MapPanel
      label={t('map.measure.title')}
      actions={
        <>
          <Button
            label={t('map.measure.clear')}
            variant="secondary"
            className="grow"
            onPress={onClear}
          />
          {!isReadOnly && (
            <Button label={t('map.measure.addToLog')} className="grow" onPress={addToLog} />
          )}
        </>
      }
      footer={<WaterSupplyNotes supply={measurement} />}
    >
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-1.5">
        {distanceReadout}
        {isTablet ? hydrantReadout : hoseReadout}
        {isTablet ? hoseReadout : hydrantReadout}
      </View>
    </MapPanel>
  );
}
