import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';
import { useSafeAreaPadding } from '@/hooks/use-safe-area-padding';

import { ScreenFooter } from './screen-footer';

const KEYBOARD_GAP = 32;

/** True inside the app shell, whose bars already keep a screen within the safe area. */
export const HasSafeAreaContext = createContext(false);

/** The horizontal padding of a screen, for lists that scroll themselves. */
export function useScreenPadding(): number {
  return useLayout().isTablet ? 28 : 16;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Pass false for content that scrolls itself. It then has no padding. */
  isScrollable?: boolean;
  /** Stays visible below the content, such as a phone's main button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const paddingHorizontal = useScreenPadding();
  const safeAreaPadding = useSafeAreaPadding();
  const hasSafeArea = useContext(HasSafeAreaContext);

  return (
    <View className="flex-1 bg-background" style={hasSafeArea ? undefined : safeAreaPadding}>
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
        <View
          className={`flex-row items-center gap-2.5 pb-3 ${isTablet ? 'pt-6' : 'pt-3'}`}
          style={{ paddingHorizontal }}
        >
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              className="-ml-3 -mr-2"
              onPress={onBack}
            />
          )}
          <View className="min-h-13 flex-1 justify-center">
            <Text
              role="heading"
              variant={onBack && !isTablet ? 'heading' : 'title'}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" tone="muted" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </MaxFontScaleContext>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_GAP}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            gap: 16,
            paddingHorizontal,
            paddingTop: 4,
            paddingBottom: 24,
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <ScreenFooter paddingHorizontal={paddingHorizontal}>{footer}</ScreenFooter>}
    </View>
  );
}
