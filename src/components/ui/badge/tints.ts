import type { Tone } from '@/components/ui/text';

/** The soft backgrounds that carry a state, shared by badges, banners and icon tiles. */
export const TINT_CLASSES = {
  neutral: 'bg-surface-raised',
  accent: 'bg-accent-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
};

export type Tint = keyof typeof TINT_CLASSES;

export function getTintTone(tint: Tint): Tone {
  return tint === 'neutral' ? 'muted' : tint;
}
