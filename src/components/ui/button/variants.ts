import type { Tone } from '@/components/ui/text';

export const BUTTON_VARIANT_CLASSES = {
  primary: 'border-primary bg-primary',
  secondary: 'border-outline bg-surface-raised',
  outline: 'border-outline bg-surface',
  accent: 'border-accent bg-accent',
  danger: 'border-danger-solid bg-danger-solid',
  destructive: 'border-outline bg-surface-raised',
  onDanger: 'border-on-danger/40 bg-scrim/20',
  ghost: 'border-transparent',
  link: 'border-transparent',
};

export type ButtonVariant = keyof typeof BUTTON_VARIANT_CLASSES;

export const BUTTON_VARIANT_TONES: Record<ButtonVariant, Tone> = {
  primary: 'on-primary',
  secondary: 'default',
  outline: 'default',
  accent: 'on-accent',
  danger: 'on-danger',
  destructive: 'danger',
  onDanger: 'on-danger',
  ghost: 'default',
  link: 'accent',
};
