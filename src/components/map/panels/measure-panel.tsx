import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { logMeasurement, type Measurement } from '@/domain/map/measurement';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';

import { MapPanel } from './map-panel';
import { MeasureReadouts, type ReadoutLayout } from './measure-readouts';
import { WaterSupplyNotes } from './water-supply-notes';

const MIN_READOUT_WIDTH = 170;

function getReadoutLayout(mapWidth: number): ReadoutLayout {
  if (mapWidth >= 900) return 'wide';
  return mapWidth >= 740 ? 'narrow' : 'stacked';
}

interface MeasurePanelProps {
  measurement: Measurement;
  mapWidth: number;
  onClear: () => void;
  onLogged: () => void;
}

export function MeasurePanel({
  measurement,
  mapWidth,
  onClear,
  onLogged,
}: MeasurePanelProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const layout = getReadoutLayout(mapWidth / useFontScale());
  // A narrow panel has room for one button, and the next swipe replaces the line anyway.
  const hasClearButton = layout !== 'stacked' || isReadOnly;

  function addToLog(): void {
    if (runCommand(logMeasurement, measurement)) onLogged();
  }

  return (
    <MapPanel
      label={t('map.measure.title')}
      minContentWidth={MIN_READOUT_WIDTH}
      actions={
        <>
          {hasClearButton && (
            <Button label={t('map.measure.clear')} variant="secondary" onPress={onClear} />
          )}
          {!isReadOnly && <Button label={t('map.measure.addToLog')} onPress={addToLog} />}
        </>
      }
      footer={<WaterSupplyNotes supply={measurement} />}
    >
      <MeasureReadouts measurement={measurement} layout={layout} />
    </MapPanel>
  );
}
