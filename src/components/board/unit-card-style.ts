import { tva } from '@gluestack-ui/utils/nativewind-utils';

/** Later variants override earlier ones: an emergency outranks everything. */
export const unitCardStyle = tva({
  base: 'grow overflow-hidden rounded-card border-2 border-outline bg-surface',
  variants: {
    size: {
      regular: 'min-h-24 gap-0.5 px-3 pb-3 pt-2',
      // These two fit a task name of two lines, so that assigning a task moves no card.
      compact: 'min-h-[62px] px-2 pb-1 pt-0.5',
      dense: 'min-h-[58px] px-1.5 pb-1',
    },
    level: {
      normal: '',
      neutral: '',
      ready: '',
      warning: 'bg-warning-soft',
      alarm: 'bg-danger-soft',
    },
    isInHazardZone: { true: 'border-danger-solid' },
    isHighlighted: { true: 'border-accent bg-accent-soft' },
    hasEmergency: { true: 'border-danger-solid bg-danger-solid' },
  },
});

export const CARD_MAX_FONT_SCALE = 1.5;
