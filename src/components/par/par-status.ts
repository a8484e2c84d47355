import type { TabBadge } from '@/components/dashboard/types';
import type { IncidentState } from '@/domain/log/types';
import { type CurrentPar, getCurrentPar } from '@/domain/par/current-par';
import { listMissingCrews } from '@/domain/par/missing-crews';
import { getAnswerDeadline } from '@/domain/par/par-schedule';
import { useNow } from '@/hooks/use-now';

export function useIsParOverdue(par: CurrentPar | undefined): boolean {
  return useNow((now) => par !== undefined && par.isOpen && now >= getAnswerDeadline(par));
}

/** Counts the missing crews, or else the pending ones. */
export function getParBadge(state: IncidentState): TabBadge | null {
  const missingCount = listMissingCrews(state).length;
  if (missingCount > 0) return { count: missingCount, tone: 'danger' };
  const pendingCount = getCurrentPar(state)?.pendingRows.length ?? 0;
  return pendingCount > 0 ? { count: pendingCount, tone: 'warning' } : null;
}
