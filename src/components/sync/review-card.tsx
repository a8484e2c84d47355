import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

import type { ReviewItem } from './use-review-items';

const VISIBLE_LINE_COUNT = 5;

interface ReviewCardProps {
  item: ReviewItem;
  onRetry: () => void;
  onShare: () => void;
  onDiscard: () => void;
}

export function ReviewCard({ item, onRetry, onShare, onDiscard }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const buttonClassName = isTablet ? 'min-w-32' : 'grow px-2';
  const hiddenLineCount = item.lines.length - VISIBLE_LINE_COUNT;
  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={TriangleAlert} tone="danger" />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="detail" tone="danger">
            {item.reason}
          </Text>
        </View>
      </View>
      <View className="gap-2 rounded-control bg-surface-raised p-3">
        {item.lines.slice(0, VISIBLE_LINE_COUNT).map(({ id, time, text }) => (
          <View key={id} className={isTablet ? 'flex-row items-baseline gap-3' : undefined}>
            {time && (
              <Text variant="detail" tone="muted" isTabular>
                {time}
              </Text>
            )}
            <Text className="shrink" numberOfLines={6}>
              {text}
            </Text>
          </View>
        ))}
        {hiddenLineCount > 0 && (
          <Text variant="detail" tone="muted">
            {t('sync.review.moreLines', { count: hiddenLineCount })}
          </Text>
        )}
        {item.detail !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={4}>
            {item.detail}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          className={buttonClassName}
          label={t('common.discard')}
          variant="destructive"
          onPress={onDiscard}
        />
        <Button
          className={buttonClassName}
          label={t('sync.review.share')}
          variant="secondary"
          onPress={onShare}
        />
        {item.canRetry && (
          <Button className={buttonClassName} label={t('common.retry')} onPress={onRetry} />
        )}
      </View>
    </Card>
  );
}
