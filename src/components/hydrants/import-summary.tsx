import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HydrantPreview } from '@/api/generated/types.gen';
import { RowErrorList } from '@/components/preplans/row-error-list';
import { Banner } from '@/components/ui/banner';
import { Checkbox } from '@/components/ui/checkbox';

/** How many hydrants an import would save; 0 when the server would reject the file. */
export function countImportable(preview: HydrantPreview, allowMissingFlow: boolean): number {
  if (allowMissingFlow) return preview.validCount + preview.missingFlowCount;
  return preview.rejectionCode ? 0 : preview.validCount;
}

interface ImportSummaryProps {
  preview: HydrantPreview;
  allowMissingFlow: boolean;
  onAllowMissingFlowChange: (allowMissingFlow: boolean) => void;
}

export function ImportSummary({
  preview,
  allowMissingFlow,
  onAllowMissingFlowChange,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { rowCount, missingFlowCount, rejectionCode, format } = preview;
  const importableCount = countImportable(preview, allowMissingFlow);
  const failedCount = rowCount - preview.validCount - (allowMissingFlow ? missingFlowCount : 0);
  const rowErrors = preview.rowErrors.filter(
    ({ code }) => !allowMissingFlow || code !== 'missingFlow',
  );
  // Any other rejection has one cause, which a line for every row would only bury.
  const hasRowList = rejectionCode === null || rejectionCode === 'tooManyBadRows';

  return (
    <>
      {rejectionCode && importableCount === 0 ? (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('hydrants.import.rejected')}
          description={t(`preplans.fileErrors.${rejectionCode}`)}
        />
      ) : (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('hydrants.import.ready', { importableCount, count: rowCount })}
          description={t('hydrants.import.readyHint')}
        />
      )}
      {hasRowList && (
        <RowErrorList
          title={t('hydrants.import.problems', { count: failedCount })}
          rowErrors={rowErrors}
          failedCount={failedCount}
          format={format}
        />
      )}
      {preview.canImportUntested && (
        <Checkbox
          label={t('hydrants.import.untested')}
          description={t('hydrants.import.untestedHint', { count: missingFlowCount })}
          isChecked={allowMissingFlow}
          onChange={onAllowMissingFlowChange}
        />
      )}
    </>
  );
}
