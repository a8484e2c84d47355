import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { listNearbyPlans, type NearbyPlan } from '@/domain/map/nearby-plans';
import { useIncidentState } from '@/hooks/use-incident-state';
import { usePreplans } from '@/hooks/use-map-data';
import { useScenePosition } from '@/hooks/use-scene-position';
import { toRoundedFeet } from '@/lib/geo/distance';
import { joinDetails } from '@/lib/join-details';

export function useNearbyPlans(): NearbyPlan[] {
  const preplans = usePreplans();
  const position = useScenePosition();
  const address = useIncidentState(({ incident }) => incident.address);
  return useMemo(
    () => listNearbyPlans(preplans, { address, position }),
    [preplans, address, position],
  );
}

/** A neighbor's plan says how far away it is, so its hazards are not taken for this building's. */
export function formatNearbyPlan(
  t: TFunction,
  { plan, meters }: NearbyPlan,
): { title: string; detail: string } {
  return {
    title:
      meters === null
        ? t('preplans.nearby.here', { name: plan.name })
        : t('preplans.nearby.away', { name: plan.name, feet: toRoundedFeet(meters) }),
    detail: joinDetails(plan.hazardNote, t('preplans.pageCount', { count: plan.itemCount })),
  };
}
