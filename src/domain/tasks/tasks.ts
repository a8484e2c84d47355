import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import type { Task, UnitSummary } from '@/domain/units/types';
import { listUnitsOnScene } from '@/domain/units/unit-summary';

export const listTasks = memoizeByState((state): readonly Task[] =>
  [...listRecords(state, 'task')].sort((first, second) => first.position - second.position),
);

export function listTaskHolders(state: IncidentState, taskId: string): UnitSummary[] {
  return listUnitsOnScene(state).filter((unit) => unit.task?.id === taskId);
}
