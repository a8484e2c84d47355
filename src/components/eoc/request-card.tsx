import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { isCancellable, type ResourceRequestItem } from '@/domain/eoc/resource-requests';
import { useSession } from '@/hooks/use-session';
import { joinDetails } from '@/lib/join-details';
import { formatTime } from '@/lib/time';

const STATUS_BADGES = {
  draft: { tone: 'neutral', icon: Pencil },
  queued: { tone: 'warning', icon: Radio },
  sent: { tone: 'accent', icon: Send },
  acknowledged: { tone: 'accent', icon: Check },
  filled: { tone: 'success', icon: CheckCheck },
  refused: { tone: 'danger', icon: CircleX },
  cancelled: { tone: 'neutral', icon: Ban },
} as const;

interface RequestCardProps {
  request: ResourceRequestItem;
  canChange: boolean;
  onEdit: () => void;
  onCancel: () => void;
}

export function RequestCard({
  request,
  canChange,
  onEdit,
  onCancel,
}: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const { qty, resourceType, status, requestedAt } = request;
  const summary = t('eoc.summary', { qty, resourceType });
  const subtitleParts = [
    t(`eoc.priorities.${request.priority}`),
    request.deliveryLocation,
    requestedAt && formatTime(requestedAt, timezone),
    request.requestedByName,
  ];

  return (
    <View role="group" aria-label={summary}>
      <Card className="gap-2">
        <View className="flex-row items-start gap-3">
          <Text
            variant="heading"
            tone={status === 'cancelled' ? 'muted' : 'default'}
            className="flex-1 text-lg"
          >
            {summary}
          </Text>
          <Badge
            label={t(`eoc.statuses.${status}`)}
            className="mt-0.5"
            {...STATUS_BADGES[status]}
          />
        </View>
        <Text variant="detail" tone="muted">
          {joinDetails(...subtitleParts)}
        </Text>
        {request.details !== '' && <Text>{request.details}</Text>}
        {request.eocNote !== '' && (
          <Text className="font-semibold">{t('eoc.eocNote', { note: request.eocNote })}</Text>
        )}
        {status === 'queued' && (
          <Banner
            tone="warning"
            title={t('eoc.notSent')}
            description={t('eoc.notSentDescription')}
          />
        )}
        {canChange && isCancellable(request) && (
          <View className="mt-1 flex-row gap-2">
            <Button
              label={t('eoc.withdraw')}
              variant="destructive"
              className="flex-1"
              onPress={onCancel}
            />
            {status === 'draft' && (
              <Button label={t('eoc.edit')} variant="outline" className="flex-1" onPress={onEdit} />
            )}
          </View>
        )}
      </Card>
    </View>
  );
}
