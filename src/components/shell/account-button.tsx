import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Field } from '@/components/ui/form';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { joinDetails } from '@/lib/join-details';

import { SignOutButton } from './sign-out-button';
import { ThemeControl } from './theme-control';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const { member, department } = useSession();
  const platoonLabel = useSettings(
    ({ platoons }) =>
      platoons.find(({ assignments }) => assignments.some(({ memberId }) => memberId === member.id))
        ?.label,
  );
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        aria-label={t('shell.account.open', { name: member.name })}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-3 rounded-control p-1.5"
      >
        <Avatar name={member.name} />
        <View className="flex-1">
          <Text numberOfLines={1} className="font-bold">
            {member.name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {joinDetails(member.rank, platoonLabel) || member.email}
          </Text>
        </View>
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        size="sm"
        title={member.name}
        subtitle={joinDetails(member.rank, department.name)}
      >
        <Field label={t('shell.theme.label')}>
          <ThemeControl />
        </Field>
        <SignOutButton />
      </Sheet>
    </>
  );
}
