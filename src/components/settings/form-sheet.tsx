import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

interface FormSheetProps extends Omit<ComponentProps<typeof Sheet>, 'footer' | 'isOpen'> {
  submitLabel?: string;
  isSubmitting?: boolean;
  onSubmit: () => unknown;
  /** A button beside the submit button, such as Delete. */
  secondaryAction?: Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'onPress'>;
}

export function FormSheet({
  submitLabel,
  isSubmitting,
  onSubmit,
  secondaryAction,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      footer={
        <>
          {secondaryAction && (
            <Button variant="destructive" className="flex-1" {...secondaryAction} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            className="flex-1"
            onPress={() => void onSubmit()}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
