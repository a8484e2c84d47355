import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';
import { useToastStore } from '@/hooks/use-toast-store';

const TAB_BAR_CLEARANCE = 78;
const TOP_MARGIN = 8;
/** Keeps a toast's action off the Close button of a sheet that fills a phone. */
const CLOSE_BUTTON_CLEARANCE = 64;

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
  toast: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)' },
});

interface ToastHostProps {
  edge: 'top' | 'bottom';
  clearance?: number;
  /** Renders the action before the message. */
  isActionLeading?: boolean;
}

export function ToastHost({
  edge,
  clearance = 0,
  isActionLeading = false,
}: ToastHostProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const latestToast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const [initialToast] = useState(latestToast);
  // A confirmation from before a sheet opened would cover its title and offer an unrelated Undo.
  const isStale = edge === 'top' && latestToast === initialToast && latestToast?.tone === 'neutral';
  const toast = isStale ? null : latestToast;

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;

  const { action } = toast;
  const isDanger = toast.tone === 'danger';
  const tone = isDanger ? 'danger' : 'on-primary';
  const messagePaddingClassName = isActionLeading ? 'pl-0 pr-4' : 'pl-4 pr-0';
  const position =
    edge === 'top'
      ? { top: insets.top + TOP_MARGIN, marginRight: isTablet ? 0 : CLOSE_BUTTON_CLEARANCE }
      : { bottom: insets.bottom + TAB_BAR_CLEARANCE + clearance };
  return (
    <View className="absolute left-0 right-0 items-center px-3" style={[styles.host, position]}>
      <View
        role={isDanger ? 'alert' : 'status'}
        className={`min-h-13 w-full max-w-[480px] items-center rounded-control border ${isActionLeading ? 'flex-row-reverse' : 'flex-row'} ${isDanger ? 'border-danger-solid bg-danger-soft' : 'border-primary bg-primary'}`}
        style={styles.toast}
      >
        <Pressable
          role="none"
          className={`flex-1 flex-row items-center gap-2 self-stretch py-2 ${action ? messagePaddingClassName : 'px-4'}`}
          onPress={() => dismissToast(toast.id)}
        >
          {isDanger && <Icon as={CircleAlert} tone={tone} />}
          <Text
            tone={tone}
            numberOfLines={isDanger ? 4 : 3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1 font-medium"
          >
            {toast.message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            className="min-h-13 flex-row items-center gap-1.5 self-stretch px-4"
            onPress={() => {
              dismissToast(toast.id);
              action.onPress();
            }}
          >
            {action.label === t('common.undo') && <Icon as={Undo2} size={18} tone={tone} />}
            <Text tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="font-bold">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
