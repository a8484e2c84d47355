import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Field } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { isLastAdmin } from '@/domain/settings/roster';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

import { InvitationSheet } from './invitation-sheet';

interface MemberAccessProps {
  memberId: string;
}

/** Invitation, password reset and deactivation. They apply at once, without the form's Save. */
export function MemberAccess({ memberId }: MemberAccessProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queueEdit = useQueueSettingsEdit();
  const members = useSettings((settings) => settings.members);
  const [openSheet, setOpenSheet] = useState<'invitation' | 'deactivation' | null>(null);
  const member = members.find(({ id }) => id === memberId);
  if (!member) return null;

  const { name, email, hasAccount } = member;
  const isOnlyAdmin = isLastAdmin(member, members);
  const closeSheet = (): void => setOpenSheet(null);

  function setIsActive(isActive: boolean): void {
    const summary = t('roster.editSummary', { name });
    if (
      queueEdit({
        action: 'update',
        collection: 'members',
        id: memberId,
        fields: { isActive },
        summary,
      })
    ) {
      closeSheet();
    }
  }

  return (
    <Field label={t('roster.access.title')}>
      {member.isActive ? (
        <Card className="p-0">
          <ListRow
            icon={hasAccount ? KeyRound : Send}
            title={t(hasAccount ? 'roster.access.resetPassword' : 'roster.access.invite')}
            subtitle={
              isOnline ? (email ?? t('roster.access.inviteHint')) : t('settings.needsConnection')
            }
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('invitation')}
          />
          <ListRow
            icon={UserX}
            title={t('roster.access.deactivate')}
            subtitle={isOnlyAdmin ? t('roster.lastAdmin') : undefined}
            tone={isOnlyAdmin ? 'muted' : 'danger'}
            trailing={null}
            hasDivider
            onPress={isOnlyAdmin ? undefined : () => setOpenSheet('deactivation')}
          />
        </Card>
      ) : (
        <Card className="p-0">
          <ListRow
            icon={UserCheck}
            title={t('roster.access.reactivate')}
            subtitle={t('roster.access.reactivateHint')}
            tone="accent"
            trailing={null}
            onPress={() => setIsActive(true)}
          />
        </Card>
      )}
      {openSheet === 'invitation' && <InvitationSheet member={member} onClose={closeSheet} />}
      <ConfirmSheet
        isOpen={openSheet === 'deactivation'}
        title={t('roster.access.deactivateTitle', { name })}
        message={t('roster.access.deactivateMessage')}
        confirmLabel={t('roster.access.deactivate')}
        isDestructive
        onConfirm={() => setIsActive(false)}
        onClose={closeSheet}
      />
    </Field>
  );
}
