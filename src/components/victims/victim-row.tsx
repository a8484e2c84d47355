import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { getRecord } from '@/domain/log/records';
import { updateVictim } from '@/domain/victims/victim-commands';
import { getNextStatus, type Victim } from '@/domain/victims/victims';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';
import { formatTime } from '@/lib/time';

import { TRIAGE_STYLES } from './triage-styles';

interface VictimRowProps {
  victim: Victim;
  onOpen: () => void;
}

export function VictimRow({ victim, onOpen }: VictimRowProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { timezone } = useSession().department;
  const runCommand = useRunCommand();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const isReadOnly = useIsReadOnly();
  const callSign = useIncidentState(
    (state) => getRecord(state, 'unitOnScene', victim.unitOnSceneId)?.callSign,
  );
  const { tone, tileClassName } = TRIAGE_STYLES[victim.triage ?? 'none'];
  const nextStatus = getNextStatus(victim);
  const details = [
    victim.location,
    callSign,
    victim.destination && t('victims.destination', { destination: victim.destination }),
  ].filter(Boolean);

  return (
    <Card className="flex-row items-center p-0">
      <Pressable
        disabled={isReadOnly}
        accessibilityHint={t('victims.editHint')}
        onPress={onOpen}
        className={`flex-1 flex-row items-center ${isTablet ? 'gap-3 p-2.5' : 'gap-2.5 p-2'}`}
      >
        <View
          className={`min-h-14 items-center justify-center rounded-control border px-1 ${isTablet ? 'w-24' : 'w-[76px]'} ${tileClassName}`}
        >
          <Text variant="heading" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {victim.label}
          </Text>
          <Text variant="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {t(`victims.triage.${victim.triage ?? 'none'}`)}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant={isTablet ? 'subheading' : 'body'} isTabular className="font-semibold">
            {t('victims.statusAt', {
              status: t(`victims.status.${victim.status}`),
              time: formatTime(victim.fieldWrites.status?.at ?? victim.foundAt, timezone),
            })}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {details.length > 0 ? details.join(' · ') : t('victims.noLocation')}
          </Text>
          {victim.label !== victim.tag && (
            <Text variant="detail" tone="warning" className="font-medium">
              {t('victims.duplicateTag')}
            </Text>
          )}
        </View>
      </Pressable>
      {nextStatus && !isReadOnly && (
        <Button
          variant="secondary"
          label={t('victims.markStatus', {
            status: t(`victims.status.${nextStatus}`).toLowerCase(),
          })}
          aria-label={t('victims.markVictimStatus', {
            label: victim.label,
            status: t(`victims.status.${nextStatus}`).toLowerCase(),
          })}
          className={isTablet ? 'mr-2.5 min-w-44' : 'mr-2 w-[104px] px-1'}
          onPress={() =>
            runUnlessDoubleTap(() =>
              runCommand(updateVictim, { victimId: victim.id, status: nextStatus }),
            )
          }
        />
      )}
    </Card>
  );
}
