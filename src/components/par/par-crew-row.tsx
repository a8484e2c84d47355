import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ParRow } from '@/domain/par/current-par';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';
import { formatTimeWithSeconds } from '@/lib/time';

import { ParRowFrame } from './par-row-frame';

export interface ParRowActions {
  markAccounted(crewId: string): void;
  markMissing(crewId: string): void;
  openAnswer(row: ParRow): void;
}

interface PendingRowProps {
  row: ParRow;
  isOverdue: boolean;
  /** Absent on a read-only dashboard. */
  actions?: ParRowActions;
}

export function PendingRow({ row, isOverdue, actions }: PendingRowProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { id: crewId, name, division, group, lastNames } = row.crew;
  const hasNames = group !== 'noUnit' && (isTablet || !division);
  const detail = joinDetails(division?.name, hasNames && lastNames.join(', '));
  return (
    <ParRowFrame row={row} detail={detail} isOverdue={isOverdue}>
      {actions && (
        <>
          <Button
            label={t('par.missing')}
            aria-label={t('par.markMissing', { name })}
            variant="destructive"
            className="shrink grow px-2.5"
            onPress={() => actions.markMissing(crewId)}
          />
          <Button
            label={t('par.accounted')}
            aria-label={t('par.markAccounted', { name })}
            className="shrink grow px-2.5"
            onPress={() => actions.markAccounted(crewId)}
          />
        </>
      )}
    </ParRowFrame>
  );
}

interface AnsweredRowProps {
  row: ParRow;
  /** Absent on a read-only dashboard. */
  actions?: ParRowActions;
}

export function AnsweredRow({ row, actions }: AnsweredRowProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { timezone } = useDashboard();
  const { crew, missing, accountedCount, answeredAt } = row;

  function getStatus(): string {
    if (missing) {
      const { presentCount: present, expectedCount: expected } = missing;
      return present === null ? t('par.missing') : t('par.missingCount', { present, expected });
    }
    if (accountedCount === 0) return t('par.accounted');
    return t('par.count', { present: accountedCount, expected: accountedCount });
  }

  function getAnswerDetail(): string {
    if (missing) {
      const names = missing.missingNames.join(', ');
      return names && t('par.notWithCrew', { names });
    }
    const time = answeredAt && formatTimeWithSeconds(answeredAt, timezone);
    return (isTablet && time ? t('par.answered', { time }) : time) ?? '';
  }

  const tone = missing ? 'danger' : 'success';
  const detail = joinDetails(crew.division?.name, getAnswerDetail());
  return (
    <Pressable
      aria-label={[crew.name, getStatus(), detail].filter(Boolean).join(', ')}
      disabled={!actions}
      className="grow"
      onPress={() => actions?.openAnswer(row)}
    >
      <ParRowFrame row={row} detail={detail}>
        <Icon as={missing ? CircleAlert : CircleCheck} tone={tone} />
        <Text tone={tone} isTabular className="shrink pr-1.5 font-bold">
          {getStatus()}
        </Text>
      </ParRowFrame>
    </Pressable>
  );
}
