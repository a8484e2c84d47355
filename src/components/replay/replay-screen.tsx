import History from 'lucide-react-native/icons/history';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Dashboard } from '@/components/dashboard/dashboard';
import { countEntriesUntil, reduceFirstEntries } from '@/domain/replay/replay';
import { IncidentSnapshotProvider } from '@/hooks/incident-snapshot-provider';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { usePlayback } from '@/hooks/use-playback';
import { useSession } from '@/hooks/use-session';

import { ReplayControls } from './replay-controls';

interface ReplayScreenProps {
  /** Epoch milliseconds. Defaults to the start of the incident. */
  initialTime?: number;
  onBack: () => void;
}

export function ReplayScreen({ initialTime, onBack }: ReplayScreenProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const state = useIncidentState((current) => current);
  const playback = usePlayback(state, initialTime);
  const entryCount = countEntriesUntil(state.entries, playback.time);
  const replayedState = useMemo(() => reduceFirstEntries(state, entryCount), [state, entryCount]);

  // A replay of a running incident could be mistaken for the live board.
  if (state.incident.status === 'active') {
    return (
      <Screen title={t('replay.title')} onBack={onBack}>
        <EmptyState
          icon={History}
          title={t('replay.stillActive.title')}
          description={t('replay.stillActive.description')}
        />
      </Screen>
    );
  }
  return (
    <IncidentSnapshotProvider state={replayedState} frozenTime={playback.time}>
      <Dashboard
        mode="replay"
        timezone={timezone}
        onBack={onBack}
        footer={
          <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
            <ReplayControls
              state={state}
              playback={playback}
              latestEntry={replayedState.entries.at(-1)}
            />
          </MaxFontScaleContext>
        }
      />
    </IncidentSnapshotProvider>
  );
}
