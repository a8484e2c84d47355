import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Input } from '@/components/ui/input';
import { SectionLabel } from '@/components/ui/section-label';
import { toggleItem } from '@/lib/toggle-item';

export const PHRASE_SEPARATOR = ', ';
const MAX_TEXT_LENGTH = 200;

export function splitPhrases(text: string): string[] {
  return text
    .split(',')
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

interface PhraseFieldProps {
  label: string;
  inputLabel: string;
  phrases: readonly string[];
  /** Comma-separated phrases, chosen or typed. */
  value: string;
  onType: (value: string) => void;
  onCommit: (value: string) => void;
}

/** A text that can be composed by tapping phrases, by typing, or both. */
export function PhraseField({
  label,
  inputLabel,
  phrases,
  value,
  onType,
  onCommit,
}: PhraseFieldProps): ReactElement {
  const selectedPhrases = splitPhrases(value);
  return (
    <View role="group" aria-label={label} className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {phrases.map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            isSelected={selectedPhrases.includes(phrase)}
            onPress={() => onCommit(toggleItem(selectedPhrases, phrase).join(PHRASE_SEPARATOR))}
          />
        ))}
        <Input
          label={inputLabel}
          placeholder={inputLabel}
          value={value}
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          className="min-w-48 flex-1"
          onChangeText={onType}
          onBlur={() => onCommit(value)}
        />
      </View>
    </View>
  );
}
