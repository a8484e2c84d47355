import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preplan } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';

import { PlanViewer } from './plan-viewer';
import { PreplanDeleteSheet } from './preplan-delete-sheet';
import { PreplanEditSheet } from './preplan-edit-sheet';
import { formatPreplanSummary } from './preplan-text';

interface PreplanActionsSheetProps {
  preplan: Preplan;
  onReplace: () => void;
  onClose: () => void;
}

/** What an admin can do with an uploaded file. */
export function PreplanActionsSheet({
  preplan,
  onReplace,
  onClose,
}: PreplanActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { department } = useSession();
  const isOffline = !useIsOnline();
  const [action, setAction] = useState<'view' | 'edit' | 'delete' | null>(null);
  const closeAction = (): void => setAction(null);
  const { kind } = preplan;

  return (
    <Sheet
      size="sm"
      title={preplan.name}
      subtitle={formatPreplanSummary(t, preplan, department.timezone)}
      onClose={onClose}
    >
      {isOffline && <Banner tone="warning" title={t('preplans.offline')} />}
      <Card className="p-0">
        {kind === 'plan' && (
          <ListRow icon={Eye} title={t('preplans.view')} onPress={() => setAction('view')} />
        )}
        {kind !== 'hydrants' && (
          <ListRow
            icon={Pencil}
            title={t('preplans.editDetails')}
            hasDivider={kind === 'plan'}
            isDisabled={isOffline}
            onPress={() => setAction('edit')}
          />
        )}
        <ListRow
          icon={Upload}
          title={t('preplans.replace')}
          hasDivider={kind !== 'hydrants'}
          isDisabled={isOffline}
          onPress={onReplace}
        />
        <ListRow
          icon={Trash2}
          title={t('common.delete')}
          tone="danger"
          hasDivider
          trailing={null}
          isDisabled={isOffline}
          onPress={() => setAction('delete')}
        />
      </Card>
      {action === 'view' && <PlanViewer plan={preplan} onClose={closeAction} />}
      {action === 'edit' && <PreplanEditSheet preplan={preplan} onClose={closeAction} />}
      {action === 'delete' && <PreplanDeleteSheet preplan={preplan} onClose={closeAction} />}
    </Sheet>
  );
}
