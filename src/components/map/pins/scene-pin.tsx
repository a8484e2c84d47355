import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hydrant } from '@/api/generated/types.gen';

import { formatItemTitle } from '../item-text';
import type { SceneItem } from '../scene-items';
import { ItemSymbol } from './item-symbol';
import { PinButton } from './pin-button';

function formatHydrantCaption(t: TFunction, { gpm, isInService }: Hydrant): string {
  if (!isInService) return t('map.hydrant.outOfServiceShort');
  return gpm === null ? t('map.hydrant.untested') : t('map.hydrant.flow', { gpm });
}

interface ScenePinProps {
  item: SceneItem;
  isSelected: boolean;
  onPress: (item: SceneItem) => void;
}

export const ScenePin = memo(function ScenePin({
  item,
  isSelected,
  onPress,
}: ScenePinProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PinButton
      label={t(`map.pins.${item.type}`, { title: formatItemTitle(t, item) })}
      caption={item.type === 'hydrant' ? formatHydrantCaption(t, item.hydrant) : undefined}
      isSelected={isSelected}
      onPress={() => onPress(item)}
    >
      <ItemSymbol item={item} />
    </PinButton>
  );
});
