import { useQuery } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listTransferCandidates } from '@/api/generated/sdk.gen';
import type { TransferCandidate } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonList } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { joinDetails } from '@/lib/join-details';
import { formatDateTime } from '@/lib/time';

import { useRequestTransfer } from './use-transfer-actions';

const ACTIVE_WINDOW_MS = minutesToMilliseconds(2);
const POLL_INTERVAL_MS = 5000;

interface CandidateListProps {
  onRequested: () => void;
}

/** The signed-in members. Tapping one offers them command. */
export function CandidateList({ onRequested }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient: client, clock } = useServices();
  const { timezone } = useSession().department;
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const incidentId = useIncidentState((state) => state.incidentId);
  const request = useRequestTransfer(incidentId, onRequested);
  const { data, error, refetch } = useQuery({
    queryKey: ['transferCandidates', incidentId],
    enabled: isOnline,
    // The receiver often signs in while this list is open.
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    queryFn: async ({ signal }) =>
      (await listTransferCandidates({ client, signal, path: { incidentId } })).data,
  });

  function describeCandidate({ rank, lastActiveAt }: TransferCandidate): string {
    const now = clock.getTime();
    const activity =
      now - Date.parse(lastActiveAt) < ACTIVE_WINDOW_MS
        ? t('transfer.candidates.activeNow')
        : t('transfer.candidates.lastActive', {
            time: formatDateTime(lastActiveAt, timezone, now),
          });
    return joinDetails(rank, activity);
  }

  if (!isOnline)
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('transfer.candidates.offline')}
        description={t('transfer.candidates.useRadio')}
      />
    );
  if (error)
    return (
      <Banner
        tone="danger"
        title={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  if (!data) return <SkeletonList rowCount={2} />;
  if (data.candidates.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon={UserX}
        title={t('transfer.candidates.empty')}
        description={t('transfer.candidates.useRadio')}
      />
    );
  }
  return (
    <Card className="p-0">
      {data.candidates.map((candidate, index) => (
        <ListRow
          key={candidate.id}
          title={candidate.name}
          subtitle={describeCandidate(candidate)}
          leading={<Avatar name={candidate.name} />}
          trailing={
            request.isPending && request.variables.id === candidate.id ? (
              <Spinner tone="muted" />
            ) : (
              <Text tone="accent" className="font-semibold">
                {t('transfer.candidates.offer')}
              </Text>
            )
          }
          hasDivider={index > 0}
          isDisabled={request.isPending}
          onPress={() => request.mutate(candidate)}
        />
      ))}
    </Card>
  );
}
