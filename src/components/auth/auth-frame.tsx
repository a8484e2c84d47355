import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageStyle, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/common/logo';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

/** Leaves room for the submit button below the focused field. */
const KEYBOARD_GAP = 96;

const WATERMARK_STYLE: ImageStyle = {
  position: 'absolute',
  top: -20,
  right: -70,
  width: 560,
  height: 560,
  opacity: 0.07,
};

const FEATURES = [
  { icon: Timer, labelKey: 'auth.hero.assign' },
  { icon: Users, labelKey: 'auth.hero.par' },
  { icon: CloudOff, labelKey: 'auth.hero.offline' },
  { icon: ScrollText, labelKey: 'auth.hero.log' },
] as const;

function HeroPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="m-4 mr-0 w-[44%] justify-between overflow-hidden rounded-[24px] border border-outline bg-hero p-10">
      <Image
        aria-hidden
        source={require('../../../assets/splash-icon.png')}
        style={WATERMARK_STYLE}
      />
      <View className="flex-row items-center gap-3.5">
        <Logo size={56} />
        <Text variant="title" tone="on-scrim">
          {t('shell.appName')}
        </Text>
      </View>
      <View className="gap-8">
        <Text variant="clock" tone="on-scrim" isTabular={false}>
          {t('auth.hero.title')}
        </Text>
        <View className="gap-3.5">
          {FEATURES.map(({ icon, labelKey }) => (
            <View key={labelKey} className="flex-row items-center gap-3.5">
              <View className="h-10 w-10 items-center justify-center rounded-control bg-on-scrim/10">
                <Icon as={icon} tone="on-scrim" />
              </View>
              <Text variant="subheading" className="flex-1 font-medium text-on-scrim/80">
                {t(labelKey)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

interface AuthFrameProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The page around each signed-out screen. */
export function AuthFrame({ title, description, children }: AuthFrameProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 flex-row bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isTablet && <HeroPanel />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: 'center',
          padding: 24,
        }}
      >
        <View className="w-full max-w-[400px] gap-4">
          {!isTablet && (
            <View className="mb-6 flex-row items-center gap-3">
              <Logo size={52} />
              <Text variant="heading" className="text-2xl">
                {t('shell.appName')}
              </Text>
            </View>
          )}
          <View className="mb-2 gap-1.5">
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
