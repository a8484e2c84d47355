import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';

const pressableStyle = tva({ base: 'active:opacity-70' });

export interface PressableProps extends NativePressableProps {
  ref?: Ref<View>;
}

/** The base of every control: a button role by default, and a pressed state. */
export function Pressable({ className, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable role="button" className={pressableStyle({ class: className })} {...props} />
  );
}
