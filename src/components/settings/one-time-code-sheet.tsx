import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-adapters';
import { useSettings } from '@/hooks/use-settings';
import { useToastStore } from '@/hooks/use-toast-store';
import { formatDateTime } from '@/lib/time';

interface OneTimeCodeSheetProps {
  title: string;
  instructions: string;
  code: string;
  expiresAt: string;
  shareMessage: string;
  onClose: () => void;
}

export function OneTimeCodeSheet({
  title,
  instructions,
  code,
  expiresAt,
  shareMessage,
  onClose,
}: OneTimeCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const showToast = useToastStore((store) => store.showToast);
  const timezone = useSettings(({ department }) => department.timezone);

  function shareCode(): void {
    sharing
      .shareText(shareMessage)
      .catch(() => showToast({ message: t('settings.code.shareError'), tone: 'danger' }));
  }

  return (
    <Sheet
      title={title}
      size="sm"
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('settings.code.share')}
            icon={Share}
            variant="secondary"
            className="flex-1"
            onPress={shareCode}
          />
          <Button label={t('common.done')} className="flex-1" onPress={onClose} />
        </>
      }
    >
      <View className="items-center gap-1 rounded-card bg-surface-raised px-4 py-6">
        <Text selectable isTabular variant="title" testID="one-time-code" className="text-center">
          {code}
        </Text>
        <Text variant="detail" tone="muted" className="text-center">
          {t('settings.code.expiry', { time: formatDateTime(expiresAt, timezone) })}
        </Text>
      </View>
      <Text tone="muted">{instructions}</Text>
    </Sheet>
  );
}
