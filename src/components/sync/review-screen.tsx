import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Screen, useScreenPadding } from '@/components/common/screen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useGoBack } from '@/hooks/use-go-back';
import { useShareText } from '@/hooks/use-share-text';
import { useToastStore } from '@/hooks/use-toast-store';

import { ReviewCard } from './review-card';
import { formatReviewItem, type ReviewItem, useReviewItems } from './use-review-items';

/** Lists the writes that the server refused. Each stays until it is accepted or discarded. */
export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/');
  const paddingHorizontal = useScreenPadding();
  const shareText = useShareText();
  const { review } = useDepartmentServices();
  const showToast = useToastStore((state) => state.showToast);
  const items = useReviewItems();
  const [itemToDiscard, setItemToDiscard] = useState<ReviewItem | null>(null);

  function shareItems(sharedItems: ReviewItem[]): void {
    shareText(sharedItems.map(formatReviewItem).join('\n\n'));
  }

  function retryItem({ writeIds }: ReviewItem): void {
    review.retry(...writeIds);
    showToast({ message: t('sync.review.retrying') });
  }

  return (
    <Screen
      title={t('sync.review.title')}
      subtitle={items.length > 0 ? t('sync.review.subtitle') : undefined}
      isScrollable={false}
      onBack={goBack}
      actions={
        items.length > 1 && (
          <IconButton
            icon={Share}
            label={t('sync.review.shareAll')}
            onPress={() => shareItems(items)}
          />
        )
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title={t('sync.review.emptyTitle')}
          description={t('sync.review.emptyDescription')}
        />
      ) : (
        <View className="flex-1">
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            contentContainerStyle={{ paddingHorizontal, paddingVertical: 4 }}
            renderItem={({ item }) => (
              <ReviewCard
                item={item}
                onRetry={() => retryItem(item)}
                onShare={() => shareItems([item])}
                onDiscard={() => setItemToDiscard(item)}
              />
            )}
          />
        </View>
      )}
      {itemToDiscard && (
        <ConfirmSheet
          title={t('sync.review.discardTitle', { count: itemToDiscard.writeIds.length })}
          message={t('sync.review.discardMessage')}
          confirmLabel={t('sync.review.discardConfirm')}
          isDestructive
          onConfirm={() => {
            review.discard(...itemToDiscard.writeIds);
            setItemToDiscard(null);
          }}
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </Screen>
  );
}
