import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { LITERAL_TEXT_STYLE } from '@/components/ui/text';
import { MAX_FONT_SCALE } from '@/hooks/use-font-scale';

const containerStyle = tva({
  base: 'min-h-13 flex-row items-center rounded-control border border-outline-strong bg-surface',
  variants: {
    // An icon already marks the field, so its border needs less contrast.
    hasIcon: { true: 'border-outline' },
    isFocused: { true: 'border-accent' },
    isInvalid: { true: 'border-danger-solid' },
    isDisabled: { true: 'bg-surface-raised' },
  },
});

const textInputStyle = tva({
  base: 'min-w-0 flex-1 self-stretch px-3.5 py-3 font-normal text-[16px] text-text outline-none placeholder:text-text-muted',
  variants: { hasIcon: { true: 'pl-2.5' }, isMultiline: { true: 'min-h-28 leading-[23px]' } },
});

export interface InputProps extends TextInputProps {
  /** The accessible name. `Field` draws a visible one. */
  label: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  trailing,
  isInvalid = false,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasIcon = icon !== undefined;
  const isDisabled = props.editable === false;
  return (
    <View
      className={containerStyle({ hasIcon, isFocused, isInvalid, isDisabled, class: className })}
    >
      {icon && (
        <View className="pl-3.5">
          <Icon as={icon} tone="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={textInputStyle({ hasIcon, isMultiline: props.multiline })}
        style={[LITERAL_TEXT_STYLE, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
