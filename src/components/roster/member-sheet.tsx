import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Member } from '@/api/generated';
import { zMember } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { SuggestionChips } from '@/components/settings/suggestion-chips';
import { ChoiceField, TextField } from '@/components/ui/form';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { isLastAdmin } from '@/domain/settings/roster';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';

import { MemberAccess } from './member-access';

const COMMON_RANKS = [
  'firefighter',
  'paramedic',
  'lieutenant',
  'captain',
  'battalionChief',
] as const;
const ROLES = ['member', 'officer', 'admin'] as const;

interface MemberSheetProps {
  /** Omit it to add a member. */
  member?: Member;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const { department } = useSession();
  const queueEdit = useQueueSettingsEdit();
  const isOnlyAdmin = useSettings(({ members }) => (member ? isLastAdmin(member, members) : false));
  const [id] = useState(() => member?.id ?? ids.createId());

  const schema = z.object({
    name: withTrim(zMember.shape.name),
    rank: withTrim(zMember.shape.rank),
    role: zMember.shape.role.refine(
      (role) => role === 'admin' || !isOnlyAdmin,
      t('roster.lastAdmin'),
    ),
  });
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    resolver: createFormResolver(t, schema, { name: t('roster.form.nameRequired') }),
    defaultValues: {
      name: member?.name ?? '',
      rank: member?.rank ?? '',
      role: member?.role ?? 'member',
    },
  });
  const [rank, role] = useWatch({ control, name: ['rank', 'role'] });

  const saveMember = handleSubmit((values) => {
    const summary = t('roster.editSummary', { name: values.name });
    const account = { departmentId: department.id, email: null, isActive: true, hasAccount: false };
    const isQueued = queueEdit(
      member
        ? {
            action: 'update',
            collection: 'members',
            id,
            fields: pickChangedFields(member, values),
            summary,
          }
        : {
            action: 'create',
            collection: 'members',
            record: { id, ...account, ...values },
            summary,
          },
    );
    if (isQueued) onClose();
  });

  return (
    <FormSheet
      title={t(member ? 'roster.form.editTitle' : 'roster.form.addTitle')}
      isDirty={formState.isDirty}
      onSubmit={saveMember}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('roster.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!member}
        onNext={() => setFocus('rank')}
      />
      <TextField control={control} name="rank" label={t('roster.form.rank')} />
      {!member?.rank && (
        <SuggestionChips
          label={t('roster.form.commonRanks')}
          options={COMMON_RANKS.map((key) => t(`roster.ranks.${key}`)).map((label) => ({
            label,
            value: label,
          }))}
          value={rank}
          onSelect={(value) => setValue('rank', value, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <ChoiceField
        control={control}
        name="role"
        label={t('roster.form.role')}
        hint={t(`roster.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`roster.roles.${value}`) }))}
      />
      {member && <MemberAccess memberId={id} />}
    </FormSheet>
  );
}
