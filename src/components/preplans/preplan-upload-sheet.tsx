import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '@/adapters/document-picker/types';
import type { Preplan, UploadResult } from '@/api/generated/types.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { useToastStore } from '@/hooks/use-toast-store';

import { PreplanFields } from './preplan-fields';
import {
  buildPreplanForm,
  createPreplanResolver,
  type PreplanForm,
  toUploadFields,
} from './preplan-form';
import { UploadProgress } from './upload-progress';
import { UploadReportSheet } from './upload-report-sheet';
import { useUploadErrorMessage } from './use-upload-error-message';
import { useUploadPreplan } from './use-upload-preplan';

interface PreplanUploadSheetProps {
  kind: 'plan' | 'overlay';
  document: PickedDocument;
  replacedPreplan?: Preplan;
  /** Keeps what has been typed. */
  onChooseFile: () => void;
  onClose: () => void;
}

export function PreplanUploadSheet({
  kind,
  document,
  replacedPreplan,
  onChooseFile,
  onClose,
}: PreplanUploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const getErrorMessage = useUploadErrorMessage();
  const { upload, progress } = useUploadPreplan();
  const { control, handleSubmit, formState } = useForm<PreplanForm>({
    defaultValues: buildPreplanForm(replacedPreplan, document.name),
    resolver: createPreplanResolver(t, kind),
  });

  function closeUnlessReporting({ preplan, failedCount }: UploadResult): void {
    if (failedCount > 0) return;
    showToast({ message: t('preplans.uploaded', { name: preplan.name }) });
    onClose();
  }

  function submitForm(form: PreplanForm): void {
    const body = {
      ...toUploadFields(form),
      kind,
      replacesId: replacedPreplan?.id,
      file: document.formPart,
    };
    upload.mutate(body, { onSuccess: closeUnlessReporting });
  }

  if (upload.data?.failedCount)
    return <UploadReportSheet result={upload.data} format="geojson" onClose={onClose} />;

  const hasFailed = upload.isError && upload.variables.file === document.formPart;
  return (
    <FormSheet
      title={t(`preplans.${replacedPreplan ? 'replaceTitles' : 'uploadTitles'}.${kind}`)}
      subtitle={document.name}
      isDirty={formState.isDirty}
      submitLabel={t('preplans.upload')}
      error={hasFailed ? `${t('preplans.notUploaded')} ${getErrorMessage(upload.error)}` : null}
      isSubmitting={upload.isPending}
      secondaryAction={{
        label: t('preplans.chooseAnother'),
        variant: 'secondary',
        onPress: onChooseFile,
      }}
      onSubmit={handleSubmit(submitForm)}
      onClose={onClose}
    >
      {upload.isPending && (
        <UploadProgress progress={progress} processingLabel={t('preplans.checking')} />
      )}
      <PreplanFields control={control} kind={kind} isNew={!replacedPreplan} />
    </FormSheet>
  );
}
