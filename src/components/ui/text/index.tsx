import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';

const VARIANT_CLASSES = {
  clock: 'font-bold text-4xl tracking-tight',
  title: 'font-bold text-3xl tracking-tight',
  heading: 'font-bold text-xl tracking-tight',
  subheading: 'font-semibold text-lg',
  body: 'font-normal text-base',
  detail: 'font-normal text-sm',
  caption: 'font-medium text-xs',
  label: 'font-semibold text-xs uppercase tracking-wide',
};

const TONE_CLASSES = {
  default: 'text-text',
  muted: 'text-text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-primary': 'text-on-primary',
  'on-accent': 'text-on-accent',
  'on-warning': 'text-on-warning',
  'on-danger': 'text-on-danger',
  'on-scrim': 'text-on-scrim',
};

export type Tone = keyof typeof TONE_CLASSES;
type TextVariant = keyof typeof VARIANT_CLASSES;

const textStyle = tva({ variants: { variant: VARIANT_CLASSES, tone: TONE_CLASSES } });

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** For codes, keys and URLs. Inter otherwise draws an x between digits as a multiplication sign. */
export const LITERAL_TEXT_STYLE: TextStyle = { fontVariant: ['no-contextual'] };

// Display sizes are already large, so they follow the system text size less far.
const DISPLAY_VARIANTS: readonly TextVariant[] = ['clock', 'title', 'heading'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives every digit the same width, for times and counts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  isTabular = variant === 'clock',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? COMPACT_FONT_SCALE : maxFontScale}
      className={textStyle({ variant, tone, class: className })}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
