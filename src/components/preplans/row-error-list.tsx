import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowError } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 100;

interface RowErrorListProps {
  title: string;
  rowErrors: readonly RowError[];
  /** Exceeds the number of `rowErrors` when the server listed only the first ones. */
  failedCount: number;
  /** A CSV file has lines, and a GeoJSON file has features. */
  format: 'csv' | 'geojson';
}

export function RowErrorList({
  title,
  rowErrors,
  failedCount,
  format,
}: RowErrorListProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (rowErrors.length === 0) return null;
  const hiddenCount = rowErrors.length - visibleCount;

  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      <Card className="gap-2 px-4 py-3">
        {rowErrors.slice(0, visibleCount).map(({ lineNumber, code, value }) => (
          <View key={lineNumber} accessible className="flex-row gap-3">
            <Text variant="detail" isTabular className="min-w-16 font-bold">
              {t(`preplans.rowNames.${format}`, { lineNumber })}
            </Text>
            <Text variant="detail" tone="muted" className="flex-1">
              {t(`preplans.rowErrors.${code}`, { value })}
            </Text>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={t('preplans.showMore', { count: Math.min(hiddenCount, PAGE_SIZE) })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {hiddenCount <= 0 && failedCount > rowErrors.length && (
          <Text variant="detail" tone="muted">
            {t('preplans.unlisted', { count: failedCount - rowErrors.length })}
          </Text>
        )}
      </Card>
    </View>
  );
}
