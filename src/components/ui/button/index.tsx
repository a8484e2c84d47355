import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

import { BUTTON_VARIANT_CLASSES, BUTTON_VARIANT_TONES, type ButtonVariant } from './variants';

const buttonStyle = tva({
  base: 'min-h-13 flex-row items-center justify-center gap-2 rounded-control border px-4 py-1.5',
  variants: { variant: BUTTON_VARIANT_CLASSES, isDisabled: { true: 'opacity-40' } },
});

interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = BUTTON_VARIANT_TONES[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={buttonStyle({ variant, isDisabled, class: className })}
      {...props}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
      <Text variant="subheading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
