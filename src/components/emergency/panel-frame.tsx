import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SilenceButton } from '@/components/alerts/silence-button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useEmergencyPanel } from '@/hooks/use-emergency-panel';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

import { EvacuationBar, MaydayBar } from './emergency-bars';
import { useShownEmergency } from './use-shown-emergency';

interface PanelFrameProps {
  /** The accessible name of the panel. */
  label: string;
  title: string;
  subtitle: string;
  /** One button that stays visible below the content. */
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Holds an emergency's panel: beside the board on a tablet, and as a sheet on a phone. */
export function PanelFrame({
  label,
  title,
  subtitle,
  footer,
  onClose,
  children,
}: PanelFrameProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const showPanel = useEmergencyPanel((state) => state.showPanel);
  const { shownId } = useShownEmergency();
  const scrollViewRef = useRef<ScrollView>(null);

  // A crew picked far down the list must not leave its location and the RIT out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  if (!isTablet) {
    const sheetFooter = (
      <>
        <SilenceButton variant="secondary" />
        <View className="flex-1">{footer}</View>
      </>
    );
    return (
      <Sheet
        title={title}
        subtitle={subtitle}
        footer={sheetFooter}
        isScrollable={false}
        onClose={onClose}
      >
        <ScrollView
          ref={scrollViewRef}
          className="shrink grow-0"
          contentContainerClassName="gap-2.5 px-5 pb-5"
          keyboardShouldPersistTaps="handled"
        >
          {/* The sheet covers the dashboard's bars, so it repeats them with their clocks. */}
          <View className="overflow-hidden rounded-control">
            <MaydayBar shownId={shownId} onShowPanel={showPanel} />
            <EvacuationBar shownId={shownId} onShowPanel={showPanel} />
          </View>
          <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
        </ScrollView>
      </Sheet>
    );
  }

  return (
    <View
      role="complementary"
      aria-label={label}
      className="w-[33%] max-w-[420px] border-l border-outline bg-surface"
    >
      <View className="flex-row items-start py-1 pl-4 pr-1">
        <View className="min-h-13 flex-1 justify-center py-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text tone="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon={PanelRightClose}
          tone="muted"
          label={t('mayday.hidePanel')}
          onPress={onClose}
        />
      </View>
      {/* Touches in a sheet bubble through this view, which would spend one on the keyboard. */}
      <ScrollView
        ref={scrollViewRef}
        contentContainerClassName="gap-2.5 px-4 pb-2"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      <View className="border-t border-outline px-4 py-2">{footer}</View>
    </View>
  );
}
