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
  const detailLines = [
    joinDetails(t(`eoc.priorities.${request.priority}`), request.deliveryLocation),
    joinDetails(requestedAt && formatTime(requestedAt, timezone), request.requestedByName),
  ].filter(Boolean);

  return (
    <View role="group" aria-label={summary}>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text
            variant="subheading"
            tone={status === 'cancelled' ? 'muted' : 'default'}
            className="shrink font-bold"
          >
            {summary}
          </Text>
          <Badge
            label={t(`eoc.statuses.${status}`)}

            {...STATUS_BADGES[status]}
          />
        </View>
        <Text variant="detail" tone="muted">
          {detailLines.join('\n')}
        </Text>
        {request.details !== '' && <Text>{request.details}</Text>}
        {request.eocNote !== '' && (
          <View className="rounded-control bg-surface-raised px-3.5 py-2.5">
            <Text className="font-medium">{t('eoc.eocNote', { note: request.eocNote })}</Text>
          </View>
        )}
        {status === 'queued' && (
          <Banner
            tone="warning"
            title={t('eoc.notSent')}
            description={t('eoc.notSentDescription')}
          />
        )}
        {canChange && isCancellable(request) && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            <Button
              label={t('eoc.withdraw')}
              variant="destructive"
              className="min-w-[45%] grow"
              onPress={onCancel}
            />
            {status === 'draft' && (
              <Button
                label={t('eoc.edit')}
                variant="outline"
                className="min-w-[45%] grow"
                onPress={onEdit}
              />
            )}
          </View>
        )}
      </Card>
    </View>
  );
}
