import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddTile } from './add-tile';

export interface ArrivalActions {
  onAddUnits: () => void;
  onCheckIn: () => void;
}

interface ArrivalTilesProps extends ArrivalActions {
  className?: string;
}

/** Adds units, or checks in a person who came alone. The pair takes the space of one card. */
export function ArrivalTiles({
  onAddUnits,
  onCheckIn,
  className = '',
}: ArrivalTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={`flex-row gap-1.5 ${className}`}>
      <AddTile
        isStacked
        icon={Plus}
        label={t('board.add.open')}
        aria-label={t('board.add.title')}
        onPress={onAddUnits}
      />
      <AddTile
        isStacked
        icon={UserPlus}
        label={t('staffing.checkIn.open')}
        aria-label={t('staffing.checkIn.title')}
        onPress={onCheckIn}
      />
    </View>
  );
}
