import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/form';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { type Triage, TRIAGE_LEVELS } from '@/domain/victims/victims';

import { TRIAGE_STYLES } from './triage-styles';

interface TriagePickerProps {
  value: Triage | null;
  onChange: (triage: Triage | null) => void;
}

/** Radio buttons in the triage colors. */
export function TriagePicker({ value, onChange }: TriagePickerProps): ReactElement {
  const { t } = useTranslation();

  function renderOption(triage: Triage | null): ReactElement {
    const isSelected = triage === value;
    const { tone, tileClassName, dotClassName } = TRIAGE_STYLES[triage ?? 'none'];
    const label = t(`victims.triage.${triage ?? 'none'}`);
    return (
      <Pressable
        key={label}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        className={`min-h-13 grow flex-row items-center justify-center gap-1 rounded-control border pl-1 pr-2 ${isSelected ? tileClassName : 'border-outline bg-surface-raised'}`}
        onPress={() => onChange(triage)}
      >
        <View className="w-[18px] items-center">
          {isSelected ? (
            <Icon as={Check} size={18} tone={tone} />
          ) : (
            <View className={`h-3 w-3 rounded-full ${dotClassName}`} />
          )}
        </View>
        <Text tone={isSelected ? tone : 'default'} className="font-semibold">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <Field label={t('victims.form.triage')}>
      <View
        role="radiogroup"
        aria-label={t('victims.form.triage')}
        className="flex-row flex-wrap gap-2"
      >
        {[...TRIAGE_LEVELS, null].map(renderOption)}
      </View>
    </Field>
  );
}
