import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { NearbyPlan } from '@/domain/map/nearby-plans';
import { useLayout } from '@/hooks/use-layout';

import { PlanViewer } from './plan-viewer';
import { formatNearbyPlan } from './use-nearby-plans';

interface NearbyPlanButtonProps {
  nearbyPlan: NearbyPlan;
  /** Shows only the icon and one word, for a map with little room. */
  isCompact?: boolean;
}

/** Names a plan and its hazards, and opens it. */
export function NearbyPlanButton({ nearbyPlan, isCompact }: NearbyPlanButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { title, detail } = formatNearbyPlan(t, nearbyPlan);
  const openPlan = (): void => setIsOpen(true);
  return (
    <>
      {isCompact ? (
        <Pressable
          aria-label={`${title}, ${detail}`}
          className="min-h-[50px] flex-row items-center gap-1.5 px-2.5"
          onPress={openPlan}
        >
          <Icon as={FileText} size={22} tone="warning" />
          <Text maxFontSizeMultiplier={1.2} className="font-bold">
            {t('preplans.nearby.short')}
          </Text>
        </Pressable>
      ) : (
        <Pressable
          className="min-h-14 shrink grow flex-row items-center gap-3 px-3.5 py-2"
          onPress={openPlan}
        >
          <Icon as={FileText} size={22} tone="warning" />
          <View className="shrink grow">
            <Text numberOfLines={1} className="font-bold">
              {title}
            </Text>
            <Text variant="detail" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          </View>
          {isTablet && <Icon as={ChevronRight} />}
        </Pressable>
      )}
      {isOpen && <PlanViewer plan={nearbyPlan.plan} onClose={() => setIsOpen(false)} />}
    </>
  );
}
