import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useToastClearance } from '@/components/ui/toast/toast-provider';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

const WIDE_TABLET_MIN_WIDTH = 1150;

interface DragTrayProps {
  title: string;
  hint?: string;
  /** What to tap next, shown in place of the title and the hint. */
  instruction?: string;
  /** False while its tab is mounted but not shown. */
  isActive: boolean;
  /** Follows the scrolling items. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The items that are dragged onto a pane: a column beside it on a tablet, a row under it on a phone. */
export function DragTray({
  title,
  hint,
  instruction,
  isActive,
  footer,
  children,
}: DragTrayProps): ReactElement {
  const { isTablet } = useLayout();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  // A toast on top of a phone's tray would turn the next tap on an item into Undo.
  useToastClearance(!isTablet && isActive ? height : 0);

  const tabletClassName =
    width >= WIDE_TABLET_MIN_WIDTH ? 'w-[232px] border-l' : 'w-[200px] border-l';
  return (
    <View
      role="region"
      aria-label={title}
      className={`border-outline bg-surface ${isTablet ? tabletClassName : 'border-t'}`}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
        <View
          aria-live="polite"
          className="flex-row items-center justify-between gap-2 px-3 pb-1.5 pt-2.5"
        >
          {instruction ? (
            <Text
              variant="caption"
              tone="accent"
              numberOfLines={1}
              className="shrink font-semibold text-[13px]"
            >
              {instruction}
            </Text>
          ) : (
            <>
              <SectionLabel numberOfLines={1}>{title}</SectionLabel>
              <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
                {hint}
              </Text>
            </>
          )}
        </View>
        <ScrollView
          horizontal={!isTablet}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-[7px] px-3 pb-2.5"
        >
          {children}
        </ScrollView>
        {footer}
      </MaxFontScaleContext>
    </View>
  );
}
