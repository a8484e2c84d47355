import type { SharedDashboard } from '@/api/generated/types.gen';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentState } from '@/domain/log/types';

/** A viewer receives records and no log, so the records are merged as one entry that is dropped. */
export function buildViewerState({
  incidentId,
  records,
  changedAt,
}: Pick<SharedDashboard, 'incidentId' | 'records' | 'changedAt'>): IncidentState {
  const times = { at: changedAt, deviceTime: changedAt };
  const entry = {
    id: incidentId,
    incidentId,
    memberId: null,
    kind: 'started',
    text: '',
    changes: records,
    ...times,
  };
  return { ...reduceLogEntries(incidentId, [entry]), entries: [] };
}
