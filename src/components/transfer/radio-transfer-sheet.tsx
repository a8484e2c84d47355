import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { listPeople } from '@/domain/staffing/people';
import { COMMANDER_NAME_MAX_LENGTH, recordRadioTransfer } from '@/domain/transfer/command-changes';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { formatMemberName } from '@/lib/member-name';

const SUGGESTION_COUNT = 8;

interface RadioTransferSheetProps {
  onClose: () => void;
  onRecorded: () => void;
}

export function RadioTransferSheet({ onClose, onRecorded }: RadioTransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const { role } = useSession().member;
  const { icMemberId, icName } = useIncidentState((state) => state.incident);
  const roster = useSettings(({ members }) =>
    members.filter(({ id, isActive }) => isActive && id !== icMemberId),
  );
  const sceneMemberIds = useIncidentState(
    (state) => new Set(listPeople(state).map((person) => person.memberId)),
  );
  const schema = z
    .object({
      name: z
        .string()
        .trim()
        .min(1, t('transfer.radio.required'))
        .max(COMMANDER_NAME_MAX_LENGTH, t('transfer.radio.tooLong')),
      memberId: z.string().nullable(),
    })
    .refine(({ name, memberId }) => memberId !== null || name !== icName, {
      path: ['name'],
      message: t('transfer.radio.unchanged'),
    });
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', memberId: null },
  });
  const [name, memberId] = useWatch({ control, name: ['name', 'memberId'] });

  // Editing the name after choosing a member makes it someone else's.
  const selectedMember = roster.find(
    (member) => member.id === memberId && formatMemberName(member) === name.trim(),
  );
  const search = name.trim().toLowerCase();
  const suggestions = roster
    .filter((member) =>
      search
        ? `${member.name} ${formatMemberName(member)}`.toLowerCase().includes(search)
        : member.role !== 'member',
    )
    .sort(
      (first, second) =>
        Number(sceneMemberIds.has(second.id)) - Number(sceneMemberIds.has(first.id)),
    )
    .slice(0, SUGGESTION_COUNT);

  const submitTransfer = handleSubmit((values) => {
    const input = { name: values.name, memberId: selectedMember?.id ?? null };
    // A member who has given up command can no longer take it back, so gets no Undo.
    if (runCommand(recordRadioTransfer, input, { hasToast: role !== 'member' })) onRecorded();
  });

  return (
    <Sheet
      title={t('transfer.radio.title')}
      subtitle={t('transfer.radio.subtitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('transfer.radio.submit')}
          isDisabled={formState.isSubmitting}
          className="flex-1"
          onPress={submitTransfer}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('transfer.radio.label')}
        hint={t('transfer.radio.hint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('transfer.radio.roster')}
          className="flex-row flex-wrap gap-2"
        >
          {suggestions.map((member) => (
            <Chip
              key={member.id}
              label={formatMemberName(member)}
              isSelected={member === selectedMember}
              onPress={() => {
                setValue('memberId', member.id);
                setValue('name', formatMemberName(member), { shouldValidate: true });
              }}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
