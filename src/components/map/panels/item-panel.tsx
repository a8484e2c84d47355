import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { Position } from '@/lib/geo/position';
import { joinDetails } from '@/lib/join-details';

import { formatOffset } from '../hydrant-text';
import { formatItemTitle, getItemDetail } from '../item-text';
import { ItemSymbol } from '../pins/item-symbol';
import { ItemActions, type ItemActionsProps } from './item-actions';
import { MapPanel } from './map-panel';

interface ItemPanelProps extends ItemActionsProps {
  scene: Position | null;
  onClose: () => void;
}

/** Describes the selected pin and offers what can be done with it. */
export function ItemPanel({ scene, onClose, ...actionProps }: ItemPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { item } = actionProps;
  const title = formatItemTitle(t, item);
  const offset =
    scene &&
    item.type !== 'incident' &&
    t('map.fromIncident', { offset: formatOffset(t, scene, item.position) });
  const detail = joinDetails(getItemDetail(item), offset);
  const closeButton = (
    <IconButton icon={X} tone="muted" label={t('common.close')} onPress={onClose} />
  );

  return (
    <MapPanel
      label={title}
      actions={
        <>
          <ItemActions {...actionProps} />
          {isTablet && closeButton}
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <ItemSymbol item={item} />
        <View className="flex-1">
          <Text
            variant={isTablet ? 'heading' : 'subheading'}
            numberOfLines={2}
            className="font-bold"
          >
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" tone="muted" numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
          {item.type === 'hydrant' && item.hydrant.comment ? (
            <Text variant="detail" tone="warning" numberOfLines={4} className="font-medium">
              {item.hydrant.comment}
            </Text>
          ) : null}
        </View>
        {!isTablet && closeButton}
      </View>
    </MapPanel>
  );
}
