import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { listDeliveredEvents } from '@/domain/simulator/script';
import { useFinishSimulation } from '@/hooks/use-finish-simulation';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { useScriptPlayer } from '@/hooks/use-script-player';
import { formatElapsed } from '@/lib/time';

import { EndSimulationSheet } from './end-simulation-sheet';
import { RadioTrafficSheet } from './radio-traffic-sheet';

// A short phone gives the bar fewer lines so that the board stays usable.
const MESSAGE_LAYOUTS = {
  tablet: { lineCount: 2, className: 'my-2 min-h-13 flex-1 flex-row items-center gap-2' },
  phone: { lineCount: 4, className: 'my-2 min-h-[104px] flex-1 gap-1' },
  shortPhone: { lineCount: 3, className: 'my-1 min-h-20 flex-1' },
};

interface ScriptStatusProps {
  nextEventDueAt: number | null;
}

function ScriptStatus({ nextEventDueAt }: ScriptStatusProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Text variant="caption" tone="muted" isTabular numberOfLines={1} className="shrink">
      {nextEventDueAt === null
        ? t('simulator.banner.complete')
        : t('simulator.banner.nextIn', { time: formatElapsed(nextEventDueAt - now) })}
    </Text>
  );
}

interface ScriptPlayerBarProps {
  scenario: Scenario;
}

/** The latest transmission and the script's controls. Its height is constant, so no card moves. */
export function ScriptPlayerBar({ scenario }: ScriptPlayerBarProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isShortPhone } = useLayout();
  const phoneSize = isShortPhone ? 'shortPhone' : 'phone';
  const messageLayout = MESSAGE_LAYOUTS[isTablet ? 'tablet' : phoneSize];
  const { nextEventDueAt, deliverNextEvent } = useScriptPlayer(scenario);
  const finishSimulation = useFinishSimulation();
  const event = useIncidentState((state) => listDeliveredEvents(state).at(-1));
  const [openSheet, setOpenSheet] = useState<'radio' | 'end' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const tone = event?.isUrgent ? 'danger' : 'default';

  const heading = (
    <View className={isTablet ? 'w-32 items-start gap-1' : 'flex-row items-center gap-2'}>
      <View className="rounded-md bg-accent px-2 py-0.5">
        <Text variant="label" tone="on-accent" numberOfLines={1}>
          {t('simulator.banner.label')}
        </Text>
      </View>
      <ScriptStatus nextEventDueAt={nextEventDueAt} />
    </View>
  );

  return (
    <View
      className={`flex-row items-center gap-2.5 border-b border-outline px-4 ${event?.isUrgent ? 'bg-danger-soft' : 'bg-accent-soft'}`}
    >
      <Pressable
        accessibilityHint={t('simulator.banner.openRadio')}
        onPress={() => setOpenSheet('radio')}
        className={messageLayout.className}
      >
        {heading}
        <Text
          variant={isTablet ? 'body' : 'detail'}
          tone={tone}
          aria-live="polite"
          numberOfLines={messageLayout.lineCount}
          className="shrink"
        >
          <Text variant={isTablet ? 'body' : 'detail'} tone={tone} className="font-bold">
            {event && `${event.speaker}: `}
          </Text>
          {event?.message}
        </Text>
      </Pressable>
      {nextEventDueAt === null ? (
        <Button
          label={t('simulator.banner.debrief')}
          icon={isTablet ? ClipboardCheck : undefined}
          variant="accent"
          onPress={finishSimulation}
        />
      ) : isTablet ? (
        <>
          <Button
            label={t('simulator.banner.skip')}
            aria-label={t('simulator.banner.skipLabel')}
            icon={SkipForward}
            variant="outline"
            onPress={deliverNextEvent}
          />
          <Button
            label={t('simulator.banner.end')}
            variant="outline"
            onPress={() => setOpenSheet('end')}
          />
        </>
      ) : (
        <IconButton
          label={t('simulator.banner.skipLabel')}
          icon={SkipForward}
          variant="outline"
          onPress={deliverNextEvent}
        />
      )}
      {openSheet === 'radio' && <RadioTrafficSheet onClose={closeSheet} />}
      {openSheet === 'end' && <EndSimulationSheet onClose={closeSheet} />}
    </View>
  );
}
