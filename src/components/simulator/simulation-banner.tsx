import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Banner } from '@/components/ui/banner';
import { useFinishSimulation } from '@/hooks/use-finish-simulation';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useScenario } from '@/hooks/use-scenario';

import { ScriptPlayerBar } from './script-player-bar';

/** Marks a simulation in every state, and plays its script while it runs. */
export function SimulationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isSimulation, status } = useIncidentState(({ incident }) => incident);
  const { mode } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const scenario = useScenario();
  const finishSimulation = useFinishSimulation();

  if (!isSimulation) return null;
  if (scenario && !isReadOnly) {
    return (
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
        <ScriptPlayerBar scenario={scenario} />
      </MaxFontScaleContext>
    );
  }
  const hasDebrief = mode === 'live' && status === 'closed' && scenario !== undefined;
  return (
    <Banner
      variant="strip"
      icon={Gamepad2}
      title={t('simulator.banner.label')}
      description={t('simulator.banner.notReal')}
      action={
        hasDebrief ? { label: t('simulator.banner.debrief'), onPress: finishSimulation } : undefined
      }
    />
  );
}
