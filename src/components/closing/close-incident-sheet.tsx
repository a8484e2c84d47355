import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SectionLabel } from '@/components/ui/section-label';
import { closeIncident } from '@/domain/closing/close-incident';
import { listOpenItems } from '@/domain/closing/open-items';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

const OPEN_ITEM_STYLES = {
  mayday: { icon: Siren, tone: 'danger', tabId: 'par' },
  missing: { icon: UserX, tone: 'danger', tabId: 'par' },
  hazardZone: { icon: TriangleAlert, tone: 'warning', tabId: 'tasks' },
  victims: { icon: HeartPulse, tone: 'warning', tabId: 'victims' },
} as const;

interface CloseIncidentSheetProps {
  onClose: () => void;
}

export function CloseIncidentSheet({ onClose }: CloseIncidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { selectTab } = useDashboard();
  const runCommand = useRunCommand();
  const openItems = useIncidentState(listOpenItems);
  const unitCount = useIncidentState((state) => listActiveUnits(state).length);
  const hasOpenItems = openItems.length > 0;
  const releaseText = unitCount > 0 ? `${t('incidents.close.release', { count: unitCount })} ` : '';

  return (
    <ConfirmSheet
      title={t('incidents.close.title')}
      message={releaseText + t('incidents.close.message')}
      confirmLabel={t(hasOpenItems ? 'incidents.close.confirmAnyway' : 'incidents.close.action')}
      isDestructive={hasOpenItems}
      onConfirm={() => {
        runCommand(closeIncident, undefined);
        onClose();
      }}
      onClose={onClose}
    >
      {hasOpenItems && (
        <View className="gap-2">
          <SectionLabel>{t('incidents.close.stillOpen')}</SectionLabel>
          {openItems.map(({ kind, names }) => {
            const { icon, tone, tabId } = OPEN_ITEM_STYLES[kind];
            const showItem = (): void => {
              selectTab(tabId);
              onClose();
            };
            return (
              <Banner
                key={kind}
                icon={icon}
                tone={tone}
                title={t(`incidents.close.open.${kind}`)}
                description={names.join(', ')}
                action={{ label: t('incidents.close.view'), onPress: showItem }}
              />
            );
          })}
        </View>
      )}
    </ConfirmSheet>
  );
}
