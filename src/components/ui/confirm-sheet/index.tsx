import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ConfirmSheetProps {
  isOpen?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Replaces "Cancel" where the action itself is a cancellation. */
  dismissLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** The caller closes the sheet, at once or when its request has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      size="sm"
      footer={
        <>
          <Button
            label={dismissLabel ?? t('common.cancel')}
            variant="secondary"
            className="shrink grow"
            onPress={sheetProps.onClose}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            className="shrink grow"
            onPress={onConfirm}
          />
        </>
      }
      {...sheetProps}
    >
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
