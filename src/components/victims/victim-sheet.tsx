import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ChoiceField, TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { listActiveUnits, listReleasedUnits } from '@/domain/units/unit-summary';
import {
  addVictim,
  NEW_VICTIM,
  pickChangedDetails,
  updateVictim,
  type VictimDetails,
} from '@/domain/victims/victim-commands';
import {
  getNextTag,
  listVictims,
  TRIAGE_LEVELS,
  type Victim,
  VICTIM_STATUSES,
} from '@/domain/victims/victims';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { TriagePicker } from './triage-picker';

const TAG_MAX_LENGTH = 20;
const TEXT_MAX_LENGTH = 200;

interface VictimSheetProps {
  /** Omit it to add a victim. */
  victim?: Victim;
  onClose: () => void;
}

export function VictimSheet({ victim, onClose }: VictimSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const victims = useIncidentState(listVictims);
  const nextTag = useIncidentState(getNextTag);
  const [initialDetails] = useState<VictimDetails>(() => {
    const { tag, triage, status, location, destination, unitOnSceneId } = victim ?? {
      ...NEW_VICTIM,
      tag: nextTag,
    };
    return { tag, triage, status, location, destination, unitOnSceneId };
  });
  const units = useIncidentState((state) => [
    ...listActiveUnits(state),
    ...listReleasedUnits(state).filter(({ id }) => id === initialDetails.unitOnSceneId),
  ]);

  function isTagFree(tag: string): boolean {
    return (
      tag === victim?.tag ||
      victims.every(
        (other) => other.id === victim?.id || other.tag.toUpperCase() !== tag.toUpperCase(),
      )
    );
  }

  const schema = z.object({
    tag: z
      .string()
      .trim()
      .min(1, t('victims.form.tagRequired'))
      .refine(isTagFree, t('victims.duplicateTag')),
    triage: z.enum(TRIAGE_LEVELS).nullable(),
    status: z.enum(VICTIM_STATUSES),
    location: z.string().trim(),
    destination: z.string().trim(),
    unitOnSceneId: z.string().nullable(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialDetails,
  });

  const submitVictim = handleSubmit((details) => {
    if (!victim) {
      if (runCommand(addVictim, details)) onClose();
      return;
    }
    // Only edited fields are sent: another device may have changed the others since opening.
    const edits = pickChangedDetails(initialDetails, details);
    const hasChanges = Object.keys(pickChangedDetails(victim, edits)).length > 0;
    if (!hasChanges || runCommand(updateVictim, { victimId: victim.id, ...edits })) onClose();
  });

  return (
    <Sheet
      size="lg"
      title={victim ? t('victims.edit', { label: victim.label }) : t('victims.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={formState.isSubmitting}
          className="flex-1"
          onPress={submitVictim}
        />
      }
    >
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="tag"
          label={t('victims.form.tag')}
          maxLength={TAG_MAX_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
        <TextField
          control={control}
          name="location"
          label={t('victims.form.location')}
          placeholder={t('victims.form.locationPlaceholder')}
          maxLength={TEXT_MAX_LENGTH}
          className="flex-[2]"
        />
      </View>
      <Controller
        control={control}
        name="triage"
        render={({ field }) => <TriagePicker value={field.value} onChange={field.onChange} />}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('victims.form.status')}
        options={VICTIM_STATUSES.map((value) => ({ value, label: t(`victims.status.${value}`) }))}
      />
      {units.length > 0 && (
        <ChoiceField
          control={control}
          name="unitOnSceneId"
          label={t('victims.form.unit')}
          options={[
            { value: null, label: t('victims.form.noUnit') },
            ...units.map(({ id, callSign }) => ({ value: id, label: callSign })),
          ]}
        />
      )}
      <TextField
        control={control}
        name="destination"
        label={t('victims.form.destination')}
        placeholder={t('victims.form.destinationPlaceholder')}
        maxLength={TEXT_MAX_LENGTH}
        autoCapitalize="words"
      />
    </Sheet>
  );
}
