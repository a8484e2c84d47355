import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zResourcePriority, zResourceRequestInput } from '@/api/generated/zod.gen';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChoiceField, StepperField, TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import type { ResourceRequestItem } from '@/domain/eoc/resource-requests';
import { useAdapters } from '@/hooks/use-adapters';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { SendNotice, useSendRestriction } from './send-notice';
import { useRequestActions } from './use-request-actions';

const COMMON_TYPES = [
  'engine',
  'ladder',
  'tender',
  'ambulance',
  'hazmat',
  'heavyEquipment',
  'shelter',
] as const;

const { shape } = zResourceRequestInput;
const schema = zResourceRequestInput
  .pick({ qty: true, priority: true, deliveryLocation: true, details: true })
  .required()
  .extend({ resourceType: withTrim(shape.resourceType) });

interface RequestFormSheetProps {
  draft?: ResourceRequestItem;
  onClose: () => void;
}

export function RequestFormSheet({ draft, onClose }: RequestFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const { isTablet } = useLayout();
  const { saveRequest } = useRequestActions();
  const canSend = useSendRestriction() === null;
  const address = useIncidentState(({ incident }) => incident.address);
  // One id for the life of the form, so that a double tap makes one request.
  const [id] = useState(() => draft?.id ?? ids.createId());
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createFormResolver(t, schema, { resourceType: t('eoc.form.resourceTypeRequired') }),
    defaultValues: {
      resourceType: draft?.resourceType ?? '',
      qty: draft?.qty ?? 1,
      priority: draft?.priority ?? 'urgent',
      deliveryLocation: draft?.deliveryLocation ?? address,
      details: draft?.details ?? '',
    },
  });
  const resourceType = useWatch({ control, name: 'resourceType' });

  function submitRequest(isDraft: boolean): void {
    void handleSubmit((values) => {
      if (saveRequest({ ...values, id, isDraft })) onClose();
    })();
  }

  return (
    <Sheet
      size="lg"
      title={t(draft ? 'eoc.form.editTitle' : 'eoc.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('eoc.form.saveDraft')}
            variant="secondary"
            className="flex-1"
            onPress={() => submitRequest(true)}
          />
          <Button
            label={t('eoc.form.send')}
            icon={Send}
            isDisabled={!canSend}
            className="flex-1"
            onPress={() => submitRequest(false)}
          />
        </>
      }
    >
      <SendNotice />
      <View className="gap-2">
        <TextField
          control={control}
          name="resourceType"
          label={t('eoc.form.resourceType')}
          placeholder={t('eoc.form.resourceTypePlaceholder')}
        />
        <View
          role="radiogroup"
          aria-label={t('eoc.form.commonTypes')}
          className="flex-row flex-wrap gap-2"
        >
          {COMMON_TYPES.map((type) => t(`eoc.resourceTypes.${type}`)).map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === resourceType}
              onPress={() =>
                setValue('resourceType', label, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </View>
      </View>
      <View className={isTablet ? 'flex-row flex-wrap gap-x-8 gap-y-4' : 'gap-4'}>
        <StepperField
          control={control}
          name="qty"
          label={t('eoc.form.qty')}
          min={shape.qty.minValue ?? 1}
          max={shape.qty.maxValue ?? 1}
        />
        <ChoiceField
          control={control}
          name="priority"
          label={t('eoc.form.priority')}
          options={zResourcePriority.options.map((value) => ({
            value,
            label: t(`eoc.priorities.${value}`),
          }))}
        />
      </View>
      <TextField control={control} name="deliveryLocation" label={t('eoc.form.deliveryLocation')} />
      <TextField control={control} name="details" label={t('eoc.form.details')} multiline />
    </Sheet>
  );
}
