import { tva } from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ParRow } from '@/domain/par/current-par';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';
import { formatTimeWithSeconds } from '@/lib/time';

const rowStyle = tva({
  base: 'min-h-[72px] grow flex-row items-center gap-2 rounded-card border border-outline bg-surface py-2 pl-3.5 pr-2.5',
  variants: {
    isOverdue: { true: 'border-warning-solid bg-warning-soft' },
    isMissing: { true: 'border-danger-solid bg-danger-soft' },
  },
});

export interface ParRowActions {
  markAccounted(crewId: string): void;
  markMissing(crewId: string): void;
  openAnswer(row: ParRow): void;
}

interface CrewLabelProps {
  row: ParRow;
  detail: string;
}

function CrewLabel({ row: { crew, state, hasMayday }, detail }: CrewLabelProps): ReactElement {
  const { t } = useTranslation();
  const hasCount = state === 'pending' && crew.group !== 'noUnit' && crew.headCount > 0;
  return (
    <View className="flex-1">
      <Text variant="subheading" numberOfLines={2} className="font-bold text-[18px]">
        {crew.name}
        {hasCount && <Text variant="subheading" tone="muted">{` · ${crew.headCount}`}</Text>}
      </Text>
      {(hasMayday || detail !== '') && (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {hasMayday && (
            <Text variant="detail" tone="danger" className="font-bold">
              {detail ? `${t('mayday.label')} · ` : t('mayday.label')}
            </Text>
          )}
          {detail}
        </Text>
      )}
    </View>
  );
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
  const detail = joinDetails(
    isOverdue && t('par.noAnswer'),
    division?.name,
    hasNames && lastNames.join(', '),
  );
  return (
    <View className={rowStyle({ isOverdue })}>
      <CrewLabel row={row} detail={detail} />
      {actions && (
        <>
          <Button
            label={t('par.missing')}
            aria-label={t('par.markMissing', { name })}
            variant="destructive"
            className="max-w-[30%] px-3"
            onPress={() => actions.markMissing(crewId)}
          />
          <Button
            label={t('par.accounted')}
            aria-label={t('par.markAccounted', { name })}
            className="max-w-[38%] px-3"
            onPress={() => actions.markAccounted(crewId)}
          />
        </>
      )}
    </View>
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
      className={rowStyle({ isMissing: missing !== undefined })}
      onPress={() => actions?.openAnswer(row)}
    >
      <CrewLabel row={row} detail={detail} />
      <Icon as={missing ? CircleAlert : CircleCheck} tone={tone} />
      <Text tone={tone} isTabular className="max-w-[45%] pr-1 font-bold">
        {getStatus()}
      </Text>
    </Pressable>
  );
}
