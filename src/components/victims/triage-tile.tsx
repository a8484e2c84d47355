import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { addVictim } from '@/domain/victims/victim-commands';
import { countVictims, type Triage } from '@/domain/victims/victims';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';

import { TRIAGE_STYLES } from './triage-styles';

interface TriageTileProps {
  triage: Triage;
}

/** The total for one triage color. A tap adds a victim of that color with the next tag. */
export function TriageTile({ triage }: TriageTileProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isHalfWidth = useFontScale() > COMPACT_FONT_SCALE && !isTablet;
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const count = useIncidentState((state) => countVictims(state, triage));
  const { tone, tileClassName } = TRIAGE_STYLES[triage];
  const label = t(`victims.triage.${triage}`);
  const total = t('victims.total', { triage: label, count });

  return (
    <Pressable
      aria-label={isReadOnly ? total : t('victims.addTriaged', { triage: label.toLowerCase() })}
      accessibilityHint={isReadOnly ? undefined : total}
      disabled={isReadOnly}
      onPress={() => runCommand(addVictim, { triage })}
      className={`grow ${isHalfWidth ? 'basis-[45%]' : 'basis-0'} rounded-card border ${isTablet ? 'px-4 py-3' : 'px-1.5 py-1.5'} ${tileClassName}`}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="title" tone={tone} isTabular>
          {count}
        </Text>
        {!isReadOnly && <Icon as={Plus} size={isTablet ? 24 : 20} tone={tone} />}
      </View>
      <Text
        variant={isTablet ? 'subheading' : 'caption'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="font-semibold"
      >
        {label}
      </Text>
    </Pressable>
  );
}
