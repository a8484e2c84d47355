import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { ARRIVAL_STATUSES, type ArrivalStatus } from '@/domain/units/add-units';

interface ArrivalStatusControlProps {
  value: ArrivalStatus;
  onChange: (status: ArrivalStatus) => void;
}

export function ArrivalStatusControl(props: ArrivalStatusControlProps): ReactElement {
  const { t } = useTranslation();
  const options = ARRIVAL_STATUSES.map((value) => ({ value, label: t(`board.status.${value}`) }));
  return <SegmentedControl label={t('board.sheet.status')} options={options} {...props} />;
}
