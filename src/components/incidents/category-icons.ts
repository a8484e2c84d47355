import Biohazard from 'lucide-react-native/icons/biohazard';
import CarFront from 'lucide-react-native/icons/car-front';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Trees from 'lucide-react-native/icons/trees';

import type { IncidentCategory } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<IncidentCategory, IconComponent> = {
  fire: Flame,
  crash: CarFront,
  brush: Trees,
  hazmat: Biohazard,
  medical: HeartPulse,
  other: ClipboardList,
};
