import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Command } from '@/domain/log/types';
import { deployRit } from '@/domain/tasks/rit';
import { resetUnitTimer } from '@/domain/timers/unit-timer';
import type { UnitSummary } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { joinDetails } from '@/lib/join-details';

import { TimerBar } from './timer-bar';
import { unitCardStyle } from './unit-card-style';
import { describeActivity } from './unit-text';
import { UnitTimerText } from './unit-timer-text';
import { useUnitTimer } from './use-unit-timer';

interface UnitOverviewProps {
  unit: UnitSummary;
  onDone: () => void;
}

/** The unit's task and timer, with the actions that restart the timer. */
export function UnitOverview({ unit, onDone }: UnitOverviewProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const rehabMin = useIncidentState((state) => state.incident.rehabMin);
  const { timer, level } = useUnitTimer(unit);
  const { isInHazardZone } = unit;
  const hasEmergency = unit.emergency !== null;
  const tone = hasEmergency ? 'on-danger' : undefined;

  function runAndClose(command: Command<{ unitOnSceneId: string }>): void {
    runCommand(command, { unitOnSceneId: unit.id });
    onDone();
  }

  const details = joinDetails(
    hasEmergency && unit.task?.name,
    isInHazardZone && t('board.sheet.inHazardZone'),
    unit.workCycleCount > 0 &&
      t(unit.task ? 'board.cycle' : 'board.sheet.cyclesWorked', { count: unit.workCycleCount }),
    timer?.kind === 'rest' && level !== 'ready' && t('board.sheet.readyIn', { minutes: rehabMin }),
  );

  return (
    <View className="gap-2.5">
      <View
        className={unitCardStyle({
          level,
          isInHazardZone,
          hasEmergency,
          class: 'min-h-[72px] grow-0 flex-row items-center gap-2.5 px-4 pb-3 pt-2.5',
        })}
      >
        {(isInHazardZone || hasEmergency) && (
          <Icon as={TriangleAlert} size={22} tone={tone ?? 'danger'} />
        )}
        <View className="flex-1">
          <Text variant="heading" tone={tone} numberOfLines={2}>
            {describeActivity(unit, level, t)}
          </Text>
          {details ? (
            <Text variant="detail" tone={tone ?? 'muted'}>
              {details}
            </Text>
          ) : null}
        </View>
        {timer && (
          <UnitTimerText timer={timer} level={level} tone={tone} variant="title" iconSize={22} />
        )}
        {timer && !hasEmergency && <TimerBar timer={timer} level={level} />}
      </View>
      {!isReadOnly && timer?.kind === 'work' && (
        <View className="flex-row gap-2.5">
          <Button
            label={t('board.sheet.freshAir')}
            icon={Wind}
            variant="secondary"
            className="flex-1"
            onPress={() => runAndClose(resetUnitTimer)}
          />
          {unit.task?.isRit && (
            <Button
              label={t('board.rit.deploy')}
              icon={Siren}
              variant="destructive"
              className="flex-1"
              onPress={() => runAndClose(deployRit)}
            />
          )}
        </View>
      )}
    </View>
  );
}
