import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import type { ResourceRequestItem } from '@/domain/eoc/resource-requests';
import { hasCommandAuthority } from '@/domain/incidents/permissions';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useSession } from '@/hooks/use-session';

import { RequestCard } from './request-card';
import { RequestFormSheet } from './request-form-sheet';
import { SendNotice } from './send-notice';
import { useRequestActions } from './use-request-actions';
import { useResourceRequests } from './use-resource-requests';

interface RequestsSheetProps {
  onClose: () => void;
}

export function RequestsSheet({ onClose }: RequestsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const requests = useResourceRequests();
  const { cancelRequest } = useRequestActions();
  const hasAuthority = useIncidentState(({ incident }) => hasCommandAuthority(incident, member));
  const canChange = !useIsReadOnly() && hasAuthority;
  const [form, setForm] = useState<{ draft?: ResourceRequestItem } | null>(null);
  const [requestToCancel, setRequestToCancel] = useState<ResourceRequestItem | null>(null);

  return (
    <Sheet
      title={t('eoc.title')}
      subtitle={hasAuthority ? undefined : t('eoc.notAllowed')}
      onClose={onClose}
      footer={
        canChange && (
          <Button label={t('eoc.new')} icon={Plus} className="flex-1" onPress={() => setForm({})} />
        )
      }
    >
      {canChange && requests.length === 0 && <SendNotice />}
      {requests.length === 0 ? (
        <EmptyState
          icon={RadioTower}
          title={t('eoc.empty.title')}
          description={t('eoc.empty.description')}
        />
      ) : (
        <View className="gap-3">
          {requests.map((request) => (
            <RequestCard
              key={request.id}
              request={request}
              canChange={canChange}
              onEdit={() => setForm({ draft: request })}
              onCancel={() => setRequestToCancel(request)}
            />
          ))}
        </View>
      )}
      {form && <RequestFormSheet draft={form.draft} onClose={() => setForm(null)} />}
      {requestToCancel && (
        <ConfirmSheet
          isDestructive
          title={t('eoc.withdrawTitle', {
            qty: requestToCancel.qty,
            resourceType: requestToCancel.resourceType,
          })}
          message={t('eoc.withdrawMessage')}
          confirmLabel={t('eoc.withdraw')}
          onConfirm={() => {
            cancelRequest(requestToCancel);
            setRequestToCancel(null);
          }}
          onClose={() => setRequestToCancel(null)}
        />
      )}
    </Sheet>
  );
}
