import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';

import { CARD_MAX_FONT_SCALE } from './unit-card-style';

interface CrewLineProps {
  headCount: number;
  details?: string;
  tone?: Tone;
}

export function CrewLine({ headCount, details, tone }: CrewLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-[3px]">
      <Icon as={Users} size={14} tone={tone ?? 'muted'} />
      <Text
        variant="detail"
        tone={tone}
        maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
        className="font-semibold"
      >
        {headCount}
      </Text>
      {details ? (
        <Text
          variant="detail"
          tone={tone ?? 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
          className="flex-1 pl-1"
        >
          {details}
        </Text>
      ) : null}
    </View>
  );
}
