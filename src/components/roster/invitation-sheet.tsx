import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { type Invitation, inviteMember, type Member } from '@/api/generated';
import { zInvitationRequest } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { OneTimeCodeSheet } from '@/components/settings/one-time-code-sheet';
import { TextField } from '@/components/ui/form';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';

const schema = z.object({ email: withTrim(zInvitationRequest.shape.email) });

interface InvitationSheetProps {
  member: Member;
  onClose: () => void;
}

/** Issues the one-time code that invites a member or resets their password. */
export function InvitationSheet({ member, onClose }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const departmentName = useSettings(({ department }) => department.name);
  const [invitation, setInvitation] = useState<(Invitation & { email: string }) | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(t, schema, { email: t('roster.invitation.emailInvalid') }),
    defaultValues: { email: member.email ?? '' },
  });
  const { id, name, hasAccount } = member;
  const title = t(hasAccount ? 'roster.invitation.resetTitle' : 'roster.invitation.title', {
    name,
  });

  const createCode = handleSubmit(async (body) => {
    try {
      const { data } = await inviteMember({ client: apiClient, path: { id }, body });
      setInvitation({ ...data, ...body });
    } catch (error) {
      const isInUse = getApiError(error)?.code === 'emailInUse';
      setError('email', {
        message: isInUse ? t('roster.invitation.emailInUse') : getErrorMessage(error),
      });
    }
  });

  if (invitation) {
    const { code, expiresAt, email } = invitation;
    return (
      <OneTimeCodeSheet
        title={title}
        code={code}
        expiresAt={expiresAt}
        instructions={t('roster.invitation.instructions', { name, email })}
        shareMessage={t('roster.invitation.shareMessage', { departmentName, code, email })}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      title={title}
      size="sm"
      submitLabel={t('roster.invitation.createCode')}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={createCode}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label={t('roster.invitation.email')}
        hint={t(hasAccount ? 'roster.invitation.resetHint' : 'roster.invitation.hint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={member.email === null}
        returnKeyType="done"
        onSubmitEditing={() => createCode()}
      />
    </FormSheet>
  );
}
