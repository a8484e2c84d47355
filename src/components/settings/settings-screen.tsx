import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Screen, useScreenPadding } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import type { IconComponent } from '@/components/ui/icon';
import { SkeletonList } from '@/components/ui/skeleton';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useLayout } from '@/hooks/use-layout';
import { useSettingsStatus } from '@/hooks/use-settings-status';

function SettingsFallback(): ReactElement {
  const { t } = useTranslation();
  const status = useSettingsStatus();
  const { refresh } = useDepartmentServices().settings;
  const paddingHorizontal = useScreenPadding();
  return status === 'error' ? (
    <EmptyState
      isError
      title={t('settings.loadError.title')}
      description={t('settings.loadError.description')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: refresh }}
    />
  ) : (
    <View style={{ paddingHorizontal }}>
      <SkeletonList />
    </View>
  );
}

interface SettingsScreenProps {
  title: string;
  subtitle?: string;
  /** The main button, for admins only: at the bottom on a phone or with enlarged text. */
  action?: { label: string; icon?: IconComponent; isDisabled?: boolean; onPress: () => void };
  /** Pass false for content that scrolls itself, such as a `RecordList`. */
  isScrollable?: boolean;
  /** For the member's own settings, which every role can edit and which need no download. */
  isPersonal?: boolean;
  /** Shows Back on a tablet too, for a screen below a section. */
  onBack?: () => void;
  children: ReactNode;
}

export function SettingsScreen({
  title,
  subtitle,
  action,
  isScrollable = true,
  isPersonal = false,
  onBack,
  children,
}: SettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isAdmin = useIsAdmin();
  const status = useSettingsStatus();
  const isActionInHeader = useFontScale() === 1 && isTablet;
  const isReady = isPersonal || status === 'ready';
  const button = action && isAdmin && isReady ? <Button icon={Plus} {...action} /> : null;

  return (
    <Screen
      title={title}
      subtitle={isAdmin || isPersonal ? subtitle : t('settings.viewOnly')}
      onBack={onBack ?? (isTablet ? undefined : () => router.dismissTo('/settings'))}
      actions={isActionInHeader && button}
      footer={!isActionInHeader && button}
      isScrollable={isScrollable && isReady}
    >
      {isReady ? children : <SettingsFallback />}
    </Screen>
  );
}
