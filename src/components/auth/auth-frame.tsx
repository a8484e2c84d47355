import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useSafeAreaPadding } from '@/hooks/use-safe-area-padding';

import { HeroCard, HeroPanel } from './auth-hero';

/** Leaves room for the submit button below the focused field. */
const KEYBOARD_GAP = 96;

interface AuthFrameProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The page around each signed-out screen. */
export function AuthFrame({ title, description, children }: AuthFrameProps): ReactElement {
  const { isTablet } = useLayout();
  const safeAreaPadding = useSafeAreaPadding();
  return (
    <View className="flex-1 flex-row bg-surface" style={safeAreaPadding}>
      {isTablet && <HeroPanel />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: isTablet ? 'center' : 'flex-start',
          padding: 20,
        }}
      >
        <View className="w-full max-w-[400px] gap-4">
          {!isTablet && <HeroCard />}
          <View className="my-1 gap-1.5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text tone="muted">{description}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
