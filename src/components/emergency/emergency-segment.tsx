import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ElapsedTime } from '@/components/common/elapsed-time';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

export interface EmergencySegmentProps {
  label: string;
  since: string;
  description: string;
  tone: 'on-danger' | 'on-warning';
  /** Puts the description under the label, to leave room for other segments. */
  isCompact: boolean;
  /** True while its panel is showing. */
  isShown?: boolean;
  /** Marks it among several segments. */
  isSelected?: boolean;
  /** Absent on a dashboard that only displays. */
  onPress?: () => void;
}

/** One emergency in a bar: its name, its running clock and whom it concerns. */
export function EmergencySegment({
  label,
  since,
  description,
  tone,
  isCompact,
  isShown = false,
  isSelected = false,
  onPress,
}: EmergencySegmentProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Pressable
      aria-label={`${label}, ${description}`}
      disabled={!onPress}
      className={`min-h-13 min-w-36 max-w-full shrink flex-row items-center gap-1 rounded-control px-2 ${isSelected ? 'bg-scrim/25' : ''} ${isTablet ? '' : 'grow justify-between'}`}
      onPress={onPress}
    >
      <View className={isCompact ? 'shrink' : 'shrink flex-row items-center gap-4'}>
        <View className={isCompact ? 'flex-row items-center gap-2' : 'flex-row items-center gap-4'}>
          <Text
            variant="heading"
            tone={tone}
            className={isCompact ? 'font-extrabold text-lg' : 'font-extrabold'}
          >
            {label}
          </Text>
          <ElapsedTime since={since} variant={isCompact ? 'heading' : 'title'} tone={tone} />
        </View>
        <Text
          variant={isCompact ? 'detail' : 'subheading'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink font-medium"
        >
          {description}
        </Text>
      </View>
      {onPress && !isShown && <Icon as={ChevronRight} tone={tone} />}
    </Pressable>
  );
}
