import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Integration, IntegrationKind } from '@/api/generated/types.gen';
import { IconButton } from '@/components/ui/icon-button';
import { LITERAL_TEXT_STYLE, Text } from '@/components/ui/text';
import { useSession } from '@/hooks/use-session';
import { useShareText } from '@/hooks/use-share-text';
import { formatDateTime } from '@/lib/time';

/** True when nothing has succeeded since the last error. */
export function isFailing({ lastError, lastMessage }: Integration): boolean {
  return lastError !== null && (lastMessage === null || lastError.at > lastMessage.at);
}

interface DetailRowProps {
  label: string;
  time?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

function DetailRow({ label, time, trailing, children }: DetailRowProps): ReactElement {
  const { timezone } = useSession().department;
  return (
    <View className="flex-row items-center gap-2 border-t border-outline px-4 py-2.5">
      <View className="flex-1 gap-0.5">
        <Text variant="detail" tone="muted">
          {time ? `${label} · ${formatDateTime(time, timezone)}` : label}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

interface IntegrationDetailsProps {
  kind: IntegrationKind;
  integration: Integration;
  incomingUrl: string;
}

export function IntegrationDetails({
  kind,
  integration,
  incomingUrl,
}: IntegrationDetailsProps): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { lastMessage, lastError, url } = integration;

  return (
    <>
      <DetailRow label={t('integrations.lastMessage')} time={lastMessage?.at}>
        <Text>{lastMessage?.text ?? t('integrations.noMessage')}</Text>
      </DetailRow>
      {lastError && (
        <DetailRow label={t('integrations.lastError')} time={lastError.at}>
          <Text tone={isFailing(integration) ? 'danger' : 'default'}>
            {t(`integrations.errors.${lastError.code}`)}
          </Text>
          {lastError.detail !== '' && (
            <Text selectable variant="detail" tone="muted">
              {lastError.detail}
            </Text>
          )}
        </DetailRow>
      )}
      {url !== null && (
        <DetailRow label={t('integrations.eoc.deliveryAddress')}>
          <Text selectable style={LITERAL_TEXT_STYLE}>
            {url}
          </Text>
        </DetailRow>
      )}
      <DetailRow
        label={t(`integrations.${kind}.address`)}
        trailing={
          <IconButton
            icon={Share}
            tone="muted"
            label={t('integrations.shareAddress', { name: t(`integrations.${kind}.name`) })}
            className="-mr-2"
            onPress={() => shareText(incomingUrl)}
          />
        }
      >
        <Text selectable style={LITERAL_TEXT_STYLE}>
          {incomingUrl}
        </Text>
      </DetailRow>
    </>
  );
}
