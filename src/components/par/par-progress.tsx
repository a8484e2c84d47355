import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ParRow } from '@/domain/par/current-par';

const SEGMENT_CLASSES: Record<ParRow['state'], string> = {
  pending: 'h-2 flex-1 rounded-full bg-outline',
  accounted: 'h-2 flex-1 rounded-full bg-success-solid',
  missing: 'h-2 flex-1 rounded-full bg-danger-solid',
};
const MAX_WIDELY_SPACED_COUNT = 16;

interface ParProgressProps {
  rows: readonly ParRow[];
}

/** One segment for each crew, in the order of the list. */
export function ParProgress({ rows }: ParProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('par.progress')}
      aria-valuemin={0}
      aria-valuemax={rows.length}
      aria-valuenow={rows.filter(({ state }) => state !== 'pending').length}
      className={rows.length > MAX_WIDELY_SPACED_COUNT ? 'flex-row gap-0.5' : 'flex-row gap-1'}
    >
      {rows.map(({ crew, state }) => (
        <View key={crew.id} className={SEGMENT_CLASSES[state]} />
      ))}
    </View>
  );
}
