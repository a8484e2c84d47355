import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { getScenarioDurationSec } from '@/domain/simulator/script';

const DIFFICULTY_TONES = { guided: 'accent', routine: 'neutral', hard: 'warning' } as const;

interface ScenarioBadgesProps {
  scenario: Scenario;
  bestPercent?: number;
}

export function ScenarioBadges({ scenario, bestPercent }: ScenarioBadgesProps): ReactElement {
  const { t } = useTranslation();
  const minuteCount = Math.ceil(getScenarioDurationSec(scenario) / 60);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge
        label={t(`simulator.difficulty.${scenario.difficulty}`)}
        tone={DIFFICULTY_TONES[scenario.difficulty]}
      />
      <Badge label={t('simulator.length', { count: minuteCount })} icon={Clock} />
      {bestPercent !== undefined && (
        <Badge
          label={t('simulator.bestScore', { percent: bestPercent })}
          icon={Trophy}
          tone={bestPercent === 100 ? 'success' : 'neutral'}
        />
      )}
    </View>
  );
}
