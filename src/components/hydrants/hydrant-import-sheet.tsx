import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '@/adapters/document-picker/types';
import { getPermanentError } from '@/api/errors';
import { previewHydrants } from '@/api/generated/sdk.gen';
import type { ColumnMapping, Preplan } from '@/api/generated/types.gen';
import { buildUploadOptions } from '@/api/upload';
import { EmptyState } from '@/components/common/empty-state';
import { UploadProgress } from '@/components/preplans/upload-progress';
import { UploadReportSheet } from '@/components/preplans/upload-report-sheet';
import { useUploadErrorMessage } from '@/components/preplans/use-upload-error-message';
import { useUploadPreplan } from '@/components/preplans/use-upload-preplan';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/hooks/use-services';

import { ColumnMappingList } from './column-mapping-list';
import { countImportable, ImportSummary } from './import-summary';

const MAX_NAME_LENGTH = 120;

interface HydrantImportSheetProps {
  uploadId: string;
  document: PickedDocument;
  replacedPreplan?: Preplan;
  onChooseFile: () => void;
  onClose: () => void;
}

/** Previews a hydrant file, imports it on confirmation, and then reports what was skipped. */
export function HydrantImportSheet({
  uploadId,
  document,
  replacedPreplan,
  onChooseFile,
  onClose,
}: HydrantImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const getErrorMessage = useUploadErrorMessage();
  const { upload, progress } = useUploadPreplan();
  const [editedMapping, setEditedMapping] = useState<ColumnMapping>();
  const [isUntestedChecked, setIsUntestedChecked] = useState(false);
  const [previewProgress, setPreviewProgress] = useState(0);
  const fileFields = {
    file: document.formPart,
    mapping: editedMapping && JSON.stringify(editedMapping),
  };

  const previewQuery = useQuery({
    queryKey: ['hydrantPreview', uploadId, editedMapping],
    queryFn: async ({ signal }) =>
      (
        await previewHydrants({
          client: apiClient,
          body: fileFields,
          signal,
          ...buildUploadOptions(setPreviewProgress),
        })
      ).data,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  const preview = previewQuery.data;
  const allowMissingFlow = isUntestedChecked && Boolean(preview?.canImportUntested);
  const importableCount =
    preview && !previewQuery.isFetching ? countImportable(preview, allowMissingFlow) : 0;

  function importFile(): void {
    upload.mutate({
      ...fileFields,
      kind: 'hydrants',
      name: document.name.slice(0, MAX_NAME_LENGTH),
      allowMissingFlow: allowMissingFlow ? 'true' : 'false',
      replacesId: replacedPreplan?.id,
    });
  }

  if (upload.data && preview)
    return <UploadReportSheet result={upload.data} format={preview.format} onClose={onClose} />;

  return (
    <Sheet
      title={t('hydrants.import.title')}
      subtitle={document.name}
      isDirty={editedMapping !== undefined}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('preplans.chooseAnother')}
            isDisabled={upload.isPending}
            className="max-w-[50%]"
            onPress={onChooseFile}
          />
          <Button
            label={
              importableCount > 0
                ? t('hydrants.import.confirm', { count: importableCount })
                : t('hydrants.import.action')
            }
            isDisabled={importableCount === 0}
            isLoading={upload.isPending}
            className="flex-1"
            onPress={importFile}
          />
        </>
      }
      onClose={onClose}
    >
      {previewQuery.isFetching && (
        <UploadProgress progress={previewProgress} processingLabel={t('preplans.checking')} />
      )}
      {previewQuery.isError && !previewQuery.isFetching && (
        <EmptyState
          isError
          title={t('hydrants.import.unreadable')}
          description={getErrorMessage(previewQuery.error)}
          action={
            getPermanentError(previewQuery.error)
              ? undefined
              : { label: t('common.retry'), onPress: () => void previewQuery.refetch() }
          }
        />
      )}
      {upload.isPending && (
        <UploadProgress progress={progress} processingLabel={t('hydrants.import.saving')} />
      )}
      {upload.isError && (
        <Banner
          tone="danger"
          title={t('hydrants.import.failed')}
          description={getErrorMessage(upload.error)}
        />
      )}
      {preview && !upload.isPending && (
        <>
          {replacedPreplan && (
            <Banner
              tone="warning"
              title={t('hydrants.import.replaces', { name: replacedPreplan.name })}
              description={t('hydrants.import.replacesHint')}
            />
          )}
          {!previewQuery.isFetching && (
            <ImportSummary
              preview={preview}
              allowMissingFlow={allowMissingFlow}
              onAllowMissingFlowChange={setIsUntestedChecked}
            />
          )}
          <ColumnMappingList
            columns={preview.columns}
            mapping={editedMapping ?? preview.mapping}
            onChange={setEditedMapping}
          />
        </>
      )}
    </Sheet>
  );
}
