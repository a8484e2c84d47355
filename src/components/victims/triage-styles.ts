import type { Tone } from '@/components/ui/text';
import type { Triage } from '@/domain/victims/victims';

interface TriageStyle {
  tone: Tone;
  tileClassName: string;
  dotClassName: string;
}

export const TRIAGE_STYLES: Record<Triage | 'none', TriageStyle> = {
  immediate: {
    tone: 'danger',
    tileClassName: 'border-danger-solid/40 bg-danger-soft',
    dotClassName: 'bg-danger-solid',
  },
  delayed: {
    tone: 'warning',
    tileClassName: 'border-warning-solid/50 bg-warning-soft',
    dotClassName: 'bg-warning-solid',
  },
  minor: {
    tone: 'success',
    tileClassName: 'border-success-solid/40 bg-success-soft',
    dotClassName: 'bg-success-solid',
  },
  deceased: {
    tone: 'on-scrim',
    tileClassName: 'border-outline-strong bg-scrim',
    dotClassName: 'border border-outline-strong bg-scrim',
  },
  none: {
    tone: 'muted',
    tileClassName: 'border-outline bg-surface-raised',
    dotClassName: 'border border-outline-strong',
  },
};
