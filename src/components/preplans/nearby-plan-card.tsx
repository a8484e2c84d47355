import type { ReactElement } from 'react';

import { MAP_STYLES } from '@/components/map/map-styles';
import { Card } from '@/components/ui/card';

import { NearbyPlanButton } from './nearby-plan-button';
import { useNearbyPlans } from './use-nearby-plans';

interface NearbyPlanCardProps {
  isCompact?: boolean;
}

/** The building plan nearest the incident, on the Map tab. */
export function NearbyPlanCard({ isCompact }: NearbyPlanCardProps): ReactElement | null {
  const [nearbyPlan] = useNearbyPlans();
  if (!nearbyPlan) return null;
  return (
    <Card className="max-w-full p-0" style={MAP_STYLES.floating}>
      <NearbyPlanButton nearbyPlan={nearbyPlan} isCompact={isCompact} />
    </Card>
  );
}
