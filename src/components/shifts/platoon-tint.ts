import type { Platoon } from '@/api/generated';
import type { Tint } from '@/components/ui/badge/tints';

const PLATOON_TINTS: readonly Tint[] = ['accent', 'success', 'warning', 'danger'];

export function getPlatoonTint(platoons: readonly Platoon[], platoonId: string | null): Tint {
  return PLATOON_TINTS[platoons.findIndex(({ id }) => id === platoonId)] ?? 'neutral';
}
