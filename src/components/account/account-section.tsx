import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertSettings } from '@/components/alerts/alert-settings';
import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { SignOutButton } from '@/components/shell/sign-out-button';
import { ThemeControl } from '@/components/shell/theme-control';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';

import { DeviceList } from './device-list';
import { PasswordSheet } from './password-sheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { name, rank, email, role } = useSession().member;
  const isOnline = useIsOnline();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <SettingsScreen title={t('settings.account.title')} isPersonal>
      <Card className="p-0">
        <ListRow
          title={name}
          subtitle={[rank, email].filter(Boolean).join('\n')}
          leading={<Avatar name={name} />}
          trailing={<Badge label={t(`roster.roles.${role}`)} tone="accent" />}
        />
        <ListRow
          icon={KeyRound}
          title={t('settings.account.password.change')}
          subtitle={t(isOnline ? 'settings.account.password.hint' : 'settings.needsConnection')}
          isDisabled={!isOnline}
          hasDivider
          onPress={() => setIsChangingPassword(true)}
        />
      </Card>
      <SettingsGroup title={t('settings.account.appearance')} isPadded>
        <ThemeControl />
      </SettingsGroup>
      <SettingsGroup title={t('settings.account.alerts')} isPadded>
        <AlertSettings />
      </SettingsGroup>
      <SettingsGroup title={t('settings.account.devices.title')}>
        <DeviceList />
      </SettingsGroup>
      <SignOutButton />
      {isChangingPassword && <PasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </SettingsScreen>
  );
}
