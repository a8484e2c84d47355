import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { StrategySheet } from './strategy-sheet';

const chipStyle = tva({
  base: 'flex-row items-center gap-1 rounded-lg border px-2.5 py-1.5',
  variants: {
    isTablet: { false: 'gap-0.5 px-1.5' },
    strategy: {
      undeclared: 'border-outline-strong',
      offensive: 'border-primary bg-primary',
      defensive: 'border-warning-solid bg-warning-solid',
    },
  },
});

const TONES = { undeclared: 'default', offensive: 'on-primary', defensive: 'on-warning' } as const;

/** Shows the strategy, and opens the sheet that changes it or orders an evacuation. */
export function StrategyButton(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isReadOnly = useIsReadOnly();
  const strategy = useIncidentState((state) => state.incident.strategy) ?? 'undeclared';
  const [isOpen, setIsOpen] = useState(false);
  if (isReadOnly && strategy === 'undeclared') return null;

  const name = t(`mayday.strategy.${strategy}`);
  return (
    <>
      <Pressable
        aria-label={t('mayday.strategy.label', { strategy: name })}
        disabled={isReadOnly}
        className="min-h-13 justify-center"
        onPress={() => setIsOpen(true)}
      >
        <View className={chipStyle({ strategy, isTablet })}>
          <Text
            variant="detail"
            tone={TONES[strategy]}
            maxFontSizeMultiplier={1.2}
            className={isTablet ? 'font-bold uppercase' : 'font-bold text-xs uppercase'}
          >
            {strategy === 'undeclared' ? t('mayday.strategy.title') : name}
          </Text>
          {!isReadOnly && <Icon as={ChevronDown} size={16} tone={TONES[strategy]} />}
        </View>
      </Pressable>
      {isOpen && <StrategySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
