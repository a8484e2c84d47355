import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import {
  BUTTON_VARIANT_CLASSES,
  BUTTON_VARIANT_TONES,
  type ButtonVariant,
} from '@/components/ui/button/variants';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import type { Tone } from '@/components/ui/text';

const iconButtonStyle = tva({
  base: 'h-13 w-13 items-center justify-center rounded-control border',
  variants: { variant: BUTTON_VARIANT_CLASSES, isDisabled: { true: 'opacity-40' } },
});

interface IconButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  tone = BUTTON_VARIANT_TONES[variant],
  isDisabled = false,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      className={iconButtonStyle({ variant, isDisabled, class: className })}
      {...props}
    >
      <Icon as={icon} size={22} tone={tone} />
    </Pressable>
  );
}
