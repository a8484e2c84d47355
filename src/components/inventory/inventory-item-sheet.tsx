import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { InventoryItem } from '@/api/generated';
import { zInventoryItem } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import {
  createFormResolver,
  formatRangeError,
  withTrim,
} from '@/components/settings/form-validation';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MultiChoiceField, NumberField, TextField } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

const schema = zInventoryItem
  .omit({ id: true })
  .extend({ name: withTrim(zInventoryItem.shape.name) });

interface InventoryItemSheetProps {
  /** Omit it to add an item. */
  item?: InventoryItem;
  onClose: () => void;
}

export function InventoryItemSheet({ item, onClose }: InventoryItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const queueEdit = useQueueSettingsEdit();
  const partners = useSettings((settings) =>
    settings.partners.filter(({ status }) => status === 'active'),
  );
  const [id] = useState(() => item?.id ?? ids.createId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      name: t('inventory.form.nameRequired'),
      qty: formatRangeError(t, schema.shape.qty),
    }),
    defaultValues: item ?? { name: '', qty: 1, sharedWithDepartmentIds: [] },
  });
  const collection = 'inventoryItems';

  const saveItem = handleSubmit((values) => {
    const summary = t('inventory.editSummary', { name: values.name });
    const isQueued = queueEdit(
      item
        ? { action: 'update', collection, id, fields: pickChangedFields(item, values), summary }
        : { action: 'create', collection, record: { id, ...values }, summary },
    );
    if (isQueued) onClose();
  });

  function deleteItem(): void {
    const summary = t('inventory.deleteSummary', { name: item?.name });
    if (queueEdit({ action: 'delete', collection, id, summary })) onClose();
  }

  return (
    <FormSheet
      title={t(item ? 'inventory.form.editTitle' : 'inventory.form.addTitle')}
      isDirty={formState.isDirty}
      secondaryAction={
        item && { label: t('common.delete'), onPress: () => setIsConfirmingDelete(true) }
      }
      onSubmit={saveItem}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('inventory.form.name')}
        placeholder={t('inventory.form.nameExample')}
        autoFocus={!item}
        onNext={() => setFocus('qty')}
      />
      <NumberField control={control} name="qty" label={t('inventory.form.quantity')} />
      {partners.length > 0 ? (
        <MultiChoiceField
          control={control}
          name="sharedWithDepartmentIds"
          label={t('inventory.form.shareWith')}
          hint={t('inventory.form.shareHint')}
          options={partners.map(({ departmentId, name }) => ({ value: departmentId, label: name }))}
        />
      ) : (
        <Text variant="detail" tone="muted">
          {t('inventory.form.noPartners')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title={t('inventory.form.deleteTitle', { name: item?.name })}
        message={t('inventory.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteItem}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </FormSheet>
  );
}
