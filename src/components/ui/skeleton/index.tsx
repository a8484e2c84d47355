import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';

const skeletonStyle = tva({ base: 'rounded-lg bg-outline/60' });

interface SkeletonProps {
  className: string;
}

export function Skeleton({ className }: SkeletonProps): ReactElement {
  return <View className={skeletonStyle({ class: className })} />;
}

interface SkeletonListProps {
  rowCount?: number;
}

/** The loading state of a list that has nothing cached. */
export function SkeletonList({ rowCount = 4 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} className="gap-6">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3.5">
          <Skeleton className="h-12 w-12 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </Card>
  );
}
