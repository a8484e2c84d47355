import { useInfiniteQuery } from '@tanstack/react-query';
import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import Plug from 'lucide-react-native/icons/plug';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AuditEvent, listAuditEvents } from '@/api/generated';
import { EmptyState } from '@/components/common/empty-state';
import { LoadFallback } from '@/components/common/load-fallback';
import { type RecordGroup, RecordList } from '@/components/settings/record-list';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { groupBy } from '@/lib/group-by';
import { formatDate, formatTime } from '@/lib/time';

const FILTERS = ['all', 'deletion', 'access', 'partner'] as const;
const CATEGORY_ICONS = { deletion: Trash2, access: UserCog, partner: Handshake, integration: Plug };

function groupByDate(events: AuditEvent[], timezone: string): RecordGroup<AuditEvent>[] {
  const eventsByDate = groupBy(events, ({ at }) => formatDate(at, timezone));
  return [...eventsByDate].map(([title, records]) => ({ title, records }));
}

export function AuditSection(): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { id: departmentId, timezone } = useSettings(({ department }) => department);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useInfiniteQuery({
    queryKey: ['auditEvents', departmentId, filter],
    initialPageParam: 0,
    queryFn: async ({ pageParam }) => {
      const parameters = {
        category: filter === 'all' ? undefined : filter,
        cursor: pageParam || undefined,
      };
      return (await listAuditEvents({ client: apiClient, query: parameters })).data;
    },
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline,
  });

  const emptyState = query.data ? (
    <EmptyState
      icon={History}
      title={t('settings.audit.empty.title')}
      description={t('settings.audit.empty.description')}
    />
  ) : (
    <LoadFallback
      offlineMessage={{
        title: t('settings.audit.offline'),
        description: t('settings.audit.offlineHint'),
      }}
      errorMessage={
        query.error && {
          title: t('settings.audit.loadError'),
          description: getErrorMessage(query.error),
        }
      }
      onRetry={query.refetch}
    />
  );

  return (
    <SettingsScreen title={t('settings.audit.title')} isScrollable={false}>
      <RecordList
        filter={filter}
        toolbar={
          <SegmentedControl
            label={t('settings.audit.filter')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`settings.audit.categories.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        groups={groupByDate(query.data?.pages.flatMap(({ events }) => events) ?? [], timezone)}
        renderRecord={({ text, actorName, at, category }) => (
          <ListRow
            title={`${actorName ?? t('settings.audit.partnerActor')} · ${formatTime(at, timezone)}`}
            subtitle={text}
            leading={<IconTile icon={CATEGORY_ICONS[category]} />}
          />
        )}
        emptyState={emptyState}
        footer={
          query.hasNextPage ? (
            <Button
              label={t(query.isFetchNextPageError ? 'common.retry' : 'settings.audit.showOlder')}
              variant="secondary"
              isLoading={query.isFetchingNextPage}
              isDisabled={!isOnline}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
      />
    </SettingsScreen>
  );
}
