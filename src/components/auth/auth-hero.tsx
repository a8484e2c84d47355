import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageStyle, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/common/logo';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';

/** On a shorter phone the headline would push the form's button off the screen. */
const HEADLINE_MIN_WINDOW_HEIGHT = 760;

const FEATURES = [
  { icon: Timer, labelKey: 'auth.hero.assign' },
  { icon: Users, labelKey: 'auth.hero.par' },
  { icon: CloudOff, labelKey: 'auth.hero.offline' },
  { icon: ScrollText, labelKey: 'auth.hero.log' },
] as const;

const WATERMARK_STYLE: ImageStyle = { width: '100%', height: '100%', opacity: 0.08 };

interface WatermarkProps {
  className: string;
}

function Watermark({ className }: WatermarkProps): ReactElement {
  return (
    <View aria-hidden className={`absolute ${className}`}>
      <Image
        source={require('../../../assets/splash-icon.png')}
        resizeMode="contain"
        style={WATERMARK_STYLE}
      />
    </View>
  );
}

interface WordmarkProps {
  logoSize: number;
}

function Wordmark({ logoSize }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3.5">
      <Logo size={logoSize} />
      <Text variant="title" tone="on-scrim">
        {t('shell.appName')}
      </Text>
    </View>
  );
}

/** Beside the form on a tablet. */
export function HeroPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="m-4 mr-0 w-[46%] overflow-hidden rounded-[24px] border border-outline bg-hero p-10">
      <Wordmark logoSize={56} />
      <View className="flex-1">
        <Watermark className="-bottom-10 -right-24 -top-24 left-0" />
      </View>
      <Text variant="title" tone="on-scrim" className="mb-8 text-[32px] leading-[38px]">
        {t('auth.hero.title')}
      </Text>
      <View className="gap-3.5">
        {FEATURES.map(({ icon, labelKey }) => (
          <View key={labelKey} className="flex-row items-center gap-3.5">
            <View className="h-10 w-10 items-center justify-center rounded-control bg-on-scrim/10">
              <Icon as={icon} tone="on-scrim" />
            </View>
            <Text
              variant="subheading"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="flex-1 font-medium text-on-scrim/80"
            >
              {t(labelKey)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Above the form on a phone. */
export function HeroCard(): ReactElement {
  const { t } = useTranslation();
  const hasHeadline = useWindowDimensions().height >= HEADLINE_MIN_WINDOW_HEIGHT;
  return (
    <View
      className={`gap-7 overflow-hidden rounded-[20px] border border-outline bg-hero ${hasHeadline ? 'mb-2 p-5' : 'p-4'}`}
    >
      <Watermark
        className={hasHeadline ? 'right-2 top-0 h-36 w-36' : '-top-0.5 right-2 h-20 w-20'}
      />
      <Wordmark logoSize={44} />
      {hasHeadline && (
        <Text variant="heading" tone="on-scrim">
          {t('auth.hero.title')}
        </Text>
      )}
    </View>
  );
}
