import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Preplan } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/common/empty-state';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { useAdapters } from '@/hooks/use-adapters';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { joinDetails } from '@/lib/join-details';

interface PlanDocumentProps {
  plan: Preplan;
}

function PlanDocument({ plan }: PlanDocumentProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useAdapters().pdfView;
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const uri = useStoreSelector(
    useFeatureStores().map.preplanFiles,
    (state) => state.planUris[plan.fileId],
  );
  const [hasFailed, setHasFailed] = useState(false);

  if (!uri) {
    return isOnline ? (
      <EmptyState
        icon={Download}
        title={t('preplans.viewer.downloading')}
        description={t('preplans.viewer.downloadingHint')}
      />
    ) : (
      <EmptyState
        icon={CloudOff}
        title={t('preplans.viewer.notStored')}
        description={t('preplans.viewer.notStoredHint')}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        isError
        title={t('preplans.viewer.failed')}
        description={t('preplans.viewer.failedHint')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <PdfView
      uri={uri}
      accessibilityLabel={t('preplans.viewer.document', { name: plan.name })}
      backgroundColor={colors.background}
      onError={() => setHasFailed(true)}
    />
  );
}

interface PlanViewerProps {
  plan: Preplan;
  onClose: () => void;
}

export function PlanViewer({ plan, onClose }: PlanViewerProps): ReactElement {
  const { t } = useTranslation();
  const details = [
    plan.address !== plan.name && plan.address,
    t('preplans.pageCount', { count: plan.itemCount }),
  ];
  return (
    <Sheet
      size="full"
      isScrollable={false}
      title={plan.name}
      subtitle={joinDetails(...details)}
      onClose={onClose}
    >
      {plan.hazardNote ? (
        <Banner variant="strip" tone="warning" icon={TriangleAlert} title={plan.hazardNote} />
      ) : null}
      <View className="flex-1 bg-background">
        <PlanDocument plan={plan} />
      </View>
    </Sheet>
  );
}
