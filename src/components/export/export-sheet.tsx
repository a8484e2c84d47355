import { isAxiosError } from 'axios';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import type { ExportFormat } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useExport } from '@/hooks/use-export';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';

const FORMATS: readonly { format: ExportFormat; icon: IconComponent }[] = [
  { format: 'pdf', icon: FileText },
  { format: 'ics214', icon: ClipboardList },
  { format: 'xlsx', icon: FileSpreadsheet },
  { format: 'csv', icon: Table },
];

interface ExportSheetProps {
  onClose: () => void;
}

export function ExportSheet({ onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { incidentId, isSimulation, queuedCount } = useIncidentState((state) => ({
    incidentId: state.incidentId,
    isSimulation: state.incident.isSimulation,
    queuedCount: state.entries.filter(({ sequence }) => sequence === undefined).length,
  }));
  const { mutate, isPending, variables: requestedFormat, error } = useExport(incidentId);

  function describeError(failure: Error): string {
    if (!isAxiosError(failure)) return t('export.shareFailed');
    return getApiError(failure)?.status === 404
      ? t('export.notUploaded')
      : getErrorMessage(failure);
  }

  return (
    <Sheet title={t('export.title')} subtitle={t('export.subtitle')} onClose={onClose}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('export.offline.title')}
          description={t('export.offline.description')}
        />
      )}
      {queuedCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          title={t('export.queued', { count: queuedCount })}
          description={t('export.queuedDescription')}
        />
      )}
      {isOnline && error && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('export.failed')}
          description={describeError(error)}
        />
      )}
      <Card className="p-0">
        {FORMATS.map(({ format, icon }, index) => {
          const isPreparing = isPending && format === requestedFormat;
          return (
            <ListRow
              key={format}
              title={t(`export.formats.${format}.title`)}
              subtitle={
                isPreparing ? t('export.preparing') : t(`export.formats.${format}.description`)
              }
              leading={<IconTile icon={icon} tone="accent" />}
              trailing={isPreparing ? <Spinner tone="accent" /> : <Icon as={Share} tone="muted" />}
              hasDivider={index > 0}
              isSelected={isPreparing}
              isDisabled={!isPreparing && (!isOnline || isPending)}
              onPress={isPreparing ? undefined : () => mutate(format)}
            />
          );
        })}
      </Card>
      <Text variant="detail" tone="muted">
        {t('export.timeZone', { timezone: timezone.replaceAll('_', ' ') })}{' '}
        {isSimulation && t('export.simulation')}
      </Text>
    </Sheet>
  );
}
