import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Crosshair } from '@/components/map/canvas/crosshair';
import { MapCanvas } from '@/components/map/canvas/map-canvas';
import { useMapCamera } from '@/components/map/canvas/use-map-camera';
import { MapButton } from '@/components/map/map-button';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { listVisibleHydrants } from '@/domain/map/visible-hydrants';
import { useLayout } from '@/hooks/use-layout';
import { useHydrants, useOverlays } from '@/hooks/use-map-data';
import type { Position } from '@/lib/geo/position';

import { useCenterOnDevice } from './use-center-on-device';

interface PinPickerSheetProps {
  initialPosition: Position | null;
  onPick: (position: Position) => void;
  onClose: () => void;
}

export function PinPickerSheet({
  initialPosition,
  onPick,
  onClose,
}: PinPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const overlays = useOverlays();
  const hydrants = useHydrants();
  const { controls, viewport } = useMapCamera(initialPosition);
  const centerOnDevice = useCenterOnDevice(controls);
  const { dots } = useMemo(() => listVisibleHydrants(hydrants, viewport), [hydrants, viewport]);
  const moveCrosshair = (center: Position): void =>
    controls.moveCamera({ center, zoom: controls.getViewport().zoom }, 0);

  return (
    <Sheet
      size="full"
      isScrollable={false}
      title={t('map.location.dropPin')}
      subtitle={t('map.location.pickerHint')}
      footer={
        <Button
          label={t('map.location.usePin')}
          className={isTablet ? 'ml-auto min-w-72' : 'flex-1'}
          onPress={() => onPick(controls.getViewport().center)}
        />
      }
      onClose={onClose}
    >
      <MapCanvas
        controls={controls}
        overlays={overlays}
        hydrantDots={dots}
        pins={[]}
        onPress={moveCrosshair}
        onLongPress={moveCrosshair}
      />
      <Crosshair point={{ x: viewport.width / 2, y: viewport.height / 2 }} />
      <View className="absolute right-3.5 top-3.5">
        <MapButton
          icon={LocateFixed}
          label={t('map.location.goToDevice')}
          onPress={centerOnDevice}
        />
      </View>
    </Sheet>
  );
}
