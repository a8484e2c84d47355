import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';

import type { ArrivalActions } from './arrival-tiles';

interface EmptyBoardProps {
  /** Absent on a read-only dashboard. */
  actions?: ArrivalActions;
}

export function EmptyBoard({ actions }: EmptyBoardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow">
      {actions ? (
        <EmptyState
          icon={Truck}
          title={t('board.empty.title')}
          description={t('board.empty.description')}
        >
          <View className="flex-row flex-wrap justify-center gap-2">
            <Button
              label={t('board.add.open')}
              aria-label={t('board.add.title')}
              icon={Plus}
              onPress={actions.onAddUnits}
            />
            <Button
              label={t('staffing.checkIn.open')}
              aria-label={t('staffing.checkIn.title')}
              icon={UserPlus}
              variant="outline"
              onPress={actions.onCheckIn}
            />
          </View>
        </EmptyState>
      ) : (
        <EmptyState icon={Truck} title={t('board.empty.readOnlyTitle')} />
      )}
    </ScrollView>
  );
}
