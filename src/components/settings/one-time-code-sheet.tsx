import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { LITERAL_TEXT_STYLE, Text } from '@/components/ui/text';
import { useSettings } from '@/hooks/use-settings';
import { useShareText } from '@/hooks/use-share-text';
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
  const shareText = useShareText();
  const timezone = useSettings(({ department }) => department.timezone);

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
            onPress={() => shareText(shareMessage)}
          />
          <Button label={t('common.done')} className="flex-1" onPress={onClose} />
        </>
      }
    >
      <View className="items-center gap-1 rounded-card bg-surface-raised px-4 py-6">
        <Text
          selectable
          style={LITERAL_TEXT_STYLE}
          variant="title"
          testID="one-time-code"
          className="text-center"
        >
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
