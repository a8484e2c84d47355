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
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';
import { joinDetails } from '@/lib/join-details';
import { formatTime } from '@/lib/time';

import { TriageTag } from './triage-tag';

/** A longer label, such as a printed tag's serial number, goes beside the square. */
const MAX_TAG_LABEL_LENGTH = 4;
/** On a phone, text above this scale leaves no room for the button beside it. */
const MAX_INLINE_FONT_SCALE = 1;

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
  const isStacked = useFontScale() > MAX_INLINE_FONT_SCALE && !isTablet;
  const isLabelLong = victim.label.length > MAX_TAG_LABEL_LENGTH;
  const nextStatus = getNextStatus(victim);
  const details = joinDetails(
    victim.location,
    callSign,
    victim.destination && t('victims.destination', { destination: victim.destination }),
  );
  const phoneButtonClassName = isStacked ? 'mx-2 mb-2' : 'mr-2 w-[104px] px-[3px]';

  return (
    <Card className={isStacked ? 'p-0' : 'flex-row items-center p-0'}>
      <Pressable
        disabled={isReadOnly}
        accessibilityHint={isReadOnly ? undefined : t('victims.editHint')}
        onPress={onOpen}
        className={`flex-row items-center ${isStacked ? '' : 'flex-1'} ${isTablet ? 'gap-3 p-2.5' : 'gap-2.5 p-2'}`}
      >
        <TriageTag triage={victim.triage} label={isLabelLong ? undefined : victim.label} />
        <View className="flex-1">
          {isLabelLong && (
            <Text variant="subheading" className="font-bold">
              {victim.label}
            </Text>
          )}
          <Text variant={isTablet ? 'subheading' : 'body'} isTabular className="font-semibold">
            {t('victims.statusAt', {
              status: t(`victims.status.${victim.status}`),
              time: formatTime(victim.fieldWrites.status?.at ?? victim.foundAt, timezone),
            })}
          </Text>
          {/* A read-only row opens no sheet, so it must show everything. */}
          <Text variant="detail" tone="muted" numberOfLines={isReadOnly ? undefined : 3}>
            {details || t('victims.noLocation')}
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
          className={isTablet ? 'mr-2.5 min-w-44' : phoneButtonClassName}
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
