import type { TFunction } from 'i18next';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';

import type { Preplan, PreplanKind } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/icon';
import { joinDetails } from '@/lib/join-details';
import { formatDate } from '@/lib/time';

export const PREPLAN_KINDS: PreplanKind[] = ['plan', 'overlay', 'hydrants'];

export const PREPLAN_ICONS: Record<PreplanKind, IconComponent> = {
  plan: FileText,
  overlay: Layers,
  hydrants: Droplet,
};

export function formatPreplanSummary(t: TFunction, preplan: Preplan, timezone: string): string {
  const { kind, name, address, overlayType, itemCount: count, uploadedAt } = preplan;
  const countKeys = {
    plan: 'pageCount',
    overlay: 'featureCount',
    hydrants: 'hydrantCount',
  } as const;
  const type = overlayType && t(`preplans.overlayTypes.${overlayType}`);
  return joinDetails(
    address !== name && address,
    type !== name && type,
    t(`preplans.${countKeys[kind]}`, { count }),
    formatDate(uploadedAt, timezone),
  );
}
