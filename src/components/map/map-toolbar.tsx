import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsReadOnly } from '@/hooks/use-is-read-only';

import { MapButton } from './map-button';
import { MAP_STYLES } from './map-styles';

interface MapToolbarProps {
  isMeasuring: boolean;
  /** For a map with no room for a column. */
  isRow: boolean;
  onOpenLayers: () => void;
  onRecenter: () => void;
  onAdd: () => void;
  onToggleMeasure: () => void;
}

export function MapToolbar(props: MapToolbarProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  return (
    <View
      role="toolbar"
      className={`gap-2 ${props.isRow ? 'flex-row' : ''}`}
      style={MAP_STYLES.passThrough}
    >
      <MapButton icon={Layers} label={t('map.layers.title')} onPress={props.onOpenLayers} />
      <MapButton icon={LocateFixed} label={t('map.recenter')} onPress={props.onRecenter} />
      {!isReadOnly && (
        <MapButton icon={MapPinPlus} label={t('map.add.title')} onPress={props.onAdd} />
      )}
      <MapButton
        icon={Ruler}
        label={t('map.measure.title')}
        isActive={props.isMeasuring}
        onPress={props.onToggleMeasure}
      />
    </View>
  );
}
