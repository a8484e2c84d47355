import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemeControl } from '@/components/shell/theme-control';
import { GuideHighlight } from '@/components/simulator/guide-highlight';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { useDashboard } from './dashboard-context';
import { SlotList } from './slot-list';
import type { MenuItem } from './types';

interface MenuRowProps {
  item: MenuItem;
  onPress: () => void;
}

function MenuRow({ item, onPress }: MenuRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { useIsVisible = (): boolean => true } = item;
  const isVisible = useIsVisible();
  if (!isVisible) return null;
  return (
    <ListRow
      title={t(item.labelKey)}
      icon={item.icon}
      tone={item.tone}
      hasDivider
      onPress={onPress}
    />
  );
}

export function DashboardMenu(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isTablet } = useLayout();
  const { registry } = useDashboard();
  const incidentId = useIncidentState((state) => state.incidentId);
  const [isOpen, setIsOpen] = useState(false);
  const [openItem, setOpenItem] = useState<MenuItem | null>(null);

  function chooseItem(item: MenuItem): void {
    setIsOpen(false);
    if ('getHref' in item) router.push(item.getHref(incidentId));
    else setOpenItem(item);
  }

  return (
    <>
      <View>
        <IconButton
          icon={Ellipsis}
          label={t('dashboard.menu')}
          variant={isTablet ? 'secondary' : 'ghost'}
          onPress={() => setIsOpen(true)}
        />
        <GuideHighlight controls={['menu']} />
      </View>
      <Sheet isOpen={isOpen} size="sm" title={t('dashboard.menu')} onClose={() => setIsOpen(false)}>
        <ThemeControl />
        {!isTablet && <SlotList slots={registry.headerToggles} />}
        <View className="-mx-5 -mb-4">
          {registry.menuItems.map((item) => (
            <MenuRow key={item.id} item={item} onPress={() => chooseItem(item)} />
          ))}
        </View>
      </Sheet>
      {openItem && 'Sheet' in openItem && <openItem.Sheet onClose={() => setOpenItem(null)} />}
    </>
  );
}
