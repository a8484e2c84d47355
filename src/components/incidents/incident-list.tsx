import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flame from 'lucide-react-native/icons/flame';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { useScreenPadding } from '@/components/common/screen';
import { SetupList } from '@/components/department/setup-list';
import { Banner } from '@/components/ui/banner';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonList } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import type { IncidentState } from '@/domain/log/types';
import { useIncidentList } from '@/hooks/use-incident-list';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLayout } from '@/hooks/use-layout';

import { ActiveIncidentCard } from './active-incident-card';
import { ClosedIncidentRow } from './closed-incident-row';

/** A new incident must appear at the top instead of above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

export function openIncident(incidentId: string): void {
  router.navigate(`/incidents/${incidentId}`);
}

interface ActiveIncidentsProps {
  states: readonly IncidentState[];
}

function ActiveIncidents({ states }: ActiveIncidentsProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    <View className="gap-1.5 pb-5">
      <SectionLabel className="pb-1">
        {t('incidents.active', { count: states.length })}
      </SectionLabel>
      <View className="-mx-1.5 flex-row flex-wrap">
        {states.map((state) => (
          <View key={state.incidentId} className={isTablet ? 'w-1/2 p-1.5' : 'w-full p-1.5'}>
            <ActiveIncidentCard state={state} onPress={() => openIncident(state.incidentId)} />
          </View>
        ))}
      </View>
    </View>
  );
}

interface IncidentListProps {
  search: string;
}

export function IncidentList({ search }: IncidentListProps): ReactElement {
  const { t } = useTranslation();
  const paddingHorizontal = useScreenPadding();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { activeStates, closedIncidents, isLoading, hasError, loadMore, retry } =
    useIncidentList(search);
  const retryAction = { label: t('common.retry'), onPress: retry };

  if (activeStates.length === 0 && closedIncidents.length === 0) {
    if (isLoading) {
      return (
        <View className="pt-2" style={{ paddingHorizontal }}>
          <SkeletonList />
        </View>
      );
    }
    if (hasError) {
      return (
        <EmptyState
          isError
          icon={isOnline ? undefined : CloudOff}
          title={t('incidents.loadFailed')}
          description={t(isOnline ? 'common.errors.server' : 'common.errors.unreachable')}
          action={{ ...retryAction, icon: RotateCw }}
        />
      );
    }
    return search ? (
      <EmptyState
        icon={SearchX}
        title={t('incidents.noMatches.title')}
        description={t('incidents.noMatches.description', { search })}
      />
    ) : (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingTop: 4 }}>
        <EmptyState icon={Flame} title={t('incidents.empty')} />
        <View className="w-full max-w-2xl self-center pb-6">
          <SetupList />
        </View>
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={closedIncidents}
      keyExtractor={({ id }) => id}
      // The first row is 1 pt taller, and its height must not become the estimate for the others.
      getItemType={(_incident, index) => (index === 0 ? 'first' : 'other')}
      contentContainerStyle={{ paddingHorizontal, paddingTop: 8, paddingBottom: 12 }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // A hidden list has no height, so it is always at its end and would load every page.
      onEndReached={isFocused ? loadMore : undefined}
      ListHeaderComponent={
        <>
          {activeStates.length > 0 && <ActiveIncidents states={activeStates} />}
          {closedIncidents.length > 0 && (
            <SectionLabel className="pb-3.5">{t('incidents.closed')}</SectionLabel>
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <ClosedIncidentRow
          incident={item}
          isFirst={index === 0}
          isLast={index === closedIncidents.length - 1}
          onPress={() => openIncident(item.id)}
        />
      )}
      ListFooterComponent={
        <View className="pt-3">
          {isLoading && <Spinner />}
          {hasError && !isLoading && (
            <Banner
              tone="warning"
              icon={CloudOff}
              title={t('incidents.olderFailed')}
              action={retryAction}
            />
          )}
        </View>
      }
    />
  );
}
