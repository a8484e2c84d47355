import { useTranslation } from 'react-i18next';

import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useOverlays } from '@/hooks/use-map-data';
import { useStoreSelector } from '@/hooks/use-store-selector';

interface OfflineItem {
  id: 'hydrants' | 'plans' | 'districtMap';
  label: string;
  isStored: boolean;
}

function useHydrantItem(): OfflineItem {
  const { t } = useTranslation();
  const count = useStoreSelector(
    useFeatureStores().map.hydrants.store,
    ({ data }) => data?.hydrants.length,
  );
  if (count === undefined)
    return { id: 'hydrants', label: t('map.offline.hydrantsPending'), isStored: false };
  const label = count > 0 ? t('map.offline.hydrants', { count }) : t('map.offline.noHydrants');
  return { id: 'hydrants', label, isStored: count > 0 };
}

function usePlanItem(): OfflineItem {
  const { t } = useTranslation();
  const { preplans, preplanFiles } = useFeatureStores().map;
  const plans = useStoreSelector(preplans.store, ({ data }) =>
    data?.preplans.filter(({ kind }) => kind === 'plan'),
  );
  const storedCount = useStoreSelector(
    preplanFiles,
    ({ planUris }) => plans?.filter(({ fileId }) => fileId in planUris).length,
  );

  if (!plans) return { id: 'plans', label: t('map.offline.plansPending'), isStored: false };
  if (plans.length === 0) return { id: 'plans', label: t('map.offline.noPlans'), isStored: false };
  const isStored = storedCount === plans.length;
  const label = isStored
    ? t('map.offline.plans', { count: plans.length })
    : t('map.offline.somePlans', { storedCount, totalCount: plans.length });
  return { id: 'plans', label, isStored };
}

/** Either the downloaded base map or the department's own street overlay draws the district. */
function useDistrictMapItem(): OfflineItem {
  const { t } = useTranslation();
  const { districtStatus, districtProgress } = useStoreSelector(
    useFeatureStores().map.tiles,
    (state) => state,
  );
  const hasStreets = useOverlays().some(({ type }) => type === 'streets');

  if (districtStatus === 'downloading') {
    return {
      id: 'districtMap',
      label: t('map.offline.districtDownloading', { percent: Math.round(districtProgress * 100) }),
      isStored: false,
    };
  }
  const isStored = districtStatus === 'stored' || hasStreets;
  return {
    id: 'districtMap',
    label: t(isStored ? 'map.offline.districtMap' : 'map.offline.noDistrictMap'),
    isStored,
  };
}

/** What this device holds for use with no signal. */
export function useOfflineItems(): OfflineItem[] {
  return [useHydrantItem(), usePlanItem(), useDistrictMapItem()];
}
