import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from '@/domain/map/measurement';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import type { Position } from '@/lib/geo/position';

import type { CameraControls } from '../canvas/use-map-camera';
import { BROWSE_MODE, type MapMode } from '../map-mode';
import { formatPlacement } from '../placement';
import type { SceneItem } from '../scene-items';
import { InstructionPanel } from './instruction-panel';
import { ItemPanel } from './item-panel';
import { MeasurePanel } from './measure-panel';
import { NearestHydrantCard } from './nearest-hydrant-card';
import { PanelButton } from './panel-button';

interface ModePanelProps {
  mode: MapMode;
  scene: Position | null;
  controls: CameraControls;
  selectedItem: SceneItem | undefined;
  measurement: Measurement | null;
  mapWidth: number;
  onModeChange: (mode: MapMode) => void;
  onPlaceAtCrosshair: () => void;
}

/** The bottom panel for the map's current mode. */
export function ModePanel({
  mode,
  scene,
  controls,
  selectedItem,
  measurement,
  mapWidth,
  onModeChange,
  onPlaceAtCrosshair,
}: ModePanelProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const exitMode = (): void => onModeChange(BROWSE_MODE);

  if (measurement) {
    return (
      <MeasurePanel
        measurement={measurement}
        mapWidth={mapWidth}
        onClear={() => onModeChange({ type: 'measure', line: null })}
        onLogged={exitMode}
      />
    );
  }
  if (mode.type === 'measure') {
    return (
      <InstructionPanel
        title={t(mode.line ? 'map.measure.tapEnd' : 'map.measure.swipe')}
        description={t('map.measure.hint')}
      >
        <PanelButton label={t('common.done')} variant="secondary" onPress={exitMode} />
      </InstructionPanel>
    );
  }
  if (mode.type === 'place') {
    return (
      <InstructionPanel
        title={t('map.place.title', { name: formatPlacement(t, mode.placement) })}
        description={t('map.place.hint')}
      >
        <PanelButton label={t('common.cancel')} variant="secondary" onPress={exitMode} />
        <PanelButton label={t('map.place.atCrosshair')} onPress={onPlaceAtCrosshair} />
      </InstructionPanel>
    );
  }
  if (selectedItem) {
    return (
      <ItemPanel
        key={selectedItem.id}
        item={selectedItem}
        scene={scene}
        onMove={(placement) => onModeChange({ type: 'place', placement })}
        onMeasure={
          scene
            ? () =>
                onModeChange({ type: 'measure', line: { from: scene, to: selectedItem.position } })
            : undefined
        }
        onClose={exitMode}
      />
    );
  }
  if (!scene) {
    return (
      <InstructionPanel
        title={t('map.noPin.title')}
        description={t(isReadOnly ? 'map.noPin.readOnly' : 'map.noPin.description')}
      >
        {!isReadOnly && (
          <PanelButton
            label={t('map.noPin.action')}
            onPress={() => onModeChange({ type: 'place', placement: { type: 'incident' } })}
          />
        )}
      </InstructionPanel>
    );
  }
  return (
    <NearestHydrantCard
      scene={scene}
      onSelect={(hydrant) => {
        controls.centerOn(hydrant);
        onModeChange({ type: 'browse', selectedId: hydrant.id });
      }}
    />
  );
}
