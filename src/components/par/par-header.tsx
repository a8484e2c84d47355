import Network from 'lucide-react-native/icons/network';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTime } from '@/components/common/elapsed-time';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { CurrentPar } from '@/domain/par/current-par';
import { startPar } from '@/domain/par/start-par';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { formatTime } from '@/lib/time';

import { DivisionAnswerSheet } from './division-answer-sheet';
import { ParProgress } from './par-progress';

interface ParHeaderProps {
  par: CurrentPar;
  isOverdue: boolean;
}

export function ParHeader({ par, isOverdue }: ParHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { timezone } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const [isDivisionSheetOpen, setIsDivisionSheetOpen] = useState(false);
  const { check, rows, pendingRows, isOpen } = par;

  function getTitle(): string {
    const count = rows.length;
    if (isOpen) return t('par.title', { answered: count - pendingRows.length, count });
    const missingCount = rows.filter(({ state }) => state === 'missing').length;
    return missingCount > 0 ? t('par.completeMissing', { count: missingCount }) : t('par.complete');
  }

  const divisionButtonProps = {
    label: t('par.divisions.open'),
    icon: Network,
    variant: 'outline',
    onPress: () => setIsDivisionSheetOpen(true),
  } as const;
  const hasDivisionButton = !isReadOnly && isOpen && rows.some(({ crew }) => crew.division);

  return (
    <View className="gap-2">
      <View className="min-h-13 flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="heading" isTabular numberOfLines={1}>
            {getTitle()}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {t(`par.startedBy.${check.reason}`, { time: formatTime(check.startedAt, timezone) })}
            {isOpen && ' · '}
            {isOpen && (
              <ElapsedTime
                since={check.startedAt}
                variant="detail"
                tone={isOverdue ? 'danger' : 'default'}
                className="font-semibold"
              />
            )}
          </Text>
        </View>
        {hasDivisionButton &&
          (isTablet ? (
            <Button {...divisionButtonProps} />
          ) : (
            <IconButton {...divisionButtonProps} />
          ))}
        {!isReadOnly && !isOpen && (
          <Button label={t('par.start')} onPress={() => runCommand(startPar, undefined)} />
        )}
      </View>
      <ParProgress rows={rows} />
      {isDivisionSheetOpen && (
        <DivisionAnswerSheet par={par} onClose={() => setIsDivisionSheetOpen(false)} />
      )}
    </View>
  );
}
