import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import type { MapPin } from '@/adapters/map/types';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import { useCenterOnDevice } from '@/components/location/use-center-on-device';
import { NearbyPlanCard } from '@/components/preplans/nearby-plan-card';
import { useToastClearance } from '@/components/ui/toast/toast-provider';
import { measureLine } from '@/domain/map/measurement';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useHydrants } from '@/hooks/use-map-data';
import { useRunCommand } from '@/hooks/use-run-command';
import { getMidpoint, isSamePosition, type Position } from '@/lib/geo/position';
import { unprojectPoint } from '@/lib/geo/viewport';

import { Crosshair } from './canvas/crosshair';
import { getFocalPoint, useRevealPosition } from './canvas/focal-point';
import { MapCanvas } from './canvas/map-canvas';
import { useMapCamera } from './canvas/use-map-camera';
import { BROWSE_MODE } from './map-mode';
import { MAP_STYLES } from './map-styles';
import { MapToolbar } from './map-toolbar';
import { MeasureSurface } from './measure-surface';
import { ModePanel } from './panels/mode-panel';
import { DistanceLabel } from './pins/distance-label';
import { ScenePin } from './pins/scene-pin';
import { type Placement, runPlacement } from './placement';
import type { SceneItem } from './scene-items';
import { AddToMapSheet } from './sheets/add-to-map-sheet';
import { LayersSheet } from './sheets/layers-sheet';
import { useClosePanelOnBack } from './use-close-panel-on-back';
import { useVisibleLayers } from './use-visible-layers';

/** The toolbar with its margins. */
const TOOLBAR_HEIGHTS = { column: 254, row: 74 };
/** The tallest usual panel at the default text size. */
const PANEL_HEIGHTS = { tablet: 110, phone: 166 };

type OpenSheet = { type: 'layers' } | { type: 'add'; position: Position | null } | null;

interface SceneMapProps {
  scene: Position | null;
}

export function SceneMap({ scene }: SceneMapProps): ReactElement {
  const { isTablet } = useLayout();
  const fontScale = useFontScale();
  const isTabActive = useDashboard().activeTabId === 'map';
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const hydrants = useHydrants();
  const { controls, viewport } = useMapCamera(scene);
  const centerOnDevice = useCenterOnDevice(controls);
  const [mode, setMode] = useState(BROWSE_MODE);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const [hiddenLayerIds, setHiddenLayerIds] = useState<readonly string[]>([]);
  const [panelHeight, setPanelHeight] = useState(0);
  useToastClearance(isTabActive ? panelHeight : 0);
  const { overlays, hydrantDots, items } = useVisibleLayers(scene, viewport, hiddenLayerIds);

  const line = mode.type === 'measure' ? mode.line : null;
  const measurement =
    line && !isSamePosition(line.from, line.to) ? measureLine(line, hydrants) : null;
  const selectedItem = items.find(({ id }) => mode.type === 'browse' && id === mode.selectedId);
  const hasPanel = mode.type !== 'browse' || selectedItem !== undefined;
  const placement = mode.type === 'place' ? mode.placement : null;
  // The mode does not affect this, so the buttons never move when one of them is pressed.
  const minColumnHeight =
    TOOLBAR_HEIGHTS.column + PANEL_HEIGHTS[isTablet ? 'tablet' : 'phone'] * fontScale;
  const isToolbarRow = viewport.height > 0 && viewport.height < minColumnHeight;
  useClosePanelOnBack(isTabActive && hasPanel, () => setMode(BROWSE_MODE));
  useRevealPosition(controls, selectedItem?.position, panelHeight);

  // Stable while measuring, so that a swipe does not render every pin on every frame.
  const pressMap = useCallback(
    (position: Position, selectedId?: string) => {
      if (placement) runPlacement(runCommand, placement, position);
      setMode(placement ? BROWSE_MODE : { type: 'browse', selectedId });
    },
    [placement, runCommand],
  );
  const pressPin = useCallback((item: SceneItem) => pressMap(item.position, item.id), [pressMap]);

  function longPressMap(position: Position): void {
    if (placement) pressMap(position);
    else if (!isReadOnly) setOpenSheet({ type: 'add', position });
  }

  function placeAtCrosshair(): void {
    const exactViewport = controls.getViewport();
    pressMap(unprojectPoint(exactViewport, getFocalPoint(exactViewport, panelHeight)));
  }

  function startPlacement(nextPlacement: Placement, position: Position | null): void {
    setOpenSheet(null);
    if (position) runPlacement(runCommand, nextPlacement, position);
    setMode(position ? BROWSE_MODE : { type: 'place', placement: nextPlacement });
  }

  const pins: MapPin[] = items.map((item) => ({
    id: item.id,
    position: item.position,
    element: <ScenePin item={item} isSelected={item === selectedItem} onPress={pressPin} />,
  }));
  if (line && measurement) {
    pins.push({
      id: 'distance',
      position: getMidpoint(line.from, line.to),
      element: <DistanceLabel feet={measurement.feet} />,
    });
  }

  return (
    <View className="flex-1 overflow-hidden">
      <MapCanvas
        controls={controls}
        overlays={overlays}
        hydrantDots={hydrantDots}
        pins={pins}
        incidentPosition={scene}
        measuredLine={line}
        bottomInset={panelHeight}
        onPress={pressMap}
        onLongPress={longPressMap}
      />
      {placement && <Crosshair point={getFocalPoint(viewport, panelHeight)} />}
      {mode.type === 'measure' && (
        <MeasureSurface
          controls={controls}
          snapPositions={items.map(({ position }) => position)}
          line={line}
          onChange={(nextLine) => setMode({ type: 'measure', line: nextLine })}
        />
      )}
      <View
        className="absolute inset-x-0 top-0 flex-row items-start gap-2 p-3.5"
        style={MAP_STYLES.passThrough}
      >
        <View className="flex-1 items-start" style={MAP_STYLES.passThrough}>
          <NearbyPlanCard isCompact={!isTablet && (isToolbarRow || hasPanel)} />
        </View>
        <MapToolbar
          isMeasuring={mode.type === 'measure'}
          isRow={isToolbarRow}
          onOpenLayers={() => setOpenSheet({ type: 'layers' })}
          onRecenter={scene ? () => controls.centerOn(scene) : centerOnDevice}
          onAdd={() => setOpenSheet({ type: 'add', position: null })}
          onToggleMeasure={() =>
            setMode(mode.type === 'measure' ? BROWSE_MODE : { type: 'measure', line: null })
          }
        />
      </View>
      <View
        className="absolute inset-x-0 bottom-0 px-3.5 pb-3.5"
        style={[
          MAP_STYLES.passThrough,
          viewport.height > 0 && { maxHeight: viewport.height - TOOLBAR_HEIGHTS.row },
        ]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <ModePanel
          mode={mode}
          scene={scene}
          controls={controls}
          selectedItem={selectedItem}
          measurement={measurement}
          mapWidth={viewport.width}
          onModeChange={setMode}
          onPlaceAtCrosshair={placeAtCrosshair}
        />
      </View>
      {openSheet?.type === 'layers' && (
        <LayersSheet
          hiddenLayerIds={hiddenLayerIds}
          onChange={setHiddenLayerIds}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet?.type === 'add' && (
        <AddToMapSheet
          hasPosition={openSheet.position !== null}
          onSelect={(selection) => startPlacement(selection, openSheet.position)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
