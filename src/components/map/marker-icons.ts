import Construction from 'lucide-react-native/icons/construction';
import Flag from 'lucide-react-native/icons/flag';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@/components/ui/icon';
import type { MarkerKind } from '@/domain/map/marker-commands';

export const MARKER_ICONS: Record<MarkerKind, IconComponent> = {
  roadblock: Construction,
  fire: FlameKindling,
  staging: Truck,
  hazard: Zap,
  command: Flag,
  other: MapPin,
};
