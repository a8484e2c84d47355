import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { hasOpenEmergency } from '@/domain/safety/emergency-alerts';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useStoreSelector } from '@/hooks/use-store-selector';

import { NearbyPlanButton } from './nearby-plan-button';
import { useNearbyPlans } from './use-nearby-plans';

/** Tells the IC on the Tasks tab that the building has a plan. The Map tab always shows it. */
export function NearbyPlanPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { activeTabId } = useDashboard();
  const incident = useIncidentState((state) => state.incident);
  const isEmergency = useIncidentState(hasOpenEmergency);
  const [nearbyPlan] = useNearbyPlans();
  const { dismissedKeys, dismissPrompt } = useStoreSelector(
    useFeatureStores().map.planPrompts,
    (state) => state,
  );

  const isRelevant = activeTabId === 'tasks' && incident.status === 'active' && !isEmergency;
  if (!nearbyPlan || !isRelevant) return null;
  const key = `${incident.id}/${nearbyPlan.plan.id}`;
  if (dismissedKeys.includes(key)) return null;

  return (
    <Card className="my-1.5 flex-row items-center p-0 pr-1">
      <NearbyPlanButton nearbyPlan={nearbyPlan} />
      <IconButton
        icon={X}
        tone="muted"
        label={t('preplans.nearby.dismiss')}
        onPress={() => dismissPrompt(key)}
      />
    </Card>
  );
}
