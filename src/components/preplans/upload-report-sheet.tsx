import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadResult } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

import { RowErrorList } from './row-error-list';

interface UploadReportSheetProps {
  result: UploadResult;
  format: 'csv' | 'geojson';
  onClose: () => void;
}

export function UploadReportSheet({
  result,
  format,
  onClose,
}: UploadReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { preplan, importedCount, failedCount, rowErrors } = result;
  const isHydrantFile = preplan.kind === 'hydrants';
  return (
    <Sheet
      title={t('preplans.report.title')}
      subtitle={preplan.name}
      footer={<Button label={t('common.done')} className="flex-1" onPress={onClose} />}
      onClose={onClose}
    >
      <Banner
        tone="success"
        icon={CircleCheck}
        title={t(isHydrantFile ? 'preplans.report.hydrants' : 'preplans.report.features', {
          count: importedCount,
        })}
        description={
          failedCount > 0
            ? t(isHydrantFile ? 'preplans.report.fixHint' : 'preplans.report.replaceHint')
            : undefined
        }
      />
      <RowErrorList
        title={t('preplans.report.skipped', { count: failedCount })}
        rowErrors={rowErrors}
        failedCount={failedCount}
        format={format}
      />
    </Sheet>
  );
}
