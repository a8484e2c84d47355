import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/form';
import { Input, type InputProps } from '@/components/ui/input';

const MAX_NOTE_LENGTH = 200;

type MarkerNoteInputProps = Pick<
  InputProps,
  'value' | 'onChangeText' | 'autoFocus' | 'onSubmitEditing'
>;

export function MarkerNoteInput(props: MarkerNoteInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('map.add.note')}>
      <Input
        label={t('map.add.note')}
        placeholder={t('map.add.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        {...props}
      />
    </Field>
  );
}
