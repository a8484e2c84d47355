import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ColorToken } from '@/lib/theme';

export type IconComponent = LucideIcon;

export function getToneToken(tone: Tone | ColorToken): ColorToken {
  if (tone === 'default') return 'text';
  return tone === 'muted' ? 'text-muted' : tone;
}

interface IconProps {
  as: IconComponent;
  size?: number;
  tone?: Tone | ColorToken;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ as: Glyph, size = 20, tone = 'default', label }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Glyph size={size} color={colors[getToneToken(tone)]} />
    </View>
  );
}
