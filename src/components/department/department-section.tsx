import Building2 from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useLayout } from '@/hooks/use-layout';
import { useSettings } from '@/hooks/use-settings';

import { DepartmentSheet } from './department-sheet';
import { SetupList } from './setup-list';

export function DepartmentSection(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const department = useSettings((settings) => settings.department);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = useIsAdmin() ? () => setIsEditing(true) : undefined;
  const subscriptionState = department.subscriptionActive ? 'Active' : 'Inactive';

  return (
    <SettingsScreen title={t('settings.department.title')}>
      {isTablet && <SetupList />}
      <SettingsGroup title={t('settings.department.details')}>
        <ListRow
          icon={Building2}
          title={t('settings.department.name')}
          subtitle={department.name}
          onPress={openEditor}
        />
        <ListRow
          icon={Clock}
          title={t('settings.department.timezone')}
          subtitle={department.timezone.replace(/_/g, ' ')}
          hasDivider
          onPress={openEditor}
        />
      </SettingsGroup>
      <SettingsGroup
        title={t('settings.department.subscription')}
        hint={t(`settings.department.subscription${subscriptionState}Hint`)}
      >
        <ListRow
          icon={ShieldCheck}
          title={t('settings.department.subscriptionName')}
          trailing={
            <Badge
              label={t(`settings.department.subscription${subscriptionState}`)}
              tone={department.subscriptionActive ? 'success' : 'danger'}
            />
          }
        />
      </SettingsGroup>
      {isEditing && <DepartmentSheet department={department} onClose={() => setIsEditing(false)} />}
    </SettingsScreen>
  );
}
