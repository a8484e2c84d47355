import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreplanKind } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import { PREPLAN_ICONS, PREPLAN_KINDS } from './preplan-text';

interface UploadKindSheetProps {
  onSelect: (kind: PreplanKind) => void;
  onClose: () => void;
}

export function UploadKindSheet({ onSelect, onClose }: UploadKindSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet size="sm" title={t('preplans.chooseKind')} onClose={onClose}>
      <Card className="p-0">
        {PREPLAN_KINDS.map((kind, index) => (
          <ListRow
            key={kind}
            icon={PREPLAN_ICONS[kind]}
            title={t(`preplans.kinds.${kind}`)}
            subtitle={t(`preplans.kindHints.${kind}`)}
            hasDivider={index > 0}
            onPress={() => onSelect(kind)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
