import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { findShareToken } from '@/domain/sharing/share-link';

interface OpenLinkSheetProps {
  onOpen: (token: string) => void;
  onClose: () => void;
}

export function OpenLinkSheet({ onOpen, onClose }: OpenLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = z
    .object({
      link: z
        .string()
        .transform(findShareToken)
        .pipe(z.string(t('sharing.openLink.invalid'))),
    })
    .transform(({ link }) => ({ token: link }));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { link: '' },
  });
  const submitLink = handleSubmit(({ token }) => {
    onClose();
    onOpen(token);
  });

  return (
    <Sheet
      title={t('sharing.openLink.title')}
      size="sm"
      onClose={onClose}
      footer={
        <Button
          label={t('sharing.openLink.submit')}
          className="flex-1"
          onPress={() => void submitLink()}
        />
      }
    >
      <TextField
        control={control}
        name="link"
        label={t('sharing.openLink.label')}
        hint={t('sharing.openLink.hint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        returnKeyType="go"
        onSubmitEditing={() => void submitLink()}
      />
    </Sheet>
  );
}
