import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { CATEGORY_ICONS } from '@/components/incidents/category-icons';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

import { ScenarioBadges } from './scenario-badges';

interface ScenarioCardProps {
  scenario: Scenario;
  bestPercent: number | undefined;
  onPress: () => void;
}

export function ScenarioCard({ scenario, bestPercent, onPress }: ScenarioCardProps): ReactElement {
  const icon =
    scenario.difficulty === 'guided' ? GraduationCap : CATEGORY_ICONS[scenario.template.category];
  return (
    <Card onPress={onPress} className="grow gap-3">
      <View className="flex-row items-center gap-3.5">
        <IconTile icon={icon} tone="accent" />
        <View className="flex-1 gap-1">
          <Text variant="heading">{scenario.title}</Text>
          <ScenarioBadges scenario={scenario} bestPercent={bestPercent} />
        </View>
      </View>
      <Text variant="detail" tone="muted">
        {scenario.summary}
      </Text>
    </Card>
  );
}
