import Droplet from 'lucide-react-native/icons/droplet';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hydrant } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/common/empty-state';
import { formatHydrant } from '@/components/map/hydrant-text';
import { HydrantSymbol } from '@/components/map/pins/hydrant-symbol';
import { ResourceFallback } from '@/components/preplans/resource-fallback';
import { useUploadFlow } from '@/components/preplans/use-upload-flow';
import { NoMatches } from '@/components/settings/no-matches';
import { RecordList } from '@/components/settings/record-list';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { HYDRANT_FILTERS, type HydrantFilter, searchHydrants } from '@/domain/map/search-hydrants';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useIsOnline } from '@/hooks/use-is-online';
import { useHydrants } from '@/hooks/use-map-data';
import { formatPosition } from '@/lib/geo/position';
import { joinDetails } from '@/lib/join-details';

import { HydrantSheet } from './hydrant-sheet';

export function HydrantsSection(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const resource = useFeatureStores().map.hydrants;
  const hydrants = useHydrants();
  const { startUpload, uploadSheet } = useUploadFlow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HydrantFilter>('all');
  const [editedHydrant, setEditedHydrant] = useState<Hydrant | null>(null);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchHydrants(hydrants, deferredQuery, filter),
    [hydrants, deferredQuery, filter],
  );

  function renderHydrant(hydrant: Hydrant): ReactElement {
    return (
      <ListRow
        leading={<HydrantSymbol hydrant={hydrant} />}
        title={formatHydrant(t, hydrant)}
        subtitle={joinDetails(hydrant.address || formatPosition(hydrant), hydrant.comment)}
        tone={hydrant.isInService ? 'default' : 'danger'}
        onPress={isAdmin ? () => setEditedHydrant(hydrant) : undefined}
      />
    );
  }

  const filterOptions = HYDRANT_FILTERS.map((value) => ({
    value,
    label: t(`hydrants.filters.${value}`),
  }));
  return (
    <SettingsScreen
      title={t('hydrants.title')}
      subtitle={t(isOnline ? 'hydrants.subtitle' : 'hydrants.offline')}
      isScrollable={false}
      action={{
        label: t('hydrants.import.action'),
        icon: Upload,
        isDisabled: !isOnline,
        onPress: () => void startUpload('hydrants'),
      }}
    >
      <RecordList
        groups={[
          { title: t('preplans.hydrantCount', { count: matches.length }), records: matches },
        ]}
        renderRecord={renderHydrant}
        toolbar={
          hydrants.length > 0 && (
            <>
              <SearchInput label={t('hydrants.search')} value={query} onChangeText={setQuery} />
              <SegmentedControl
                label={t('hydrants.filter')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            </>
          )
        }
        emptyState={
          <ResourceFallback resource={resource} errorTitle={t('hydrants.loadError')}>
            {hydrants.length > 0 ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon={Droplet}
                title={t('hydrants.empty.title')}
                description={t(isAdmin ? 'hydrants.empty.admin' : 'map.noToken.noHydrants')}
              />
            )}
          </ResourceFallback>
        }
      />
      {editedHydrant && (
        <HydrantSheet hydrant={editedHydrant} onClose={() => setEditedHydrant(null)} />
      )}
      {uploadSheet}
    </SettingsScreen>
  );
}
