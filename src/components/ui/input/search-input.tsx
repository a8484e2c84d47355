import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';

import { Input, type InputProps } from '.';

interface SearchInputProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <Input
      icon={Search}
      placeholder={label}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            tone="muted"
            label={t('common.clearSearch')}
            className="h-12"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
