import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { WaterSupply } from '@/domain/map/hydrant-index';

import { formatHydrantLabel } from '../hydrant-text';

interface WaterSupplyNotesProps {
  supply: WaterSupply;
}

/** Says when a closer hydrant is out of service, and shows the offered hydrant's own comment. */
export function WaterSupplyNotes({
  supply: { nearest, outOfService },
}: WaterSupplyNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const notes = [
    outOfService &&
      t('map.hydrant.closerOutOfService', { label: formatHydrantLabel(t, outOfService.hydrant) }),
    nearest?.hydrant.comment &&
      `${formatHydrantLabel(t, nearest.hydrant)}: ${nearest.hydrant.comment}`,
  ].filter(Boolean);
  if (notes.length === 0) return null;

  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-warning-soft px-2.5 py-1.5">
      <Icon as={TriangleAlert} size={16} tone="warning" />
      <Text variant="detail" tone="warning" numberOfLines={3} className="shrink font-medium">
        {notes.join(' ')}
      </Text>
    </View>
  );
}
